import { sampleUserByRole } from '@/demo/sampleData/users';
import type { Scenario } from '@/dev/screenshots/types';
import { setDocument, updateDocument } from '@/domain/database/writes';

const { admin, mentor, learner } = sampleUserByRole;

export const scenarios: Scenario[] = [
  {
    name: 'needs-action',
    role: 'admin',
    writes: [
      updateDocument('users', mentor.id, { active: false, hasEntriesToReassign: true }),
      updateDocument('users', learner.id, { accountStatus: 'invitation_pending' }),
    ],
    async run(app) {
      await app.capture('needs-action');
      await app.tap(app.t('overview.queues.incompleteAccountCount.title'));
      await app.capture('incomplete-accounts');
      await app.tap(app.t('common.back'));
      await app.tap(app.t('overview.links.provider.title'));
      await app.capture('provider-form');
    },
  },
  {
    name: 'setup',
    role: 'admin',
    hasHistory: false,
    emptyCollections: ['users', 'programmes', 'cohorts', 'modules', 'enrolments'],
    writes: [setDocument('users', admin)],
  },
  { name: 'loading', role: 'admin', hasHistory: false, network: 'stalled' },
  { name: 'error', role: 'admin', hasHistory: false, network: 'failing' },
];
