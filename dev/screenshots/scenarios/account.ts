import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { FAKE_PASSWORD } from '@/dev/fakes/FakeAuthService';
import { updateDocument } from '@/domain/database/writes';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

const { learner, facilitator } = sampleUserByRole;

async function fillCredentials(app: AppDriver, email: string, password: string): Promise<void> {
  await app.fill(app.t('account.email'), email);
  await app.fill(app.t('account.password'), password);
}

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    hasHistory: false,
    writes: [updateDocument('users', learner.id, { active: false })],
    async run(app) {
      await fillCredentials(app, learner.email, FAKE_PASSWORD);
      await app.capture('sign-in');
      await app.tap(app.t('account.signIn.title'));
      await app.capture('disabled');
      await app.tap(app.t('account.signIn.forgotPassword'));
      await app.capture('forgot-password');
      await app.tap(app.t('account.reset.send'));
      await app.capture('reset-link-sent');
    },
  },
  {
    name: 'two-step',
    hasHistory: false,
    writes: [updateDocument('users', facilitator.id, { mfaEnrolled: false })],
    async run(app) {
      await fillCredentials(app, facilitator.email, FAKE_PASSWORD);
      await app.tap(app.t('account.signIn.title'));
      await app.capture('mfa-enrolment');
      await app.tap(app.t('account.enrolment.start'));
      await app.fill(app.t('account.code.label'), '482');
      await app.capture('code');
      await app.fill(app.t('account.code.label'), '482913');
      await app.capture('code-incorrect');
    },
  },
  {
    name: 'onboarding',
    role: 'learner',
    hasHistory: false,
    hasSeenOnboarding: false,
    async run(app) {
      await app.capture('onboarding-progress');
      await app.tap(app.t('common.next'));
      await app.capture('onboarding-evidence');
      await app.tap(app.t('common.next'));
      await app.capture('onboarding-offline');
    },
  },
  {
    name: 'profile',
    userId: sampleLearners.renee.id,
    hasHistory: false,
    path: 'profile',
    async run(app) {
      await app.capture('profile');
      await app.tap(app.t('account.signOut.action'));
      await app.capture('sign-out');
    },
  },
  { name: 'staff-profile', role: 'assessor', hasHistory: false, path: 'profile' },
];
