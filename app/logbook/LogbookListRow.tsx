import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/components/useFormatters';
import type { LogbookRow } from '@/domain/logbook/logbookRows';
import { LogEntryStatusChip } from './LogEntryStatusChip';

export function LogbookListRow({ row }: { row: LogbookRow }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDuration, formatTimeRange } = useFormatters();
  const chip = <LogEntryStatusChip status={row.status} />;
  // A sync badge is too wide for the end of the row.
  const isChipBelow = row.queuedEntry !== null;
  return (
    <ListRow
      leading={<DateTile date={row.date} />}
      title={row.task || formatTimeRange(row.startTime, row.endTime)}
      subtitle={`${formatTimeRange(row.startTime, row.endTime)} · ${formatDuration(row.minutes)}`}
      trailing={!isChipBelow && chip}
      onPress={() => navigation.navigate('LogEntryDetail', { entryId: row.id })}
    >
      {isChipBelow && chip}
    </ListRow>
  );
}
