import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionListScreen } from '@/app/schedule/SessionListScreen';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useToday } from '@/contexts/useNow';
import { buildOverdueRegistersQuery } from '@/domain/attendance/queries';

export function OverdueRegistersScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionsQuery = usePagedDocuments(buildOverdueRegistersQuery(useToday()), {
    isLive: true,
    cacheKey: 'providerOverdue',
  });
  return (
    <SessionListScreen
      title={t('attendance.overdueRegisters.title')}
      query={sessionsQuery}
      errorTitle={t('attendance.overdueRegisters.loadError')}
      empty={{
        icon: 'clipboard-check-outline',
        tone: 'success',
        title: t('attendance.overdueRegisters.emptyTitle'),
        message: t('attendance.overdueRegisters.emptyMessage'),
      }}
      getDetail={(session) => `${session.cohortName}\n${session.facilitatorName}`}
    />
  );
}
