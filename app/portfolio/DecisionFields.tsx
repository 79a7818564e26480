import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceCards } from '@/components/ChoiceCards';
import { TextField } from '@/components/form/TextField';
import type { AssessmentInput } from '@/domain/portfolio/schemas';

/** These fields end the screen, where a message would be out of view, so the footer shows their errors. */
export function DecisionFields({ control }: { control: Control<AssessmentInput> }): ReactElement {
  const { t } = useTranslation();
  const { field, formState } = useController({
    control,
    name: 'outcome',
    rules: { deps: 'comment' },
  });
  const isReturning = field.value === 'not_yet_competent';
  return (
    <>
      <ChoiceCards
        options={[
          {
            value: 'competent',
            label: t('portfolio.status.competent'),
            icon: 'check-circle-outline',
            tone: 'success',
          },
          {
            value: 'not_yet_competent',
            label: t('portfolio.status.not_yet_competent'),
            icon: 'refresh-circle',
            tone: 'error',
          },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        control={control}
        name="comment"
        label={t(
          isReturning ? 'portfolio.review.requiredComment' : 'portfolio.review.optionalComment',
        )}
        multiline
        error={!!formState.errors.comment}
        errorMessage={undefined}
      />
    </>
  );
}
