import { iteratePages, restrictReaderToProvider } from '@/domain/database/reader';
import { deleteExpiredUploads } from '@/domain/media/deleteExpiredUploads';
import { sendClassReminders } from './sendClassReminders';
import { sendDocumentAlerts } from './sendDocumentAlerts';
import { sendAuditCheckpoints, sendSignOffDigests } from './sendStaffEmails';
import type { DailyJobEnvironment } from './types';

const DAILY_TASKS = [
  sendDocumentAlerts,
  sendClassReminders,
  sendSignOffDigests,
  sendAuditCheckpoints,
];

/** Idempotent. Does all the work that it can, and then throws if any failed, so that it is retried. */
export async function runDailyJob(environment: DailyJobEnvironment): Promise<void> {
  const { database } = environment;
  const errors: unknown[] = [];

  function reportError(error: unknown): void {
    errors.push(error);
  }

  for await (const providers of iteratePages(database, { collection: 'providers', filters: [] })) {
    for (const provider of providers) {
      const reader = restrictReaderToProvider(database, provider.id);
      for (const runTask of DAILY_TASKS) {
        await runTask({ ...environment, provider, reader, reportError }).catch(reportError);
      }
    }
  }
  await deleteExpiredUploads(database, environment.now).catch(reportError);
  if (errors.length > 0) {
    throw new AggregateError(errors, `daily job finished with errorCount ${errors.length}`);
  }
}
