import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { ChecklistScreen } from './ChecklistScreen';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('documents.title')} errorTitle={t('documents.loadError')}>
      {(enrolment) => <ChecklistScreen enrolmentId={enrolment.id} />}
    </EnrolmentGate>
  );
}
