import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useToday } from '@/contexts/useNow';
import { cohortChangeSchema } from '@/domain/enrolments/schemas';
import { getChangeDateRange } from '@/domain/enrolments/statusRules';
import type { Enrolment } from '@/domain/enrolments/types';
import { buildProgrammeCohortsQuery } from '@/domain/programmes/queries';
import { EnrolmentQueryScreen } from './EnrolmentQueryScreen';
import { LearnerCard } from './LearnerCard';

function CohortChangeForm({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { programmeId } = enrolment;
  const optionsQuery = mapLoadable(
    usePagedDocuments(buildProgrammeCohortsQuery(programmeId)),
    (cohorts) =>
      cohorts
        .filter(({ id }) => id !== enrolment.cohortId)
        .map(({ id, name }) => ({ value: id, label: name })),
  );
  const dateRange = getChangeDateRange(enrolment, useToday());
  const { control, handleSubmit } = useZodForm(cohortChangeSchema, {
    enrolmentId: enrolment.id,
    cohortId: '',
    date: dateRange.maximumDate,
    reason: '',
  });
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('changeEnrolmentCohort', {
    isDirty,
    errorTitle: t('enrolments.saveError'),
  });
  const title = t('enrolments.changeCohort');
  const emptyState = (
    <EmptyState
      icon="account-group-outline"
      title={t('enrolments.noOtherCohortTitle')}
      message={t('enrolments.noOtherCohortMessage')}
      action={{
        label: t('enrolments.openProgramme'),
        onPress: () => navigation.navigate('ProgrammeDetail', { programmeId }),
      }}
    />
  );
  return (
    <Screen
      title={title}
      footer={
        !!optionsQuery.data?.length && (
          <Button label={title} isLoading={isPending} onPress={handleSubmit(execute)} />
        )
      }
    >
      <LearnerCard name={enrolment.learnerName} subtitle={enrolment.cohortName} />
      <QueryState query={optionsQuery} errorTitle={t('programmes.cohortsLoadError')}>
        {(options) =>
          options.length === 0 ? (
            emptyState
          ) : (
            <>
              <Banner tone="info" message={t('enrolments.cohortChangeNotice')} />
              <SelectField
                control={control}
                name="cohortId"
                label={t('enrolments.newCohort')}
                options={options}
                paging={optionsQuery}
              />
              <DateField
                control={control}
                name="date"
                label={t('enrolments.changeDate')}
                {...dateRange}
              />
              <TextField
                control={control}
                name="reason"
                label={t('enrolments.optionalReason')}
                multiline
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

export function ChangeCohortScreen({ route }: RouteProps<'ChangeEnrolmentCohort'>): ReactElement {
  return (
    <EnrolmentQueryScreen enrolmentId={route.params.enrolmentId}>
      {(enrolment) => <CohortChangeForm enrolment={enrolment} />}
    </EnrolmentQueryScreen>
  );
}
