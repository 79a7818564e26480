import { groupBy } from '@/domain/common/arrays';
import type { LogEntry } from '@/domain/logbook/types';
import type { Enrolment } from './types';

export interface MentorAssignment {
  enrolmentId: string;
  learnerName: string;
  workplace: string;
  pendingEntryCount: number;
}

/** A mentor's current apprentices, and former ones whose entries the mentor has still to sign. */
export function listMentorAssignments(
  enrolments: Enrolment[],
  pendingEntries: LogEntry[],
): MentorAssignment[] {
  const records = [
    ...enrolments.map((enrolment) => ({ ...enrolment, enrolmentId: enrolment.id })),
    ...pendingEntries,
  ];
  return [...groupBy(records, (record) => record.enrolmentId)].map(
    ([enrolmentId, [{ learnerName, workplace }]]) => ({
      enrolmentId,
      learnerName,
      workplace,
      pendingEntryCount: pendingEntries.filter((entry) => entry.enrolmentId === enrolmentId).length,
    }),
  );
}
