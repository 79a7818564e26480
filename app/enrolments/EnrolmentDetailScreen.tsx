import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogbookExportButton } from '@/app/exports/LogbookExportButton';
import { PortfolioExportButton } from '@/app/exports/PortfolioExportButton';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { isEnrolmentOpen, NEXT_STATUSES } from '@/domain/enrolments/statusRules';
import type { Enrolment } from '@/domain/enrolments/types';
import { EnrolmentHistory } from './EnrolmentHistory';
import { EnrolmentProgress } from './EnrolmentProgress';
import { ENROLMENT_STATUS_STYLES, EnrolmentStatusChip } from './EnrolmentStatusChip';
import { MentorRow } from './MentorRow';

interface EnrolmentProps {
  enrolment: Enrolment;
}

function EnrolmentMenu({ enrolment }: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: enrolmentId, learnerId } = enrolment;
  const cohortAction: MenuAction = {
    label: t('enrolments.changeCohort'),
    icon: 'swap-horizontal',
    onPress: () => navigation.navigate('ChangeEnrolmentCohort', { enrolmentId }),
  };
  const actions: MenuAction[] = [
    {
      label: t('enrolments.editTitle'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditEnrolment', { enrolmentId }),
    },
    {
      label: t('enrolments.openAccount'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('PersonDetail', { userId: learnerId }),
    },
    ...(isEnrolmentOpen(enrolment) ? [cohortAction] : []),
    ...NEXT_STATUSES[enrolment.status].map((status) => ({
      label: t(`enrolments.statusActions.${status}`),
      icon: ENROLMENT_STATUS_STYLES[status].icon,
      isDestructive: status === 'withdrawn',
      onPress: () => navigation.navigate('ChangeEnrolmentStatus', { enrolmentId, status }),
    })),
  ];
  return <ActionMenu actions={actions} />;
}

function WorkplaceSection({ enrolment }: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: enrolmentId, workplace, mentorIds } = enrolment;
  return (
    <>
      <SectionHeader
        title={t('enrolments.workplace')}
        action={{
          label: t('common.edit'),
          onPress: () => navigation.navigate('EditEnrolment', { enrolmentId }),
        }}
      />
      {mentorIds.length === 0 && isEnrolmentOpen(enrolment) && (
        <Banner tone="warning" message={t('enrolments.noMentor')} />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={workplace || t('enrolments.noWorkplace')}
          titleColor={workplace ? 'text' : 'textSecondary'}
        />
        {mentorIds.map((userId) => (
          <MentorRow
            key={userId}
            mentorId={userId}
            onPress={() => navigation.navigate('PersonDetail', { userId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function EnrolmentDetailScreen({ route }: RouteProps<'EnrolmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const enrolmentQuery = useRequiredDocument('enrolments', route.params.enrolmentId);
  return (
    <Screen
      title={t('enrolments.title')}
      actions={enrolmentQuery.data && <EnrolmentMenu enrolment={enrolmentQuery.data} />}
      onRefresh={enrolmentQuery.refetch}
    >
      <QueryState query={enrolmentQuery} errorTitle={t('enrolments.loadError')}>
        {(enrolment) => (
          <>
            <HeroCard
              overline={enrolment.programmeTitle}
              title={enrolment.learnerName}
              subtitle={enrolment.cohortName}
            >
              <Row wrap justify="space-between" gap={spacing.small}>
                <Text variant="secondary" color="onHero">
                  {formatDate(enrolment.startDate)} – {formatDate(enrolment.endDate)}
                </Text>
                <EnrolmentStatusChip status={enrolment.status} />
              </Row>
            </HeroCard>
            <SectionHeader title={t('enrolments.progress')} />
            <EnrolmentProgress enrolment={enrolment} />
            <WorkplaceSection enrolment={enrolment} />
            <SectionHeader title={t('overview.links.exports.title')} />
            <RowGroup>
              <LogbookExportButton variant="row" enrolment={enrolment} />
              <PortfolioExportButton variant="row" enrolment={enrolment} />
            </RowGroup>
            <SectionHeader title={t('common.tabs.history')} />
            <EnrolmentHistory changes={enrolment.changes} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
