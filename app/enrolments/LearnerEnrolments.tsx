import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { Enrolment } from '@/domain/enrolments/types';
import type { User } from '@/domain/people/types';
import { EnrolmentStatusChip } from './EnrolmentStatusChip';

interface LearnerEnrolmentsProps {
  user: User;
  enrolments: Enrolment[];
}

/** Also shown for a staff member who was once a learner. */
export function LearnerEnrolments({
  user,
  enrolments,
}: LearnerEnrolmentsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEnrol = user.role === 'learner' && user.active;
  if (!canEnrol && enrolments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('enrolments.listTitle')} />
      <RowGroup>
        {enrolments.map((enrolment) => (
          <ListRow
            key={enrolment.id}
            leading={<IconTile icon="school-outline" />}
            title={enrolment.programmeTitle}
            subtitle={enrolment.cohortName}
            onPress={() => navigation.navigate('EnrolmentDetail', { enrolmentId: enrolment.id })}
          >
            <EnrolmentStatusChip status={enrolment.status} />
          </ListRow>
        ))}
        {canEnrol && (
          <ListRow
            leading={<IconTile icon="plus" />}
            title={t('enrolments.enrolTitle')}
            titleColor="primary"
            subtitle={enrolments.length === 0 ? t('enrolments.notEnrolled') : undefined}
            onPress={() => navigation.navigate('EnrolLearner', { learnerId: user.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
