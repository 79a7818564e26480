import { getSampleStatementId } from '@/demo/sampleData/results';
import { sampleLearners } from '@/demo/sampleData/users';
import type { Scenario } from '../types';

const STATEMENT_PATH = `statements/${getSampleStatementId(sampleLearners.thandi)}`;

export const scenarios: Scenario[] = [
  {
    name: 'learner',
    role: 'learner',
    path: 'credentials',
    async run(app) {
      await app.capture('list');
      await app.tap(app.t('credentials.statement'));
      await app.capture('statement');
      await app.scroll();
      await app.capture('statement-end');
      await app.tap(app.t('common.more'));
      await app.tap(app.t('credentials.verifyThis'));
      await app.capture('verified');
    },
  },
  { name: 'empty', role: 'learner', path: 'credentials', hasHistory: false },
  {
    name: 'scanner',
    role: 'learner',
    path: 'credentials',
    async run(app) {
      await app.page.context().grantPermissions(['camera']);
      await app.tap(app.t('credentials.scanner.title'));
      await app.capture('scanner');
      await app.fill(app.t('credentials.scanner.code'), 'A'.repeat(22));
      await app.tap(app.t('credentials.scanner.submit'));
      await app.capture('not-found');
    },
  },
  { name: 'scanner-denied', role: 'mentor', path: 'scan' },
  {
    name: 'assessor',
    role: 'assessor',
    path: STATEMENT_PATH,
    async run(app) {
      await app.tap(app.t('common.more'));
      await app.capture('menu');
      await app.tap(app.t('credentials.reissue'));
      await app.capture('reissue');
      await app.tap(app.t('common.back'));
      await app.tap(app.t('common.more'));
      await app.tap(app.t('credentials.revoke.action'));
      await app.fill(
        app.t('credentials.revoke.reason'),
        'The moderator has asked for PM-02 to be assessed again.',
      );
      await app.capture('revoke');
      await app.tap(app.t('credentials.revoke.action'));
      await app.capture('revoked');
      await app.tap(app.t('common.back'));
      await app.tap(app.t('common.tabs.statements'));
      await app.capture('statements');
    },
  },
  {
    name: 'statements-empty',
    role: 'assessor',
    hasHistory: false,
    run: (app) => app.tap(app.t('common.tabs.statements')),
  },
  { name: 'error', role: 'learner', path: 'credentials', network: 'failing' },
];
