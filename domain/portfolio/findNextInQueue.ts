import type { Evidence } from './types';

/** Returns the item after current, or the oldest at the end of queue. current may have left queue. */
export function findNextInQueue(
  queue: readonly Evidence[],
  current: Evidence,
): Evidence | undefined {
  const otherItems = queue.filter(({ id }) => id !== current.id);
  return otherItems.find(({ submittedAt }) => submittedAt >= current.submittedAt) ?? otherItems[0];
}
