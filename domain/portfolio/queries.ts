import type { Filter, Query } from '@/domain/database/query';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Evidence, EvidenceStatus } from './types';

type EnrolmentReference = Pick<Enrolment, 'id' | 'learnerId'>;

function createLatestVersionFilters(enrolment: EnrolmentReference): Filter<'evidence'>[] {
  return [
    ['learnerId', '==', enrolment.learnerId],
    ['enrolmentId', '==', enrolment.id],
    ['isLatestVersion', '==', true],
  ];
}

/** The latest version of each item, by module code and then newest first. */
export function buildPortfolioQuery(
  enrolment: EnrolmentReference,
  status: EvidenceStatus | null,
): Query<'evidence'> {
  const filters = createLatestVersionFilters(enrolment);
  return {
    collection: 'evidence',
    filters: status ? [...filters, ['status', '==', status]] : filters,
    orderBy: [
      ['moduleCode', 'asc'],
      ['submittedAt', 'desc'],
    ],
  };
}

/** The latest version of each item of one module, newest first. */
export function buildModuleEvidenceQuery(
  enrolment: EnrolmentReference,
  moduleId: string,
): Query<'evidence'> {
  return {
    collection: 'evidence',
    filters: [...createLatestVersionFilters(enrolment), ['moduleId', '==', moduleId]],
    orderBy: [['submittedAt', 'desc']],
  };
}

/** Every version of one item, newest first. */
export function buildEvidenceVersionsQuery(
  evidence: Pick<Evidence, 'itemId' | 'learnerId'>,
): Query<'evidence'> {
  return {
    collection: 'evidence',
    filters: [
      ['learnerId', '==', evidence.learnerId],
      ['itemId', '==', evidence.itemId],
    ],
    orderBy: [['version', 'desc']],
  };
}

/** The provider's unassessed evidence, oldest first. */
export function buildEvidenceQueueQuery(): Query<'evidence'> {
  return {
    collection: 'evidence',
    filters: [['status', '==', 'submitted']],
    orderBy: [['submittedAt', 'asc']],
  };
}
