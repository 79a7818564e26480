import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useFormatters } from '@/components/useFormatters';
import type { LogbookRow } from '@/domain/logbook/logbookRows';
import type { LogEntry } from '@/domain/logbook/types';
import { LogEntryStatusChip } from './LogEntryStatusChip';

/** Says why an entry needs correcting: the server refused it, or the mentor rejected it. */
export function CorrectionBanner({ row }: { row: LogbookRow }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { queuedEntry, storedEntry } = row;
  if (queuedEntry?.error) {
    return (
      <Banner
        tone="error"
        title={t('logbook.notAccepted')}
        message={getErrorMessage(queuedEntry.error)}
      />
    );
  }
  if (storedEntry?.reason && !queuedEntry) {
    return (
      <Banner
        tone="error"
        title={t('logbook.rejectedBy', { name: storedEntry.mentorName })}
        message={storedEntry.reason}
      />
    );
  }
  return null;
}

interface LogEntryDetailsProps extends Partial<
  Pick<LogEntry, 'mentorName' | 'moduleTitle' | 'learnerName'>
> {
  row: LogbookRow;
}

export function LogEntryDetails({
  row,
  learnerName,
  mentorName,
  moduleTitle,
}: LogEntryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTimeRange, formatTimestamp, formatWeekday } =
    useFormatters();
  const signedAt = row.status === 'approved' && row.storedEntry?.signedAt;
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="figure" color="figure">
            {formatDuration(row.minutes)}
          </Text>
          <LogEntryStatusChip status={row.status} />
        </Row>
        {!!row.task && <Text>{row.task}</Text>}
      </Card>
      <CorrectionBanner row={row} />
      {row.status === 'waiting' && <Banner tone="offline" message={t('logbook.waitingMessage')} />}
      {!!signedAt && (
        <Banner
          tone="success"
          icon="lock-outline"
          title={t('logbook.signedBy', { name: mentorName })}
          message={t('logbook.signedMessage', { signedAt: formatTimestamp(signedAt) })}
        />
      )}
      <RowGroup>
        {!!learnerName && <DetailRow label={t('common.roles.learner')} value={learnerName} />}
        <DetailRow
          label={t('logbook.fields.date')}
          value={`${formatWeekday(row.date)} ${formatDate(row.date)}`}
        />
        <DetailRow
          label={t('logbook.fields.time')}
          value={formatTimeRange(row.startTime, row.endTime)}
        />
        <DetailRow
          label={t('logbook.fields.break')}
          value={row.breakMinutes > 0 ? formatDuration(row.breakMinutes) : t('common.none')}
        />
        {!!moduleTitle && <DetailRow label={t('logbook.fields.module')} value={moduleTitle} />}
        {!!row.workplace && (
          <DetailRow label={t('logbook.fields.workplace')} value={row.workplace} />
        )}
        {!!mentorName && <DetailRow label={t('logbook.fields.mentor')} value={mentorName} />}
      </RowGroup>
    </>
  );
}
