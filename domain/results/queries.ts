import type { Query } from '@/domain/database/query';
import type { ModuleResult } from './types';

type LearnerModule = Pick<ModuleResult, 'learnerId' | 'enrolmentId' | 'moduleId'>;

/** Includes drafts, so the rules refuse it to a learner. */
export function buildProgrammeModulesQuery(programmeId: string): Query<'modules'> {
  return {
    collection: 'modules',
    filters: [['programmeId', '==', programmeId]],
    orderBy: [['order', 'asc']],
  };
}

/** Latest attempt first. */
export function buildAttemptsQuery(learnerModule: LearnerModule): Query<'moduleResults'> {
  return {
    collection: 'moduleResults',
    filters: [
      ['learnerId', '==', learnerModule.learnerId],
      ['enrolmentId', '==', learnerModule.enrolmentId],
      ['moduleId', '==', learnerModule.moduleId],
    ],
    orderBy: [['attemptNumber', 'desc']],
  };
}

/** The latest version of each item, newest first. */
export function buildModuleEvidenceQuery(enrolmentId: string, moduleId: string): Query<'evidence'> {
  return {
    collection: 'evidence',
    filters: [
      ['enrolmentId', '==', enrolmentId],
      ['moduleId', '==', moduleId],
      ['isLatestVersion', '==', true],
    ],
    orderBy: [['submittedAt', 'desc']],
  };
}
