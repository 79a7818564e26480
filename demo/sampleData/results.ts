import type { Module } from '@/domain/learning/types';
import type { User } from '@/domain/people/types';
import type { ModuleResultInput } from '@/domain/results/schemas';
import { getSampleEnrolmentId } from './enrolments';
import { sampleModules } from './modules';
import { createCommandStep, getTimestampBefore, type SampleStep } from './steps';
import { sampleLearners, sampleUserByRole } from './users';

const { assessor } = sampleUserByRole;
const { thandi, ayanda, riaan, lerato, sipho, priya, kagiso, renee } = sampleLearners;
const { workplaceFundamentals, foundationalConcepts, engineSystems, tools } = sampleModules;

interface ResultOutline extends Omit<ModuleResultInput, 'enrolmentId' | 'moduleId'> {
  learners: User[];
  module: Module;
  ageDays: number;
}

const FIRST_ATTEMPT_COMPETENT = { attemptNumber: 1, outcome: 'competent' } as const;

const RESULT_OUTLINES: ResultOutline[] = [
  {
    ...FIRST_ATTEMPT_COMPETENT,
    learners: Object.values(sampleLearners),
    module: workplaceFundamentals,
    ageDays: 150,
    comment: '',
  },
  {
    ...FIRST_ATTEMPT_COMPETENT,
    learners: [ayanda, riaan, lerato, priya, renee],
    module: foundationalConcepts,
    ageDays: 92,
    comment: 'A good written test.',
  },
  {
    learners: [thandi, sipho, kagiso],
    module: foundationalConcepts,
    ageDays: 92,
    attemptNumber: 1,
    outcome: 'not_yet_competent',
    comment: 'Revise torque and gear ratios, then write section B again.',
  },
  {
    learners: [thandi, kagiso],
    module: foundationalConcepts,
    ageDays: 71,
    attemptNumber: 2,
    outcome: 'competent',
    comment: 'Much better. Every calculation was correct this time.',
  },
  {
    ...FIRST_ATTEMPT_COMPETENT,
    learners: [thandi, ayanda, priya, renee],
    module: tools,
    ageDays: 38,
    comment: 'Accurate measurements and safe use of every tool.',
  },
  {
    ...FIRST_ATTEMPT_COMPETENT,
    learners: [ayanda, lerato],
    module: engineSystems,
    ageDays: 30,
    comment: '',
  },
];

/** Each is issued after all of its learner's results. */
const STATEMENT_OUTLINES = [
  { learner: thandi, ageDays: 35 },
  { learner: renee, ageDays: 36 },
  { learner: priya, ageDays: 37 },
  { learner: ayanda, ageDays: 28 },
];

export function getSampleStatementId(learner: User): string {
  return `${learner.id}-statement`;
}

export function createResultsSteps(now: Date): SampleStep[] {
  const resultSteps = RESULT_OUTLINES.flatMap(({ learners, module, ageDays, ...result }) =>
    learners.map((learner) =>
      createCommandStep(getTimestampBefore(now, ageDays, '14:00'), assessor, 'recordModuleResult', {
        ...result,
        enrolmentId: getSampleEnrolmentId(learner),
        moduleId: module.id,
      }),
    ),
  );
  const statementSteps = STATEMENT_OUTLINES.map(({ learner, ageDays }) =>
    createCommandStep(getTimestampBefore(now, ageDays, '15:00'), assessor, 'issueStatement', {
      id: getSampleStatementId(learner),
      enrolmentId: getSampleEnrolmentId(learner),
      previewedAttemptCount: RESULT_OUTLINES.filter(({ learners }) => learners.includes(learner))
        .length,
    }),
  );
  return [...resultSteps, ...statementSteps];
}
