import type { Scenario } from '../types';

const setup = { role: 'learner', path: 'notifications' } as const;

export const scenarios: Scenario[] = [
  { name: 'list', ...setup },
  { name: 'empty', ...setup, hasHistory: false },
  { name: 'error', ...setup, hasHistory: false, network: 'failing' },
];
