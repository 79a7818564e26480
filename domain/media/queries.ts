import type { Timestamp } from '@/domain/common/time';
import type { Query } from '@/domain/database/query';

export function buildUnattachedUploadsQuery(ownerId: string): Query<'mediaUploads'> {
  return {
    collection: 'mediaUploads',
    filters: [
      ['ownerId', '==', ownerId],
      ['recordId', '==', null],
    ],
  };
}

/** Runs across all providers. */
export function buildExpiredUploadsQuery(now: Timestamp): Query<'mediaUploads'> {
  return {
    collection: 'mediaUploads',
    filters: [['expiresAt', '<=', now]],
    orderBy: [['expiresAt', 'asc']],
  };
}
