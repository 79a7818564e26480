import { sampleCohort } from '@/demo/sampleData/provider';
import type { Scenario } from '../types';

const path = `cohorts/${sampleCohort.id}/insight`;

export const scenarios: Scenario[] = [
  { name: 'facilitator', role: 'facilitator', path },
  { name: 'admin', role: 'admin', path, run: (app) => app.scroll() },
  {
    name: 'empty',
    role: 'facilitator',
    path,
    emptyCollections: ['attendanceWeeks', 'progressSummaries'],
  },
];
