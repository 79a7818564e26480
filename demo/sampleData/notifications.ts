import type { MemoryServer } from '@/demo/backend/MemoryServer';
import type { Timestamp } from '@/domain/common/time';
import { sendClassReminders } from '@/domain/dailyJob/sendClassReminders';
import { sendDocumentAlerts } from '@/domain/dailyJob/sendDocumentAlerts';
import type { ProviderTaskContext } from '@/domain/dailyJob/types';
import { updateDocument } from '@/domain/database/writes';
import { sampleProvider } from './provider';
import { getTimestampBefore, type SampleStep } from './steps';

const UNREAD_DAY_COUNT = 2;

async function sendDailyNotifications({ database }: MemoryServer, at: Timestamp): Promise<void> {
  const context: ProviderTaskContext = {
    database,
    reader: database,
    provider: sampleProvider,
    now: new Date(at),
    reportError: (error) => {
      throw error;
    },
  };
  await sendDocumentAlerts(context);
  await sendClassReminders(context);
}

async function markAllRead({ database }: MemoryServer): Promise<void> {
  const notifications = await database.listDocuments({ collection: 'notifications', filters: [] });
  await database.commitWrites(
    notifications.map(({ id }) => updateDocument('notifications', id, { read: true })),
  );
}

/** The daily job ran yesterday and today, and everyone has read their older notifications. */
export function createNotificationsSteps(now: Date): SampleStep[] {
  const jobTimes = [1, 0].map((dayCount) => getTimestampBefore(now, dayCount, '07:00'));
  return [
    { at: getTimestampBefore(now, UNREAD_DAY_COUNT, '00:00'), apply: markAllRead },
    ...jobTimes.map((at): SampleStep => ({
      at,
      apply: (server) => sendDailyNotifications(server, at),
    })),
  ];
}
