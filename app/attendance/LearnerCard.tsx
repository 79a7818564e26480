import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursBehindChip } from '@/app/insight/HoursBehindChip';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import { useDocument } from '@/contexts/data/useDocument';
import { useToday } from '@/contexts/useNow';
import { calculateMinutesBehind } from '@/domain/insight/calculateMinutesBehind';
import type { ProgressSummary } from '@/domain/progress/types';

/** Tells staff whose attendance they see, and where that learner stands on workplace hours. */
export function LearnerCard({ summary }: { summary: ProgressSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatHours, formatNumber } = useFormatters();
  const today = useToday();
  const requiredHours = useDocument('programmes', summary.programmeId).data?.wilHoursRequired;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={summary.learnerName} />}
        title={summary.learnerName}
        subtitle={summary.cohortName}
      />
      {!!requiredHours && (
        <ListRow
          title={t('insight.hours.title')}
          subtitle={t('insight.hours.approved', {
            approvedHours: formatHours(summary.approvedMinutes),
            requiredHours: formatNumber(requiredHours),
          })}
          trailing={
            <HoursBehindChip minutes={calculateMinutesBehind(summary, requiredHours, today)} />
          }
        />
      )}
    </RowGroup>
  );
}
