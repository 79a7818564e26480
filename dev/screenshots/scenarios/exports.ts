import type { Scenario } from '../types';

export const scenarios: Scenario[] = [
  {
    name: 'admin',
    role: 'admin',
    path: 'exports',
    async run(app) {
      await app.capture('list');
      await app.setNetwork('stalled');
      await app.tap(app.t('exports.hoursCsv.label'));
      await app.capture('progress');
      await app.tap(app.t('common.cancel'));
      await app.tap(app.t('exports.register.title'));
      await app.capture('register');
      await app.setNetwork('failing');
      await app.tap(app.t('exports.sharePdf'));
      await app.capture('failure');
    },
  },
  { name: 'no-cohorts', role: 'admin', path: 'exports', emptyCollections: ['cohorts'] },
];
