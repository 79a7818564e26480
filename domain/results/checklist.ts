import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import { sumBy } from '@/domain/common/arrays';
import type { CalendarDate } from '@/domain/common/time';
import { listDocumentRequirements } from '@/domain/documents/documentStatus';
import type { Provider } from '@/domain/people/types';
import type { ProgressSummary } from '@/domain/progress/types';
import { calculateRemainingMinutes, listModulePhases, type PhaseSources } from './phases';

/** The requirements for completing a programme, and what is left of each. */
export interface Checklist {
  modules: { isMet: boolean; remainingCount: number };
  hours: { isMet: boolean; remainingMinutes: number };
  attendance: { isMet: boolean; percent: number | null };
  documents: { isMet: boolean; unverifiedNames: string[] };
}

export function listUnverifiedDocumentNames(
  summary: ProgressSummary,
  provider: Provider,
  today: CalendarDate,
): string[] {
  return listDocumentRequirements(summary, provider.requiredDocumentTypes, today)
    .filter((requirement) => requirement.status !== 'verified')
    .map((requirement) => requirement.typeName);
}

/** A programme without modules, and an enrolment without sessions, have not met those requirements. */
export function getChecklist(
  sources: PhaseSources,
  provider: Provider,
  today: CalendarDate,
): Checklist {
  const phases = listModulePhases(sources);
  const remainingCount = sumBy(phases, (phase) => phase.remainingModuleCount);
  const remainingMinutes = calculateRemainingMinutes(sources);
  const { percent, isAtRisk } = calculateAttendance(sources.summary.attendance);
  const unverifiedNames = listUnverifiedDocumentNames(sources.summary, provider, today);
  return {
    modules: { isMet: phases.length > 0 && remainingCount === 0, remainingCount },
    hours: { isMet: remainingMinutes === 0, remainingMinutes },
    attendance: { isMet: percent !== null && !isAtRisk, percent },
    documents: { isMet: unverifiedNames.length === 0, unverifiedNames },
  };
}
