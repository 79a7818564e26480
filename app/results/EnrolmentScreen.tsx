import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { DetailRow } from '@/components/DetailRow';
import { HeroCard } from '@/components/HeroCard';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/components/useFormatters';
import { combineLoadables } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Enrolment } from '@/domain/enrolments/types';
import { CompletionChecklist } from './CompletionChecklist';
import { CreditsCard } from './CreditsCard';
import { PhaseTimeline } from './PhaseTimeline';
import { useLearnerResults } from './useLearnerResults';

function EnrolmentProgress({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const resultsQuery = useLearnerResults(enrolment.id);
  const providerQuery = useRequiredDocument('providers', enrolment.providerId);
  const query = combineLoadables({ results: resultsQuery, provider: providerQuery });
  const mentorNames = enrolment.mentors.map((mentor) => mentor.fullName).join(', ');
  return (
    <Screen title={t('results.enrolment.title')} onRefresh={query.refetch}>
      <QueryState query={query} errorTitle={t('results.enrolment.loadError')}>
        {({ results, provider }) => (
          <>
            <HeroCard
              overline={provider.name}
              title={results.programme.title}
              subtitle={`${t('results.nqfLevel', { level: results.programme.nqfLevel })} · ${enrolment.cohortName}`}
            />
            <CreditsCard results={results} />
            <SectionHeader title={t('results.journey.title')} />
            <PhaseTimeline results={results} />
            <SectionHeader title={t('results.checklist.title')} />
            <CompletionChecklist results={results} provider={provider} />
            <SectionHeader title={t('results.details')} />
            <RowGroup>
              <DetailRow
                label={t('results.qualificationCode')}
                value={results.programme.qualificationCode}
              />
              <DetailRow
                label={t('results.enrolment.startDate')}
                value={formatDate(enrolment.startDate)}
              />
              <DetailRow
                label={t('results.enrolment.endDate')}
                value={formatDate(enrolment.endDate)}
              />
              <DetailRow
                label={t('results.enrolment.workplace')}
                value={enrolment.workplace || t('results.enrolment.notAssigned')}
              />
              <DetailRow
                label={t('common.roles.mentor')}
                value={mentorNames || t('results.enrolment.notAssigned')}
              />
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function EnrolmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate
      title={t('results.enrolment.title')}
      errorTitle={t('results.enrolment.loadError')}
    >
      {(enrolment) => <EnrolmentProgress enrolment={enrolment} />}
    </EnrolmentGate>
  );
}
