import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useCommand } from '@/contexts/data/useCommand';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useDiscardConfirmation } from '@/contexts/useDiscardConfirmation';
import { findNextInQueue } from '@/domain/portfolio/findNextInQueue';
import { assessmentInputSchema } from '@/domain/portfolio/schemas';
import { DecisionCard } from './DecisionCard';
import { DecisionFields } from './DecisionFields';
import { SubmittedEvidence } from './SubmittedEvidence';
import { useEvidenceQueue } from './useEvidenceQueue';
import { useOpenEvidence } from './useOpenEvidence';

export interface EvidenceReviewParams {
  evidenceId: string;
  /** Returns to the previous screen after the decision, and does not open the queue's next item. */
  isSingleItem?: boolean;
}

export function EvidenceReviewScreen({ route }: RouteProps<'EvidenceReview'>): ReactElement {
  return <EvidenceReview key={route.params.evidenceId} {...route.params} />;
}

function EvidenceReview({ evidenceId, isSingleItem }: EvidenceReviewParams): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { showMessage } = useSnackbar();
  const openReview = useOpenEvidence('EvidenceReview');
  const evidenceQuery = useRequiredDocument('evidence', evidenceId, { isLive: true });
  const { queueQuery, totalCount } = useEvidenceQueue();
  const queue = isSingleItem ? [] : (queueQuery.data ?? []);
  const position = queue.findIndex(({ id }) => id === evidenceId) + 1;
  const nextEvidence = evidenceQuery.data && findNextInQueue(queue, evidenceQuery.data);

  const { control, handleSubmit } = useZodForm(assessmentInputSchema, { evidenceId, comment: '' });
  const comment = useWatch({ control, name: 'comment' });
  const { errors } = useFormState({ control });
  const isSubmitted = evidenceQuery.data?.status === 'submitted';
  const { allowLeaving } = useDiscardConfirmation(isSubmitted && comment !== '');
  const { execute, isPending } = useCommand('assessEvidence', {
    errorTitle: t('portfolio.review.saveError'),
    onSuccess() {
      allowLeaving();
      showMessage(t('portfolio.review.saved'));
      // The assessor may have left the screen during the request.
      if (!navigation.isFocused()) {
        return;
      }
      if (nextEvidence) {
        openReview(nextEvidence);
      } else {
        navigation.goBack();
      }
    },
  });
  const canDecide = isSubmitted || isPending;

  return (
    <Screen
      title={
        position > 0 && totalCount
          ? t('portfolio.review.position', { position, totalCount })
          : t('portfolio.review.title')
      }
      footer={
        canDecide ? (
          <>
            <FieldMessage errorMessage={(errors.outcome ?? errors.comment)?.message} />
            <Button
              label={t(nextEvidence ? 'portfolio.review.saveAndOpenNext' : 'portfolio.review.save')}
              isLoading={isPending}
              onPress={handleSubmit((input) => execute(input))}
            />
          </>
        ) : (
          nextEvidence && (
            <Button
              label={t('portfolio.review.openNext')}
              onPress={() => openReview(nextEvidence)}
            />
          )
        )
      }
    >
      <QueryState query={evidenceQuery} errorTitle={t('portfolio.detail.loadError')}>
        {(evidence) => (
          <>
            <SubmittedEvidence evidence={evidence} />
            {evidence.assessorName && evidence.assessorId !== user.id && (
              <Banner
                tone="warning"
                message={t('portfolio.errors.already_assessed', {
                  assessorName: evidence.assessorName,
                })}
              />
            )}
            {canDecide ? (
              <DecisionFields control={control} />
            ) : (
              <DecisionCard evidence={evidence} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
