import { useSession } from '@/contexts/SessionContext';
import { useObservable } from '@/contexts/useObservable';
import { getFileId } from '@/domain/media/files';
import type { AnyFile } from '@/domain/media/types';
import type { CacheName } from '@/services/media/MediaSession';

/** Returns 0 while file is not downloading. */
export function useDownloadPercent(file: AnyFile, cacheName: CacheName = 'cache'): number {
  const receivedBytesByKey = useObservable(useSession().session.media[cacheName]);
  return Math.floor((100 * (receivedBytesByKey[getFileId(file)] ?? 0)) / file.sizeBytes);
}
