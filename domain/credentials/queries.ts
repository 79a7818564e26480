import { createSearchTerm } from '@/domain/common/search';
import type { Query } from '@/domain/database/query';

/** Newest first, across the learner's enrolments. */
export function buildLearnerStatementsQuery(learnerId: string): Query<'statements'> {
  return {
    collection: 'statements',
    filters: [['learnerId', '==', learnerId]],
    orderBy: [['issuedAt', 'desc']],
  };
}

/** Newest first. A blank searchText matches every statement. */
export function buildStatementSearchQuery(searchText: string): Query<'statements'> {
  const searchTerm = createSearchTerm(searchText);
  return {
    collection: 'statements',
    filters: searchTerm ? [['searchPrefixes', 'array-contains', searchTerm]] : [],
    orderBy: [['issuedAt', 'desc']],
  };
}

export function buildVerifyCodeQuery(verifyCode: string): Query<'statements'> {
  return { collection: 'statements', filters: [['verifyCode', '==', verifyCode]], limit: 1 };
}
