import { useDocuments } from '@/contexts/data/useDocuments';
import { useServices } from '@/contexts/ServicesContext';
import type { CalendarDate } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { getRowPeriod, mergeLogbookRows } from '@/domain/logbook/logbookRows';
import { buildLogEntriesOnDateQuery } from '@/domain/logbook/queries';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import { validateLogEntry, type LogEntryViolation } from '@/domain/logbook/validateLogEntry';
import { useLocalLogEntries } from './useLocalLogEntries';
import { useStoredLogEntries } from './useLogbookRows';

export type EntryValidator = (entry: LogEntryInput) => LogEntryViolation | null;

/** Validates an entry on date against all that the phone knows. The server repeats it on its copy. */
export function useEntryValidator(enrolment: Enrolment, date: CalendarDate): EntryValidator {
  const { clock } = useServices();
  const listedEntries = useStoredLogEntries(enrolment).data ?? [];
  const entriesOnDate =
    useDocuments(buildLogEntriesOnDateQuery(enrolment.learnerId, date)).data ?? [];
  const existingEntries = mergeLogbookRows(
    [...entriesOnDate, ...listedEntries],
    useLocalLogEntries(),
  ).map(getRowPeriod);
  return (entry) => validateLogEntry(entry, existingEntries, clock.getNow());
}
