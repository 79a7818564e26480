import { sumBy } from '@/domain/common/arrays';
import type { LogEntry } from './types';

export function sumMinutes(entries: readonly Pick<LogEntry, 'minutes'>[]): number {
  return sumBy(entries, (entry) => entry.minutes);
}

/** Skips entries without a module. */
export function addMinutesByModule(
  minutesByModuleId: Record<string, number>,
  entries: LogEntry[],
): Record<string, number> {
  const totals = new Map(Object.entries(minutesByModuleId));
  for (const { moduleId, minutes } of entries) {
    if (moduleId) {
      totals.set(moduleId, (totals.get(moduleId) ?? 0) + minutes);
    }
  }
  return Object.fromEntries(totals);
}
