import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { getSampleSeries, PAST_WEEK_COUNT } from '@/demo/sampleData/schedule';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import type { User } from '@/domain/people/types';
import { getSeriesSessionId } from '@/domain/schedule/createSessions';
import type { AppDriver } from '../AppDriver';
import { SCENARIO_NOW, type Scenario } from '../types';

const { thandi, sipho, lerato, kagiso, priya } = sampleLearners;
const sessionId = getSeriesSessionId(getSampleSeries(SCENARIO_NOW).brakes.id, PAST_WEEK_COUNT);
const registerPath = `sessions/${sessionId}/register`;

function getAttendancePath(learner: User): string {
  return `attendance/${getSampleEnrolmentId(learner)}`;
}

async function tapLearners(app: AppDriver, learners: User[]): Promise<void> {
  for (const learner of learners) {
    await app.tap(learner.fullName);
  }
}

async function submitRegister(app: AppDriver): Promise<void> {
  await app.tap(app.t('attendance.register.submit'));
  await app.waitForText(app.t('attendance.register.confirmTitle'));
  await app.tap(app.t('common.submit'));
}

function submitFromOtherPhone(app: AppDriver, learners: User[]): Promise<void> {
  return app.runCommand(sampleUserByRole.facilitator, 'submitRegister', {
    sessionId,
    marks: learners.map((learner) => ({
      enrolmentId: getSampleEnrolmentId(learner),
      status: 'present',
    })),
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'register',
    role: 'facilitator',
    async run(app) {
      await app.capture('today');
      await app.setNetwork('offline');
      await app.tap(app.t('schedule.detail.takeRegister'));
      await app.capture('register-unmarked');
      await app.tap(app.t('attendance.register.markRest'));
      await tapLearners(app, [kagiso, lerato, lerato, priya, priya, priya]);
      await app.capture('register-marked');
      await submitRegister(app);
      await app.capture('register-waiting');
      await app.tap(app.t('common.back'));
      await app.capture('today-offline');
    },
  },
  {
    name: 'register-conflict',
    role: 'facilitator',
    path: registerPath,
    async run(app) {
      await app.tap(app.t('attendance.register.markRest'));
      await app.setNetwork('offline');
      await tapLearners(app, [kagiso]);
      await submitRegister(app);
      await submitFromOtherPhone(app, Object.values(sampleLearners));
      await app.setNetwork('healthy');
      await app.capture('register-conflict');
      await app.tap(app.t('attendance.register.edit'));
      await app.tap(app.t('common.search'));
      await app.fill(app.t('attendance.learners.search'), 'si');
      await tapLearners(app, [kagiso]);
      await app.capture('register-search');
      await app.tap(app.t('attendance.register.saveChanges'));
      await app.capture('register-reason');
    },
  },
  {
    name: 'register-incomplete',
    role: 'facilitator',
    path: registerPath,
    run: (app) =>
      submitFromOtherPhone(
        app,
        Object.values(sampleLearners).filter((learner) => learner !== kagiso),
      ),
  },
  {
    name: 'register-refused',
    role: 'facilitator',
    path: registerPath,
    async run(app) {
      await app.tap(app.t('attendance.register.markRest'));
      await app.setNetwork('offline');
      await submitRegister(app);
      await app.runCommand(sampleUserByRole.admin, 'cancelSession', {
        sessionId,
        scope: 'single',
        reason: 'Load shedding',
      });
      await app.setNetwork('healthy');
    },
  },
  {
    name: 'register-empty',
    role: 'facilitator',
    path: registerPath,
    emptyCollections: ['enrolments'],
  },
  { name: 'register-loading', role: 'facilitator', path: registerPath, network: 'stalled' },
  { name: 'today-empty', role: 'facilitator', hasHistory: false },
  { name: 'today-error', role: 'facilitator', network: 'failing' },
  { name: 'on-track', role: 'learner', path: getAttendancePath(thandi) },
  { name: 'at-risk', userId: sipho.id, path: getAttendancePath(sipho) },
  { name: 'empty', role: 'learner', hasHistory: false, path: getAttendancePath(thandi) },
  {
    name: 'learners',
    role: 'facilitator',
    async run(app) {
      await app.tap(app.t('common.tabs.learners'));
      await app.capture('learners');
      await app.tap(sipho.fullName);
      await app.capture('learner');
    },
  },
  { name: 'overdue-registers', role: 'admin', path: 'overdue-registers' },
  { name: 'learners-at-risk', role: 'admin', path: 'learners-at-risk' },
];
