import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ListScreen';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { MINIMUM_ATTENDANCE_PERCENT } from '@/domain/attendance/calculateAttendance';
import { buildLearnersAtRiskQuery } from '@/domain/attendance/queries';
import { LearnerAttendanceRow } from './LearnerAttendanceRow';

export function LearnersAtRiskScreen(): ReactElement {
  const { t } = useTranslation();
  const summariesQuery = usePagedDocuments(buildLearnersAtRiskQuery());
  return (
    <ListScreen
      title={t('attendance.learnersAtRisk.title')}
      query={summariesQuery}
      errorTitle={t('attendance.learnersAtRisk.loadError')}
      empty={{
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('attendance.learnersAtRisk.emptyTitle'),
        message: t('attendance.learnersAtRisk.emptyMessage', {
          minimum: MINIMUM_ATTENDANCE_PERCENT,
        }),
      }}
      getKey={(summary) => summary.id}
      renderRow={(summary) => <LearnerAttendanceRow summary={summary} hasCohortName />}
    />
  );
}
