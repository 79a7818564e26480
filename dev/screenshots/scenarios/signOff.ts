import { sampleUserByRole } from '@/demo/sampleData/users';
import type { Scenario } from '../types';

export const scenarios: Scenario[] = [
  {
    name: 'mentor',
    role: 'mentor',
    async run(app) {
      await app.capture('pending');
      await app.tap(app.t('signOff.reject'));
      await app.capture('reject');
      await app.tap(app.t('common.cancel'));
      await app.tap(app.t('common.tabs.history'));
      await app.capture('history');
      await app.tap(app.t('common.tabs.apprentices'));
      await app.capture('apprentices');
      await app.tap(sampleUserByRole.learner.fullName);
      await app.capture('apprentice');
      await app.tap('Wheel bearings');
      await app.capture('entry');
    },
  },
  { name: 'empty', role: 'mentor', hasHistory: false },
  { name: 'loading', role: 'mentor', network: 'stalled' },
  { name: 'error', role: 'mentor', network: 'offline' },
];
