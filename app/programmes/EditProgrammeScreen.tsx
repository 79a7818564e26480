import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/app/admin/QueryScreen';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { ProgrammeForm } from './ProgrammeForm';

export function EditProgrammeScreen({ route }: RouteProps<'EditProgramme'>): ReactElement {
  const { t } = useTranslation();
  const programmeQuery = useRequiredDocument('programmes', route.params.programmeId);
  const title = t('programmes.editTitle');
  return (
    <QueryScreen
      title={title}
      query={programmeQuery}
      errorTitle={t('programmes.programmeLoadError')}
    >
      {(programme) => <ProgrammeForm title={title} initialValues={programme} />}
    </QueryScreen>
  );
}
