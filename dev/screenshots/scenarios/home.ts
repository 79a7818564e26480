import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleLearners } from '@/demo/sampleData/users';
import { updateDocument } from '@/domain/database/writes';
import type { Scenario } from '../types';

const { thandi, sipho } = sampleLearners;

export const scenarios: Scenario[] = [
  {
    name: 'progress',
    role: 'learner',
    async run(app) {
      await app.capture('top');
      await app.setNetwork('offline');
      await app.capture('offline');
      await app.scroll();
      await app.capture('quick-actions');
    },
  },
  { name: 'at-risk', userId: sipho.id },
  {
    name: 'suspended',
    userId: thandi.id,
    writes: [updateDocument('enrolments', getSampleEnrolmentId(thandi), { status: 'suspended' })],
  },
  { name: 'new-learner', role: 'learner', hasHistory: false },
  { name: 'not-enrolled', role: 'learner', emptyCollections: ['enrolments'] },
  { name: 'loading', role: 'learner', network: 'stalled' },
  { name: 'error', role: 'learner', network: 'offline' },
  {
    name: 'demo',
    async run(app) {
      await app.tap(app.t('demo.start'));
      await app.waitForText(app.t('home.course'));
      await app.capture('banner');
      await app.tap(app.t('demo.switchRole'));
      await app.capture('roles');
    },
  },
];
