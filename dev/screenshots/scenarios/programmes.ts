import { sampleCohort, sampleProgramme } from '@/demo/sampleData/provider';
import type { Scenario } from '@/dev/screenshots/types';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    role: 'admin',
    path: 'programmes',
    hasHistory: false,
    async run(app) {
      await app.capture('list');
      await app.tap(sampleProgramme.title);
      await app.capture('detail');
      await app.tap(sampleCohort.name);
      await app.capture('cohort');
      await app.tap(app.t('programmes.addLearners'));
      await app.capture('add-learners');
    },
  },
  {
    name: 'empty',
    role: 'admin',
    path: 'programmes',
    hasHistory: false,
    emptyCollections: ['programmes'],
    async run(app) {
      await app.capture('empty');
      await app.tap(app.t('programmes.add'));
      await app.fill(app.t('programmes.fields.title'), 'Welder');
      await app.tap(app.t('common.save'));
      await app.capture('form-errors');
    },
  },
  { name: 'deleted', role: 'admin', path: 'programmes/deleted', hasHistory: false },
  {
    name: 'cohort-empty',
    role: 'admin',
    path: `cohorts/${sampleCohort.id}`,
    hasHistory: false,
    emptyCollections: ['enrolments'],
  },
];
