import { sumBy } from '@/domain/common/arrays';
import type { ResultSummary } from './types';

/** latestResults holds one result per module. */
export function calculateCreditsEarned(
  latestResults: Pick<ResultSummary, 'credits' | 'outcome'>[],
): number {
  return sumBy(latestResults, ({ credits, outcome }) => (outcome === 'competent' ? credits : 0));
}
