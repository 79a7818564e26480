import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceCards } from '@/components/ChoiceCards';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldMessage } from '@/components/form/FieldMessage';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { spacing } from '@/config/theme';
import { getModuleLabel } from '@/domain/logbook/getModuleLabel';
import { moduleResultSchema } from '@/domain/results/schemas';
import { OUTCOMES } from '@/domain/results/types';
import { OUTCOME_APPEARANCES } from './OutcomeChip';
import { useModuleStanding } from './useLearnerResults';

export function ResultFormScreen({ route }: RouteProps<'ResultForm'>): ReactElement {
  const { t } = useTranslation();
  const standingQuery = useModuleStanding(route.params.enrolmentId, route.params.moduleId);
  const { control, handleSubmit } = useZodForm(moduleResultSchema, {
    ...route.params,
    outcome: undefined,
    comment: '',
  });
  const outcome = useController({ control, name: 'outcome', rules: { deps: 'comment' } });
  const { ref: outcomeRef } = outcome.field;
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('recordModuleResult', {
    isDirty,
    errorTitle: t('results.form.saveError'),
  });
  const isNotYetCompetent = outcome.field.value === 'not_yet_competent';
  const latestResult = standingQuery.data?.standing.result;

  return (
    <Screen
      title={t('results.record')}
      footer={
        <Button
          label={t('results.form.save')}
          isLoading={isPending}
          onPress={handleSubmit((input) => execute(input))}
        />
      }
    >
      <QueryState query={standingQuery} errorTitle={t('results.loadError')} skeletonRowCount={1}>
        {({ summary, standing }) => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={summary.learnerName} />}
              title={summary.learnerName}
              subtitle={getModuleLabel(standing.module)}
            />
          </RowGroup>
        )}
      </QueryState>
      <FieldFrame ref={outcomeRef} gap={spacing.gap}>
        <ChoiceCards
          options={OUTCOMES.map((value) => ({
            ...OUTCOME_APPEARANCES[value],
            value,
            label: t(`results.outcomes.${value}`),
          }))}
          value={outcome.field.value}
          onChange={outcome.field.onChange}
        />
        <FieldMessage errorMessage={outcome.fieldState.error?.message} />
      </FieldFrame>
      {isNotYetCompetent && latestResult?.outcome === 'competent' && (
        <Banner
          tone="warning"
          message={t('results.form.creditsRemoved', { count: latestResult.credits })}
        />
      )}
      <TextField
        control={control}
        name="comment"
        label={t(isNotYetCompetent ? 'results.form.requiredComment' : 'results.form.comment')}
        multiline
      />
    </Screen>
  );
}
