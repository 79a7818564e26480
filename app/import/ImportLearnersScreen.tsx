import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { DateField } from '@/components/form/DateField';
import { useZodForm } from '@/components/form/useZodForm';
import { HeroCard } from '@/components/HeroCard';
import { QueryState } from '@/components/QueryState';
import { useFormatters } from '@/components/useFormatters';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/contexts/useNow';
import { addCalendarMonths } from '@/domain/common/time';
import { intakeSchema, LEARNER_BATCH_SIZE, type ImportedLearner } from '@/domain/import/schemas';
import { buildIncompleteAccountsQuery } from '@/domain/people/queries';
import { ImportFlow } from './ImportFlow';
import type { ImportDefinition } from './types';

const APPRENTICESHIP_MONTH_COUNT = 36;

function UnsentInvitationsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: count } = useDocumentCount(buildIncompleteAccountsQuery());
  if (!count) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('import.learners.incomplete', { count })}
      action={{ label: t('common.open'), onPress: () => navigation.navigate('IncompleteAccounts') }}
    />
  );
}

export function ImportLearnersScreen({ route }: RouteProps<'ImportLearners'>): ReactElement {
  const { cohortId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { imports } = useServices();
  const today = useToday();
  const cohortQuery = useRequiredDocument('cohorts', cohortId);
  const form = useZodForm(intakeSchema, {
    cohortId,
    startDate: today,
    endDate: addCalendarMonths(today, APPRENTICESHIP_MONTH_COUNT),
  });
  // The form stays editable while a preview loads, and the import must match its preview.
  const [previewedIntake, setPreviewedIntake] = useState(() => form.getValues());

  const definition: ImportDefinition<ImportedLearner> = {
    listKind: 'learners',
    batchSize: LEARNER_BATCH_SIZE,
    loadPreview(file) {
      const intake = form.getValues();
      setPreviewedIntake(intake);
      return imports.previewLearners(file, intake);
    },
    createRequest: (rows) => ({
      name: 'importLearners',
      input: { intake: previewedIntake, rows },
    }),
    describeRecord: ({ fullName, email, identityNumber, startDate }) => ({
      title: fullName,
      subtitle: [
        email,
        identityNumber && t('import.learners.identity', { identityNumber }),
        startDate && t('import.learners.starts', { date: formatDate(startDate) }),
      ]
        .filter(Boolean)
        .join('\n'),
    }),
  };

  return (
    <ImportFlow
      definition={definition}
      submitSettings={(chooseFile) => void form.handleSubmit(chooseFile)()}
      followUp={<UnsentInvitationsBanner />}
    >
      <QueryState
        query={cohortQuery}
        errorTitle={t('import.learners.loadError')}
        skeletonRowCount={1}
      >
        {(cohort) => (
          <HeroCard
            overline={t('import.destination')}
            title={cohort.name}
            subtitle={cohort.programmeTitle}
          />
        )}
      </QueryState>
      <DateField
        control={form.control}
        name="startDate"
        label={t('enrolments.startDate')}
        hint={t('import.learners.startDateHint')}
      />
      <DateField control={form.control} name="endDate" label={t('enrolments.endDate')} />
    </ImportFlow>
  );
}
