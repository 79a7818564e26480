import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { splitIntoBatches } from '@/domain/common/arrays';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { NotificationDraft } from '@/domain/notifications/types';
import type { ProviderTaskContext } from './types';

const BATCH_SIZE = 200;

/** Creates the drafts whose id is unused, so a repeated run neither duplicates one nor marks it unread. */
export async function createMissingNotifications(
  { database, provider, now }: ProviderTaskContext,
  drafts: NotificationDraft[],
  auditEntry: Omit<AuditEntry, 'details'>,
): Promise<void> {
  const actor = { id: 'system', fullName: 'Khono', providerId: provider.id };
  for (const batch of splitIntoBatches(drafts, BATCH_SIZE)) {
    await database.runTransaction(async (reader) => {
      const existingNotifications = await Promise.all(
        batch.map(({ id }) => reader.getDocument('notifications', id)),
      );
      const missingDrafts = batch.filter((_, index) => !existingNotifications[index]);
      const writes = missingDrafts.map((draft) => createNotificationWrite(draft, now));
      if (missingDrafts[0]) {
        const details = { recipientCount: missingDrafts.length };
        writes.push(
          createPendingEventWrite(missingDrafts[0].id, { ...auditEntry, details }, actor, now),
        );
      }
      return { writes, result: undefined };
    });
  }
}
