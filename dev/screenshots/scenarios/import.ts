import { sampleCohort, sampleProgramme } from '@/demo/sampleData/provider';
import type { FakeFilePicker } from '@/dev/fakes/FakeFilePicker';

import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

const LEARNER_IMPORT = {
  role: 'admin',
  hasHistory: false,
  path: `cohorts/${sampleCohort.id}/import`,
} as const;

/** The demo backend previews its sample list, whatever the file holds. */
async function chooseFile(app: AppDriver, fileName: string): Promise<void> {
  await app.page.evaluate((name) => {
    const filePicker = globalThis.scenarioRuntime.services.filePicker as FakeFilePicker;
    filePicker.nextFiles = [{ name, bytes: new Uint8Array(1) }];
  }, fileName);
  await app.tap(app.t('import.chooseFile'));
}

export const scenarios: Scenario[] = [
  {
    ...LEARNER_IMPORT,
    name: 'learners',
    async run(app) {
      await app.capture('learners-choose');
      await app.setNetwork('failing');
      await chooseFile(app, 'Intake 2027.xlsx');
      await app.capture('read-error');
      await app.setNetwork('healthy');
      await app.tap(app.t('common.retry'));
      await app.capture('learners-preview');
      await app.setNetwork('offline');
      await app.tap(app.t('import.learners.start', { count: 4 }));
      await app.capture('interrupted');
      await app.tap(app.t('common.back'));
      await app.capture('stop-question');
      await app.tap(app.t('common.continue'));
      await app.setNetwork('healthy');
      await app.tap(app.t('common.retry'));
      await app.capture('learners-done');
    },
  },
  {
    name: 'modules',
    role: 'admin',
    hasHistory: false,
    path: `programmes/${sampleProgramme.id}/import`,
    async run(app) {
      await app.capture('modules-choose');
      await chooseFile(app, 'Curriculum.csv');
      await app.capture('modules-preview');
    },
  },
];
