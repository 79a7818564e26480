import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogEntryStatusChip } from '@/app/logbook/LogEntryStatusChip';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { DateTile } from '@/components/DateTile';
import { FilterChips } from '@/components/FilterChips';
import { ListRow } from '@/components/ListRow';
import { QueryList } from '@/components/QueryList';
import { useFormatters } from '@/components/useFormatters';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useSession } from '@/contexts/SessionContext';
import { buildSignedEntriesQuery } from '@/domain/signOff/queries';

const SIGNED_STATUSES = ['approved', 'rejected'] as const;
type SignedStatus = (typeof SIGNED_STATUSES)[number];

/** Lists the mentor's decisions on one enrolment, or on all of them without enrolmentId. */
export function SignedEntryList({ enrolmentId }: { enrolmentId?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange, formatTimestampDate } = useFormatters();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const [status, setStatus] = useState<SignedStatus | null>(null);
  const statuses = status ? [status] : [...SIGNED_STATUSES];
  const entriesQuery = usePagedDocuments(
    buildSignedEntriesQuery({ mentorId: user.id, statuses, enrolmentId }),
  );
  const statusOptions = SIGNED_STATUSES.map((value) => ({
    value,
    label: t(`logbook.statuses.${value}`),
  }));
  return (
    <QueryList
      header={
        <FilterChips
          options={[{ value: null, label: t('common.all') }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      }
      query={entriesQuery}
      errorTitle={t('signOff.historyLoadError')}
      empty={{
        icon: 'history',
        title: t('signOff.historyEmptyTitle'),
        message: t('signOff.historyEmptyMessage'),
      }}
      getKey={(entry) => entry.id}
      getSectionTitle={({ signedAt, submittedAt }) =>
        t('signOff.signedOn', { date: formatTimestampDate(signedAt ?? submittedAt) })
      }
      renderRow={(entry) => (
        <ListRow
          leading={<DateTile date={entry.date} />}
          title={entry.task}
          subtitle={`${enrolmentId ? formatTimeRange(entry.startTime, entry.endTime) : entry.learnerName} · ${formatDuration(entry.minutes)}`}
          trailing={<LogEntryStatusChip status={entry.status} />}
          onPress={() => navigation.navigate('SignOffEntry', { entryId: entry.id })}
        />
      )}
    />
  );
}
