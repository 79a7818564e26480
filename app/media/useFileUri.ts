import type { Loadable } from '@/components/Loadable';
import { useLoadable } from '@/contexts/data/useLoadable';
import { useSession } from '@/contexts/SessionContext';
import { getFileId } from '@/domain/media/files';
import type { FileLocation } from '@/domain/media/types';
import type { CacheName } from '@/services/media/MediaSession';

/** Downloads a file that is not on the phone. Stays in its loading state while location is null. */
export function useFileUri(
  location: FileLocation | null,
  cacheName: CacheName = 'cache',
): Loadable<string> {
  const { media } = useSession().session;
  return useLoadable(
    location && {
      queryKey: ['fileUri', cacheName, getFileId(location)],
      queryFn: () => media.getUri(location, cacheName),
    },
  );
}
