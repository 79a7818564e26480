import { useDocuments } from '@/contexts/data/useDocuments';
import { useServices } from '@/contexts/ServicesContext';
import type { CalendarDate } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { getRowPeriod } from '@/domain/logbook/logbookRows';
import { buildLogEntriesOnDateQuery } from '@/domain/logbook/queries';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import { validateLogEntry, type LogEntryViolation } from '@/domain/logbook/validateLogEntry';
import { useLoadedRows } from './useLogbookRows';

export type EntryValidator = (entry: LogEntryInput) => LogEntryViolation | null;

/** Validates an entry on date against all that the phone knows. The server repeats it on its copy. */
export function useEntryValidator(enrolment: Enrolment, date: CalendarDate): EntryValidator {
  const { clock } = useServices();
  const entriesOnDateQuery = useDocuments(buildLogEntriesOnDateQuery(enrolment.learnerId, date));
  const existingEntries = useLoadedRows(enrolment, [entriesOnDateQuery]).map(getRowPeriod);
  return (entry) => validateLogEntry(entry, existingEntries, clock.getNow());
}
