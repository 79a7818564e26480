import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DateField } from '@/components/form/DateField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { combineLoadables } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useNewId } from '@/contexts/useNewId';
import { useToday } from '@/contexts/useNow';
import { sessionPlanSchema } from '@/domain/schedule/schemas';
import { countWeeklySessions } from '@/domain/schedule/series';
import { SessionFields } from './SessionFields';
import { useSessionFormOptions, type SessionFormOptions } from './useSessionFormOptions';

function NewSessionForm({
  cohortId,
  options,
}: {
  cohortId: string;
  options: SessionFormOptions;
}): ReactElement {
  const { t } = useTranslation();
  const sessionId = useNewId();
  const today = useToday();
  const { facilitatorOptions } = options;
  const { control, handleSubmit } = useZodForm(sessionPlanSchema, {
    details: {
      type: 'class',
      title: '',
      moduleId: null,
      facilitatorId: facilitatorOptions.length === 1 ? facilitatorOptions[0]?.value : '',
      venue: '',
      date: today,
      startTime: '08:00',
      endTime: '10:00',
    },
    repeatUntil: null,
  });
  const [date, repeatUntil] = useWatch({ control, name: ['details.date', 'repeatUntil'] });
  const { isDirty } = useFormState({ control });
  const createCommand = useFormCommand('createSessions', {
    isDirty,
    errorTitle: t('schedule.form.saveError'),
  });
  return (
    <Screen
      title={t('schedule.form.createTitle')}
      footer={
        <Button
          label={t('schedule.form.create', {
            count: Math.max(countWeeklySessions(date, repeatUntil), 1),
          })}
          isLoading={createCommand.isPending}
          onPress={handleSubmit((plan) => createCommand.execute({ sessionId, cohortId, plan }))}
        />
      }
    >
      <SessionFields control={control} options={options} />
      <DateField
        control={control}
        name="repeatUntil"
        label={t('schedule.fields.repeatUntil')}
        minimumDate={date}
        isClearable
      />
    </Screen>
  );
}

export function NewSessionScreen({ route }: RouteProps<'NewSession'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cohort = useRequiredDocument('cohorts', route.params.cohortId);
  const options = useSessionFormOptions(cohort.data?.programmeId);
  if (options.data?.facilitatorOptions.length) {
    return <NewSessionForm cohortId={route.params.cohortId} options={options.data} />;
  }
  return (
    <Screen title={t('schedule.form.createTitle')}>
      <QueryState
        query={combineLoadables({ cohort, options })}
        errorTitle={t('schedule.form.loadError')}
      >
        {() => (
          <EmptyState
            icon="account-plus-outline"
            title={t('schedule.form.noFacilitatorsTitle')}
            message={t('schedule.form.noFacilitatorsMessage')}
            action={{
              label: t('schedule.form.openPeople'),
              onPress: () => navigation.popTo('Tabs', { screen: 'People' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
