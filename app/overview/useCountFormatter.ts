import { useFormatters } from '@/components/useFormatters';
import { MAX_OVERVIEW_COUNT } from '@/domain/overview/queries';

/** Marks a count that has reached its query's limit as "1 000+". */
export function useCountFormatter(): (count: number) => string {
  const { formatNumber } = useFormatters();
  return (count) => `${formatNumber(count)}${count >= MAX_OVERVIEW_COUNT ? '+' : ''}`;
}
