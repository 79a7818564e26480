import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/app/admin/QueryScreen';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Enrolment } from '@/domain/enrolments/types';

interface EnrolmentQueryScreenProps {
  enrolmentId: string;
  children: (enrolment: Enrolment) => ReactElement;
}

export function EnrolmentQueryScreen({
  enrolmentId,
  children,
}: EnrolmentQueryScreenProps): ReactElement {
  const { t } = useTranslation();
  const enrolmentQuery = useRequiredDocument('enrolments', enrolmentId);
  return (
    <QueryScreen
      title={t('enrolments.title')}
      query={enrolmentQuery}
      errorTitle={t('enrolments.loadError')}
    >
      {children}
    </QueryScreen>
  );
}
