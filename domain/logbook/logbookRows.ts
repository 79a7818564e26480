import type { ErrorDetails } from '@/domain/common/errors';
import type { ProgressSummary } from '@/domain/progress/types';
import { sumMinutes } from './minutes';
import type { LogEntryInput } from './schemas';
import type { LogEntry, LogEntryStatus } from './types';
import { calculateWorkedMinutes, type LogEntryPeriod } from './validateLogEntry';

interface QueuedLogEntry {
  syncItemId: string;
  syncStatus: 'waiting' | 'failed';
  error: ErrorDetails | null;
  input: LogEntryInput;
}

/** An entry as its learner sees it: the newest of its draft, queued and stored copies. */
export interface LogbookRow extends LogEntryInput {
  minutes: number;
  status: LogEntryStatus | QueuedLogEntry['syncStatus'];
  queuedEntry: QueuedLogEntry | null;
  storedEntry: LogEntry | null;
}

export interface LocalLogEntries {
  drafts: LogEntryInput[];
  queuedEntries: QueuedLogEntry[];
}

export function getEntryInput(entry: LogEntryInput): LogEntryInput {
  const {
    id,
    enrolmentId,
    date,
    startTime,
    endTime,
    breakMinutes,
    task,
    workplace,
    moduleId,
    mentorId,
  } = entry;
  return {
    id,
    enrolmentId,
    date,
    startTime,
    endTime,
    breakMinutes,
    task,
    workplace,
    moduleId,
    mentorId,
  };
}

export function createStoredRow(entry: LogEntry): LogbookRow {
  return { ...entry, queuedEntry: null, storedEntry: entry };
}

export function isRowEditable({ status }: LogbookRow): boolean {
  return status === 'draft' || status === 'rejected' || status === 'failed';
}

/** True for hours that are approved or on their way to approval. */
export function isRowCounted(row: LogbookRow): boolean {
  return !isRowEditable(row);
}

/** Returns one row per entry id, newest first. A pending or approved stored copy is final. */
export function mergeLogbookRows(
  storedEntries: LogEntry[],
  { drafts, queuedEntries }: LocalLogEntries,
): LogbookRow[] {
  const rowById = new Map(storedEntries.map((entry) => [entry.id, createStoredRow(entry)]));

  function addLocalRow(input: LogEntryInput, queuedEntry: QueuedLogEntry | null): void {
    const storedEntry = rowById.get(input.id)?.storedEntry ?? null;
    if (!storedEntry || storedEntry.status === 'rejected') {
      const status = queuedEntry?.syncStatus ?? 'draft';
      rowById.set(input.id, {
        ...input,
        minutes: calculateWorkedMinutes(input),
        status,
        queuedEntry,
        storedEntry,
      });
    }
  }

  drafts.forEach((draft) => addLocalRow(draft, null));
  queuedEntries.forEach((queuedEntry) => addLocalRow(queuedEntry.input, queuedEntry));
  return [...rowById.values()].sort((left, right) =>
    left.date + left.startTime < right.date + right.startTime ? 1 : -1,
  );
}

/** The period by which validateLogEntry knows row. Only a stored copy proves a timely submission. */
export function getRowPeriod(row: LogbookRow): LogEntryPeriod {
  return { ...row, status: row.storedEntry?.date === row.date ? row.storedEntry.status : 'draft' };
}

/** Adds the waiting entries that the server has not counted to the summary's pending minutes. */
export function calculatePendingMinutes(
  summary: ProgressSummary,
  queuedEntries: QueuedLogEntry[],
): number {
  const uncountedRows = mergeLogbookRows([], { drafts: [], queuedEntries }).filter(
    ({ id, enrolmentId, status }) =>
      enrolmentId === summary.enrolmentId &&
      status === 'waiting' &&
      !summary.pendingLogEntryIds.includes(id),
  );
  return summary.pendingMinutes + sumMinutes(uncountedRows);
}

/** Returns the counted rows of the latest day before date, earliest first. rows is newest first. */
export function listLastWorkingDayRows(rows: LogbookRow[], date: string): LogbookRow[] {
  const earlierRows = rows.filter((row) => row.date < date && isRowCounted(row));
  return earlierRows.filter((row) => row.date === earlierRows[0]?.date).reverse();
}
