import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChoiceCards } from '@/components/ChoiceCards';
import { DateField } from '@/components/form/DateField';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useDiscardConfirmation } from '@/contexts/useDiscardConfirmation';
import { useToday } from '@/contexts/useNow';
import { MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import type { CalendarDate } from '@/domain/common/time';
import { calculateDefaultExpiry } from '@/domain/documents/documentStatus';
import type { LearnerDocument } from '@/domain/documents/types';
import { createReviewFormSchema, type ReviewFormValues } from './reviewFormSchema';
import { ReviewSubject } from './ReviewSubject';
import type { Review } from './useReview';

interface ReviewFormProps {
  document: LearnerDocument;
  validityMonths: number | null;
  review: Review;
}

const DEFAULT_VALUES: ReviewFormValues = { decision: 'verified', expiresOn: null, note: '' };

export function ReviewForm({ document, validityMonths, review }: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const today = useToday();
  const { control, handleSubmit, setValue } = useZodForm(
    createReviewFormSchema(validityMonths, today),
    DEFAULT_VALUES,
  );
  const decision = useWatch({ control, name: 'decision' });
  const { isDirty } = useFormState({ control });
  const [issuedOn, setIssuedOn] = useState<CalendarDate | null>(null);
  useDiscardConfirmation(isDirty && !review.isSaving);

  function changeIssueDate(date: CalendarDate): void {
    setIssuedOn(date);
    setValue('expiresOn', calculateDefaultExpiry(date, validityMonths), { shouldValidate: true });
  }

  /** A date field cannot take the focus, so on a small phone its error may be off screen. */
  function showExpiryError({ expiresOn }: FieldErrors<ReviewFormValues>): void {
    if (expiresOn?.message) {
      showMessage(expiresOn.message);
    }
  }

  const labelGroup = review.hasNextDocument ? 'submitAndContinue' : 'submit';
  return (
    <Screen
      title={t('documents.review.title')}
      footer={
        <Button
          label={t(`documents.review.${labelGroup}.${decision}`)}
          isLoading={review.isSaving}
          onPress={handleSubmit(review.saveDecision, showExpiryError)}
        />
      }
    >
      <ReviewSubject document={document} />
      <ChoiceCards
        options={[
          {
            value: 'verified',
            label: t('documents.review.verify'),
            icon: 'check-circle-outline',
            tone: 'success',
          },
          {
            value: 'rejected',
            label: t('documents.review.reject'),
            icon: 'close-circle-outline',
            tone: 'error',
          },
        ]}
        value={decision}
        onChange={(value) => setValue('decision', value)}
      />
      {decision === 'verified' && validityMonths !== null && (
        <DateTimeInput
          mode="date"
          label={t('documents.review.issueDate')}
          value={issuedOn}
          maximumDate={today}
          onChange={changeIssueDate}
        />
      )}
      {decision === 'verified' ? (
        <DateField
          control={control}
          name="expiresOn"
          label={t('documents.expiryDate')}
          hint={
            validityMonths === null
              ? t('documents.review.noExpiryHint')
              : t('documents.review.expiryHint', { count: validityMonths })
          }
          minimumDate={today}
          isClearable={validityMonths === null}
        />
      ) : (
        <TextField
          control={control}
          name="note"
          label={t('documents.review.note')}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
      )}
    </Screen>
  );
}
