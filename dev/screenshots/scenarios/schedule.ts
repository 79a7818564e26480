import { sampleCohort } from '@/demo/sampleData/provider';
import type { Scenario } from '../types';

const cohortSessionsPath = `cohorts/${sampleCohort.id}/sessions`;

export const scenarios: Scenario[] = [
  {
    name: 'learner',
    role: 'learner',
    path: 'schedule',
    async run(app) {
      await app.capture('learner');
      await app.setNetwork('offline');
      await app.tap(app.t('schedule.cancelled'));
      await app.capture('cancelled-offline');
    },
  },
  { name: 'empty', role: 'learner', path: 'schedule', hasHistory: false },
  { name: 'error', role: 'learner', path: 'schedule', network: 'offline' },
  {
    name: 'facilitator',
    role: 'facilitator',
    path: 'schedule',
    async run(app) {
      await app.capture('facilitator');
      await app.tap('Brake systems');
      await app.capture('facilitator-session');
      await app.tap(app.t('common.back'));
      await app.tap(app.t('schedule.periods.past'));
      await app.capture('past');
      await app.tap(app.t('attendance.registerStatuses.submitted'));
      await app.capture('past-session');
    },
  },
  {
    name: 'admin',
    role: 'admin',
    path: cohortSessionsPath,
    async run(app) {
      await app.capture('admin');
      await app.tap('Brake systems');
      await app.capture('admin-session');
      await app.tap(app.t('schedule.detail.edit'));
      await app.fill(app.t('schedule.fields.venue'), 'Workshop 3');
      await app.capture('edit');
      await app.tap(app.t('common.save'));
      await app.capture('edit-scope');
    },
  },
  {
    name: 'new-errors',
    role: 'admin',
    path: cohortSessionsPath,
    async run(app) {
      await app.tap(app.t('schedule.cohort.add'));
      await app.pickDateTime(app.t('schedule.fields.endTime'), '07:00');
      await app.pickDateTime(app.t('schedule.fields.repeatUntil'), '2027-02-26');
      await app.tap(app.t('schedule.form.create', { count: 8 }));
    },
  },
];
