import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { createId } from '@/domain/common/random';
import type { CalendarDate } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { getEntryInput, listLastWorkingDayRows } from '@/domain/logbook/logbookRows';
import { sumMinutes } from '@/domain/logbook/minutes';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import { selectMentorId } from '@/domain/logbook/selectMentorId';
import { createViolationError } from '@/domain/logbook/validateLogEntry';
import { useEntryValidator } from './useEntryValidator';
import { useLogbookRows } from './useLogbookRows';

interface RepeatDayCardProps {
  enrolment: Enrolment;
  /** The date that the copies get. */
  date: CalendarDate;
  /** A day with one entry goes into the form, where the learner can adjust it. */
  onFill: (entry: LogEntryInput) => void;
  /** A day with several entries does not fit the form, and is sent after a confirmation. */
  onSend: (entries: LogEntryInput[]) => void;
}

export function RepeatDayCard({
  enrolment,
  date,
  onFill,
  onSend,
}: RepeatDayCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTimeRange } = useFormatters();
  const { random } = useServices();
  const { confirm } = useDialog();
  const { showError } = useSnackbar();
  const validateEntry = useEntryValidator(enrolment, date);
  const rows = listLastWorkingDayRows(useLogbookRows(enrolment).data ?? [], date);
  const [firstRow] = rows;
  if (!firstRow) {
    return null;
  }

  function copyEntry(entry: LogEntryInput): LogEntryInput {
    const mentorId = selectMentorId(enrolment, entry.mentorId);
    return { ...getEntryInput(entry), id: createId(random), date, mentorId };
  }

  async function sendCopies(): Promise<void> {
    const entries = rows.map(copyEntry);
    for (const entry of entries) {
      const violation = validateEntry(entry);
      if (violation) {
        return showError({
          title: t('logbook.repeatError'),
          error: createViolationError(entry, violation),
        });
      }
    }
    const isConfirmed = await confirm({
      title: t('logbook.repeatConfirmTitle', { day: formatDay(date) }),
      message: entries
        .map((entry) => `${formatTimeRange(entry.startTime, entry.endTime)} · ${entry.task}`)
        .join('\n'),
      confirmLabel: t('logbook.send'),
    });
    if (isConfirmed) {
      onSend(entries);
    }
  }

  const isSingleEntry = rows.length === 1;
  const description = isSingleEntry
    ? formatTimeRange(firstRow.startTime, firstRow.endTime)
    : t('logbook.entryCount', { count: rows.length });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="repeat" size={36} />}
        title={t('logbook.repeatDay', { day: formatDay(firstRow.date) })}
        subtitle={`${description} · ${formatDuration(sumMinutes(rows))}`}
        onPress={isSingleEntry ? () => onFill(copyEntry(firstRow)) : sendCopies}
      />
    </RowGroup>
  );
}
