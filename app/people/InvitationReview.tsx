import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MentorRow } from '@/app/enrolments/MentorRow';
import { Banner } from '@/components/Banner';
import { DetailRow } from '@/components/DetailRow';
import { HeroCard } from '@/components/HeroCard';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import { useDocument } from '@/contexts/data/useDocument';
import type { NewEnrolmentInput } from '@/domain/enrolments/schemas';
import type { InvitationInput } from '@/domain/people/schemas';

function EnrolmentReview({ enrolment }: { enrolment: NewEnrolmentInput }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const cohort = useDocument('cohorts', enrolment.cohortId).data;
  return (
    <RowGroup>
      {cohort && <DetailRow label={t('programmes.programme')} value={cohort.programmeTitle} />}
      {cohort && <DetailRow label={t('programmes.cohort')} value={cohort.name} />}
      <DetailRow label={t('enrolments.startDate')} value={formatDate(enrolment.startDate)} />
      <DetailRow label={t('enrolments.endDate')} value={formatDate(enrolment.endDate)} />
      {!!enrolment.workplace && (
        <DetailRow label={t('enrolments.workplace')} value={enrolment.workplace} />
      )}
      {enrolment.mentorIds.map((mentorId) => (
        <MentorRow key={mentorId} mentorId={mentorId} />
      ))}
    </RowGroup>
  );
}

export function InvitationReview({ invitation }: { invitation: InvitationInput }): ReactElement {
  const { t } = useTranslation();
  const { role, fullName, email, identityNumber, registrationNumber, enrolment } = invitation;
  return (
    <>
      <HeroCard overline={t(`common.roles.${role}`)} title={fullName} subtitle={email} />
      <Banner tone="info" icon="email-outline" message={t('people.invitationNotice')} />
      <RowGroup>
        {!!identityNumber && (
          <DetailRow label={t('people.identityNumber')} value={identityNumber} />
        )}
        {!!registrationNumber && (
          <DetailRow label={t('people.registrationNumber')} value={registrationNumber} />
        )}
      </RowGroup>
      {enrolment && <EnrolmentReview enrolment={enrolment} />}
    </>
  );
}
