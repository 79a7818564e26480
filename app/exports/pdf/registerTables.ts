import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import { countStatuses } from '@/domain/attendance/counts';
import {
  ATTENDANCE_STATUSES,
  type AttendanceRecord,
  type AttendanceStatus,
} from '@/domain/attendance/types';
import { groupBy, splitIntoBatches, type NonEmptyArray } from '@/domain/common/arrays';
import { getCalendarDate, getClockTime } from '@/domain/common/time';
import { html, type Html } from '@/domain/exports/html';
import type { Session } from '@/domain/schedule/types';
import { describeStatusChange, englishFormatters, translateToEnglish } from '../exportText';
import { renderLines, renderTable, type PdfColumn } from './renderTable';

type LearnerMarks = NonEmptyArray<AttendanceRecord>;
type EditRow = AttendanceRecord['edits'][number] & { record: AttendanceRecord };

const { formatPercent, formatShortDate, formatTimestamp, formatTimestampDate } = englishFormatters;

/** The number of session columns that fit beside the names on an A4 page. */
const SESSIONS_PER_TABLE = 11;

const MARK_CHIPS: Record<AttendanceStatus, Html> = {
  present: html`<span class="chip success">P</span>`,
  late: html`<span class="chip warning">L</span>`,
  absent: html`<span class="chip error">A</span>`,
  excused: html`<span class="chip info">E</span>`,
};

const REGISTER_STATUS_LABELS = {
  submitted: 'Submitted',
  incomplete: 'Incomplete',
  not_taken: 'Not taken',
};

const LEARNER_COLUMN: PdfColumn<LearnerMarks> = {
  heading: 'Learner',
  renderCell: ([firstMark]) => firstMark.learnerName,
};

function renderAttendancePercent(marks: LearnerMarks): Html {
  const { percent, isAtRisk } = calculateAttendance(countStatuses(marks));
  return html`${isAtRisk && html`<span class="chip error">At risk</span>`}
  ${formatPercent(percent, 1)}`;
}

function createCountColumn(status: AttendanceStatus): PdfColumn<LearnerMarks> {
  return {
    heading: translateToEnglish(`attendance.statuses.${status}`),
    width: 50,
    align: 'center',
    renderCell: (marks) => countStatuses(marks)[`${status}Count`],
  };
}

function createSessionColumn({ id, start }: Session): PdfColumn<LearnerMarks> {
  return {
    heading: renderLines(formatShortDate(getCalendarDate(start)), getClockTime(start)),
    width: 35,
    align: 'center',
    renderCell(marks) {
      const mark = marks.find(({ sessionId }) => sessionId === id);
      return mark ? MARK_CHIPS[mark.status] : '–';
    },
  };
}

const TOTAL_COLUMNS: PdfColumn<LearnerMarks>[] = [
  LEARNER_COLUMN,
  ...ATTENDANCE_STATUSES.map(createCountColumn),
  { heading: 'Attendance', width: 90, align: 'right', renderCell: renderAttendancePercent },
];

const SESSION_COLUMNS: PdfColumn<Session>[] = [
  { heading: 'Start', width: 94, renderCell: ({ start }) => formatTimestamp(start) },
  {
    heading: 'Session',
    renderCell: ({ type, title }) => `${translateToEnglish(`schedule.types.${type}`)}: ${title}`,
  },
  { heading: 'Venue', width: 80, renderCell: ({ venue }) => venue },
  { heading: 'Facilitator', width: 90, renderCell: ({ facilitatorName }) => facilitatorName },
  {
    heading: 'Register',
    width: 80,
    renderCell: ({ cancelled, cancellationReason, registerStatus }) =>
      cancelled
        ? renderLines('Cancelled', cancellationReason)
        : REGISTER_STATUS_LABELS[registerStatus],
  },
];

const EDIT_COLUMNS: PdfColumn<EditRow>[] = [
  {
    heading: 'Session',
    width: 120,
    renderCell: ({ record }) =>
      renderLines(record.sessionTitle, formatTimestamp(record.sessionStart)),
  },
  {
    heading: 'Learner and change',
    width: 120,
    renderCell: (edit) => renderLines(edit.record.learnerName, describeStatusChange(edit)),
  },
  { heading: 'Reason', renderCell: ({ reason }) => renderLines(reason) },
  {
    heading: 'Edited by',
    width: 100,
    renderCell: ({ editedByName, editedAt }) =>
      renderLines(editedByName, formatTimestamp(editedAt)),
  },
];

export function renderRegisterTables(
  sessions: Session[],
  records: AttendanceRecord[],
  subject: string,
): Html[] {
  const learners = [...groupBy(records, (record) => record.enrolmentId).values()].sort(
    ([left], [right]) => left.learnerName.localeCompare(right.learnerName),
  );
  const markedSessionIds = new Set(records.map((record) => record.sessionId));
  const markedSessions = sessions.filter((session) => markedSessionIds.has(session.id));
  const edits = records.flatMap((record) => record.edits.map((edit) => ({ ...edit, record })));
  return [
    renderTable({
      title: 'Totals for these dates',
      subject,
      columns: TOTAL_COLUMNS,
      rows: learners,
    }),
    ...splitIntoBatches(markedSessions, SESSIONS_PER_TABLE).map((batch) =>
      renderTable({
        title: `Marks from ${formatTimestampDate(batch[0].start)}`,
        subject,
        columns: [LEARNER_COLUMN, ...batch.map(createSessionColumn)],
        rows: learners,
      }),
    ),
    renderTable({ title: 'Edits after submission', subject, columns: EDIT_COLUMNS, rows: edits }),
    renderTable({ title: 'Sessions', subject, columns: SESSION_COLUMNS, rows: sessions }),
  ];
}
