import type { Scenario } from '../types';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    role: 'learner',
    hasHistory: false,
    path: 'settings',
    async run(app) {
      await app.capture('settings');
      await app.tap(app.t('settings.language'));
      await app.capture('language');
      await app.tap(app.t('common.close'));
      await app.tap(app.t('settings.privacy.title'));
      await app.capture('privacy');
    },
  },
];
