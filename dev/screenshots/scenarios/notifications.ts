import type { Scenario } from '../types';

const setup = { role: 'learner', path: 'notifications' } as const;

export const scenarios: Scenario[] = [
  {
    name: 'list',
    ...setup,
    async run(app) {
      await app.capture('list');
      await app.scroll();
      await app.capture('older');
    },
  },
  { name: 'facilitator', ...setup, role: 'facilitator' },
  { name: 'assessor', ...setup, role: 'assessor' },
  { name: 'mentor', ...setup, role: 'mentor' },
  { name: 'admin', ...setup, role: 'admin' },
  { name: 'empty', ...setup, hasHistory: false },
  { name: 'error', ...setup, hasHistory: false, network: 'failing' },
];
