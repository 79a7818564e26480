import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import { useToday } from '@/contexts/useNow';
import { MINIMUM_ATTENDANCE_PERCENT } from '@/domain/attendance/calculateAttendance';
import type { Provider } from '@/domain/people/types';
import { getChecklist } from '@/domain/results/checklist';
import type { LearnerResults } from './useLearnerResults';

interface ChecklistRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  icon: IconName;
  isMet: boolean;
}

function ChecklistRow({ icon, isMet, ...rowProps }: ChecklistRowProps): ReactElement {
  const tile = isMet ? <IconTile icon="check" tone="success" /> : <IconTile icon={icon} />;
  return <ListRow leading={tile} {...rowProps} />;
}

interface CompletionChecklistProps {
  results: LearnerResults;
  provider: Provider;
}

export function CompletionChecklist({ results, provider }: CompletionChecklistProps): ReactElement {
  const { enrolmentId } = results.summary;
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const { modules, hours, attendance, documents } = getChecklist(results, provider, useToday());

  function describeModules(): string {
    if (modules.remainingCount > 0) {
      return t('results.checklist.modulesLeft', { count: modules.remainingCount });
    }
    return t(modules.isMet ? 'results.checklist.modulesMet' : 'results.noModulesTitle');
  }

  function describeAttendance(): string {
    if (attendance.percent === null) {
      return t('results.checklist.noSessions');
    }
    const values = {
      percent: formatPercent(attendance.percent, 1),
      minimum: MINIMUM_ATTENDANCE_PERCENT,
    };
    return t(
      attendance.isMet ? 'results.checklist.attendanceMet' : 'results.checklist.attendanceAtRisk',
      values,
    );
  }

  return (
    <RowGroup>
      <ChecklistRow
        icon="school-outline"
        isMet={modules.isMet}
        title={t('results.checklist.modules')}
        subtitle={describeModules()}
        onPress={() => navigation.navigate('LearnerResults', { enrolmentId })}
      />
      <ChecklistRow
        icon="clock-outline"
        isMet={hours.isMet}
        title={t('results.checklist.hours')}
        subtitle={
          hours.isMet
            ? t('results.checklist.hoursMet')
            : t('results.checklist.hoursLeft', { duration: formatDuration(hours.remainingMinutes) })
        }
        onPress={() => navigation.popTo('Tabs', { screen: 'Logbook' })}
      />
      <ChecklistRow
        icon="calendar-check-outline"
        isMet={attendance.isMet}
        title={t('attendance.title')}
        subtitle={describeAttendance()}
        onPress={() => navigation.navigate('Attendance', { enrolmentId })}
      />
      <ChecklistRow
        icon="file-document-outline"
        isMet={documents.isMet}
        title={t('results.checklist.documents')}
        subtitle={
          documents.isMet
            ? t('results.checklist.documentsMet')
            : t('results.checklist.documentsLeft', { names: documents.unverifiedNames.join(', ') })
        }
        onPress={() => navigation.navigate('Documents')}
      />
    </RowGroup>
  );
}
