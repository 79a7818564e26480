import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { splitIntoBatches } from '@/domain/common/arrays';
import type { Write } from '@/domain/database/writes';
import type { ProviderTaskContext } from './types';

const BATCH_SIZE = 200;

/** Skips notifications that exist, so a repeated run neither duplicates one nor marks it unread. */
export async function createMissingNotifications(
  { database, provider, now }: ProviderTaskContext,
  notificationWrites: Write[],
  auditEntry: Omit<AuditEntry, 'details'>,
): Promise<void> {
  const actor = { id: 'system', fullName: 'Khono', providerId: provider.id };
  for (const batch of splitIntoBatches(notificationWrites, BATCH_SIZE)) {
    await database.runTransaction(async (reader) => {
      const existingNotifications = await Promise.all(
        batch.map(({ id }) => reader.getDocument('notifications', id)),
      );
      const writes = batch.filter((_, index) => !existingNotifications[index]);
      if (writes[0]) {
        const details = { recipientCount: writes.length };
        writes.push(createPendingEventWrite(writes[0].id, { ...auditEntry, details }, actor, now));
      }
      return { writes, result: undefined };
    });
  }
}
