import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { useOwnEnrolments } from '@/app/home/useEnrolments';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useNewId } from '@/contexts/useNewId';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Evidence } from '@/domain/portfolio/types';
import { EvidenceForm } from './EvidenceForm';
import { useUnsentEvidence, type EvidenceDraft } from './useUnsentEvidence';

function createEmptyDraft(
  id: string,
  enrolmentId: string,
  moduleId = '',
  task = '',
): EvidenceDraft {
  return {
    id,
    itemId: id,
    enrolmentId,
    moduleId,
    task,
    title: '',
    description: '',
    files: [],
    ownWorkDeclared: false,
    returnComment: null,
  };
}

function createResubmissionDraft(id: string, returnedEvidence: Evidence): EvidenceDraft {
  const { itemId, enrolmentId, moduleId, task, title, description, media, comment } =
    returnedEvidence;
  return {
    ...createEmptyDraft(id, enrolmentId, moduleId, task),
    itemId,
    title,
    description,
    files: media,
    returnComment: comment,
  };
}

export function EvidenceFormScreen({ route }: RouteProps<'EvidenceForm'>): ReactElement {
  const { t } = useTranslation();
  const { draftId, returnedEvidenceId, moduleId, task } = route.params;
  const newId = useNewId();
  const enrolments = useOwnEnrolments().data;
  const unsentEvidence = useUnsentEvidence();
  const [savedDraft] = useState(
    () => unsentEvidence.find(({ draft }) => draft.id === draftId)?.draft,
  );
  const returnedEvidenceQuery = useRequiredDocument('evidence', returnedEvidenceId);
  const returnedEvidence = returnedEvidenceQuery.data;

  function renderForm(currentEnrolment: Enrolment): ReactElement {
    const newDraft = returnedEvidence
      ? createResubmissionDraft(newId, returnedEvidence)
      : createEmptyDraft(newId, currentEnrolment.id, moduleId, task);
    const draft = savedDraft ?? newDraft;
    // The sync screen and notifications also open evidence of the learner's other enrolments.
    const enrolment = enrolments?.find(({ id }) => id === draft.enrolmentId) ?? currentEnrolment;
    return <EvidenceForm initialDraft={draft} enrolment={enrolment} />;
  }

  if (returnedEvidenceId && !returnedEvidence) {
    return (
      <Screen title={t('portfolio.form.resubmissionTitle')}>
        <QueryFallback query={returnedEvidenceQuery} errorTitle={t('portfolio.detail.loadError')} />
      </Screen>
    );
  }
  return (
    <EnrolmentGate title={t('portfolio.form.screenTitle')} errorTitle={t('portfolio.loadError')}>
      {renderForm}
    </EnrolmentGate>
  );
}
