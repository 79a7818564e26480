import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { useDocument } from '@/contexts/data/useDocument';
import { ModuleListScreen } from './ModuleListScreen';

export function ProgrammeModulesScreen({ route }: RouteProps<'ProgrammeModules'>): ReactElement {
  const { t } = useTranslation();
  const { programmeId } = route.params;
  const programme = useDocument('programmes', programmeId).data;
  return (
    <ModuleListScreen
      title={programme?.title ?? t('authoring.modules')}
      programmeId={programmeId}
    />
  );
}
