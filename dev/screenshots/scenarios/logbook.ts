import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

const { learner, mentor } = sampleUserByRole;
const TASK = 'Changed oil and filters on a delivery van and checked the belts.';

function openLogbook(app: AppDriver): Promise<void> {
  return app.tap(app.t('common.tabs.logbook'));
}

async function fillNewEntry(app: AppDriver): Promise<void> {
  await app.tap(app.t('logbook.logHours'));
  await app.fill(app.t('logbook.fields.task'), TASK);
}

export const scenarios: Scenario[] = [
  {
    name: 'entries',
    role: 'learner',
    async run(app) {
      await openLogbook(app);
      await app.capture('list');
      await app.tap(app.t('logbook.statuses.approved'));
      await app.capture('approved');
      await app.tap(app.t('common.back'));
      await app.tap(app.t('logbook.statuses.rejected'));
      await app.capture('rejected');
      await app.tap(app.t('common.edit'));
      await app.capture('correction');
    },
  },
  {
    name: 'form',
    role: 'learner',
    async run(app) {
      await openLogbook(app);
      await fillNewEntry(app);
      await app.tap(app.t('common.yesterday'));
      await app.tap(app.t('logbook.send'));
      await app.capture('overlap');
      await app.tap(app.t('common.today'));
      await app.tap(app.t('logbook.saveDraft'));
      await app.capture('draft');
      await app.tap(app.t('logbook.toFinish', { total: 2 }));
      await app.capture('to-finish');
    },
  },
  {
    name: 'sync',
    role: 'learner',
    async run(app) {
      await openLogbook(app);
      await app.setNetwork('offline');
      await fillNewEntry(app);
      await app.tap(app.t('logbook.send'));
      await app.capture('offline');
      await app.tap(app.t('common.tabs.home'));
      await app.tap(app.t('sync.view'));
      await app.capture('waiting');
      await app.runCommand(learner, 'submitLogEntry', {
        id: 'entry-from-another-phone',
        enrolmentId: getSampleEnrolmentId(learner),
        date: '2027-01-08',
        startTime: '08:00',
        endTime: '12:00',
        breakMinutes: 0,
        task: 'Road test',
        workplace: 'Eastgate Truck Centre',
        moduleId: null,
        mentorId: mentor.id,
      });
      await app.setNetwork('healthy');
      await app.waitForText(app.t('common.syncStatus.failed'));
      await app.capture('failed');
      await app.tap(app.t('common.discard'));
      await app.tap(app.t('common.discard'));
      await app.capture('synced');
    },
  },
  { name: 'empty', role: 'learner', hasHistory: false, run: openLogbook },
  { name: 'loading', role: 'learner', network: 'stalled', run: openLogbook },
  { name: 'error', role: 'learner', network: 'failing', run: openLogbook },
];
