import type { Loadable, PagedLoadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import type { Enrolment } from '@/domain/enrolments/types';
import { mergeLogbookRows, type LogbookRow } from '@/domain/logbook/logbookRows';
import { buildLogEntriesQuery, buildLogEntryQuery } from '@/domain/logbook/queries';
import type { LogEntry } from '@/domain/logbook/types';
import { useLocalLogEntries } from './useLocalLogEntries';

export function useStoredLogEntries(enrolment: Enrolment): PagedLoadable<LogEntry> {
  return usePagedDocuments(buildLogEntriesQuery(enrolment), { isLive: true });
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

/** The data is null when the entry no longer exists. Offline, the loaded list supplies the entry. */
export function useLogbookRow(enrolment: Enrolment, entryId: string): Loadable<LogbookRow | null> {
  const listedEntries = useStoredLogEntries(enrolment).data ?? [];
  const entryQuery = useDocuments(buildLogEntryQuery(enrolment.learnerId, entryId), {
    isLive: true,
  });
  const row = mergeLogbookRows(
    [...(entryQuery.data ?? []), ...listedEntries],
    useLocalLogEntries(),
  ).find(({ id }) => id === entryId);
  return row ? { ...entryQuery, data: row, error: null } : mapLoadable(entryQuery, () => null);
}
