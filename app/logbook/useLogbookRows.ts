import type { Loadable, PagedLoadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { useDocument } from '@/contexts/data/useDocument';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import type { Enrolment } from '@/domain/enrolments/types';
import { isRowEditable, mergeLogbookRows, type LogbookRow } from '@/domain/logbook/logbookRows';
import { buildLogEntriesQuery, buildRejectedLogEntriesQuery } from '@/domain/logbook/queries';
import type { LogEntry } from '@/domain/logbook/types';
import { useLocalLogEntries } from './useLocalLogEntries';

export function useStoredLogEntries(enrolment: Enrolment): PagedLoadable<LogEntry> {
  return usePagedDocuments(buildLogEntriesQuery(enrolment), { isLive: true });
}

function useRejectedLogEntries(enrolment: Enrolment): PagedLoadable<LogEntry> {
  return usePagedDocuments(buildRejectedLogEntriesQuery(enrolment), { isLive: true });
}

/**
 * Returns the rows of the phone's own entries, of both logbook lists and of extraQueries. Of several
 * stored copies of an entry, the most recently loaded one counts.
 */
export function useLoadedRows(
  enrolment: Enrolment,
  extraQueries: Loadable<LogEntry[]>[] = [],
): LogbookRow[] {
  const storedEntries = [
    useStoredLogEntries(enrolment),
    useRejectedLogEntries(enrolment),
    ...extraQueries,
  ]
    .sort((left, right) => left.updatedAt - right.updatedAt)
    .flatMap(({ data }) => data ?? []);
  return mergeLogbookRows(storedEntries, useLocalLogEntries());
}

/** Has data without the server when the phone holds entries of its own. */
export function useLogbookRows(enrolment: Enrolment): PagedLoadable<LogbookRow> {
  const entriesQuery = useStoredLogEntries(enrolment);
  const rows = mergeLogbookRows(entriesQuery.data ?? [], useLocalLogEntries()).filter(
    (row) => row.enrolmentId === enrolment.id,
  );
  const hasRows = entriesQuery.data || rows.length > 0;
  return { ...entriesQuery, data: hasRows ? rows : undefined };
}

/** The draft, failed and rejected entries, however old they are. */
export function useEditableRows(enrolment: Enrolment): PagedLoadable<LogbookRow> {
  const rows = useLoadedRows(enrolment).filter(
    (row) => row.enrolmentId === enrolment.id && isRowEditable(row),
  );
  return { ...useRejectedLogEntries(enrolment), data: rows };
}

/** The data is null when the entry no longer exists. Offline, a loaded list supplies the entry. */
export function useLogbookRow(enrolment: Enrolment, entryId: string): Loadable<LogbookRow | null> {
  const entryQuery = mapLoadable(useDocument('logEntries', entryId, { isLive: true }), (entry) =>
    entry ? [entry] : [],
  );
  const row = useLoadedRows(enrolment, [entryQuery]).find(({ id }) => id === entryId);
  return row ? { ...entryQuery, data: row, error: null } : mapLoadable(entryQuery, () => null);
}
