import { sampleModules } from '@/demo/sampleData/modules';
import { sampleLearners } from '@/demo/sampleData/users';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

const { foundationalConcepts, brakeSystems } = sampleModules;

function openLearners(app: AppDriver): Promise<void> {
  return app.tap(app.t('common.tabs.learners'));
}

export const scenarios: Scenario[] = [
  {
    name: 'assessor',
    role: 'assessor',
    async run(app) {
      await openLearners(app);
      await app.capture('learners');
      await app.tap(sampleLearners.thandi.fullName);
      await app.capture('learner');
      await app.scroll();
      await app.capture('learner-end');
      await app.tap(brakeSystems.title);
      await app.capture('module');
      await app.tap(app.t('results.record'));
      await app.tap(app.t('results.form.save'));
      await app.capture('form-no-outcome');
    },
  },
  {
    name: 'attempts',
    role: 'assessor',
    async run(app) {
      await openLearners(app);
      await app.tap(sampleLearners.thandi.fullName);
      await app.tap(foundationalConcepts.title);
      await app.capture('attempts');
      await app.tap(app.t('results.recordAnother'));
      await app.tap(app.t('results.outcomes.not_yet_competent'));
      await app.tap(app.t('results.form.save'));
      await app.capture('form-no-comment');
    },
  },
  { name: 'learners-empty', role: 'assessor', emptyCollections: ['enrolments'], run: openLearners },
  {
    name: 'enrolment',
    role: 'learner',
    path: 'enrolment',
    async run(app) {
      await app.capture('enrolment');
      await app.scroll();
      await app.capture('enrolment-checklist');
      await app.tap(app.t('results.checklist.modules'));
      await app.capture('own-results');
    },
  },
  { name: 'enrolment-new', role: 'learner', path: 'enrolment', hasHistory: false },
  { name: 'enrolment-loading', role: 'learner', path: 'enrolment', network: 'stalled' },
  { name: 'result', role: 'learner', path: 'results/thandi-diesel_module-KM-02_2' },
  { name: 'result-missing', role: 'learner', path: 'results/deleted' },
  { name: 'learners-error', role: 'assessor', network: 'failing', run: openLearners },
];
