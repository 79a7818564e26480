import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { MINIMUM_ATTENDANCE_PERCENT } from '@/domain/attendance/calculateAttendance';
import { useCountFormatter } from './useCountFormatter';
import type { PendingWork } from './useOverview';

const QUEUES = [
  {
    countName: 'documentCount',
    routeName: 'DocumentQueue',
    icon: 'file-document-outline',
    tone: 'info',
  },
  {
    countName: 'registerCount',
    routeName: 'OverdueRegisters',
    icon: 'clipboard-alert-outline',
    tone: 'warning',
  },
  { countName: 'atRiskCount', routeName: 'LearnersAtRisk', icon: 'alert-outline', tone: 'error' },
  {
    countName: 'incompleteAccountCount',
    routeName: 'IncompleteAccounts',
    icon: 'email-alert-outline',
    tone: 'warning',
  },
] as const;

export function hasPendingWork(work: PendingWork): boolean {
  return work.departedMentors.length > 0 || QUEUES.some(({ countName }) => work[countName] > 0);
}

export function PendingWorkList({ work }: { work: PendingWork }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatCount = useCountFormatter();
  return (
    <>
      <SectionHeader title={t('overview.needsAction')} />
      <RowGroup>
        {QUEUES.filter(({ countName }) => work[countName] > 0).map(
          ({ countName, routeName, icon, tone }) => (
            <ListRow
              key={countName}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`overview.queues.${countName}.title`)}
              subtitle={t(`overview.queues.${countName}.subtitle`, {
                minimum: MINIMUM_ATTENDANCE_PERCENT,
              })}
              trailing={
                <Text variant="header" color="figure">
                  {formatCount(work[countName])}
                </Text>
              }
              hasChevron
              onPress={() => navigation.navigate(routeName)}
            />
          ),
        )}
        {work.departedMentors.map((mentor) => (
          <ListRow
            key={mentor.id}
            leading={<IconTile icon="account-arrow-right-outline" tone="warning" />}
            title={t('overview.reassignTitle')}
            subtitle={t('overview.reassignSubtitle', { name: mentor.fullName })}
            onPress={() => navigation.navigate('ReassignMentor', { mentorId: mentor.id })}
          />
        ))}
        {!hasPendingWork(work) && (
          <ListRow
            leading={<IconTile icon="check" tone="success" />}
            title={t('overview.noWorkTitle')}
            subtitle={t('overview.noWorkMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
