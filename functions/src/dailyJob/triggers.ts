import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { getCalendarDate } from '@/domain/common/time';
import { runDailyJob } from '@/domain/dailyJob/runDailyJob';
import { database } from '../common/database';
import { firestore } from '../common/firebase';
import { sendEmail } from '../common/sendEmail';
import { SMTP_URL } from '../common/settings';
import { composeDailyEmail } from './composeDailyEmail';

/** Cloud Scheduler is not offered in africa-south1. */
const SCHEDULER_REGION = 'europe-west1';

/** Runs outside South Africa, so it reads no data and only creates the day's job document. */
export const scheduleDailyJob = onSchedule(
  {
    schedule: 'every day 07:00',
    timeZone: 'Africa/Johannesburg',
    region: SCHEDULER_REGION,
    retryCount: 3,
  },
  async () => {
    const date = getCalendarDate(new Date());
    await firestore.collection('dailyJobs').doc(date).set({ date }, { merge: true });
  },
);

export const handleDailyJob = onDocumentCreated(
  {
    document: 'dailyJobs/{date}',
    retry: true,
    secrets: [SMTP_URL],
    timeoutSeconds: 540,
    maxInstances: 1,
    concurrency: 1,
  },
  async ({ document }) => {
    await runDailyJob({
      database,
      now: new Date(),
      sendEmail: (email) => sendEmail(composeDailyEmail(email)),
    });
    await firestore.doc(document).update({ completedAt: new Date().toISOString() });
  },
);
