import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { HeroCard } from '@/components/HeroCard';
import { QueryState } from '@/components/QueryState';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useServices } from '@/contexts/ServicesContext';
import { MODULE_BATCH_SIZE, type ImportedModule } from '@/domain/import/schemas';
import { ImportFlow } from './ImportFlow';
import type { ImportDefinition } from './types';

export function ImportModulesScreen({ route }: RouteProps<'ImportModules'>): ReactElement {
  const { programmeId } = route.params;
  const { t } = useTranslation();
  const { imports } = useServices();
  const programmeQuery = useRequiredDocument('programmes', programmeId);

  const definition: ImportDefinition<ImportedModule> = {
    listKind: 'modules',
    batchSize: MODULE_BATCH_SIZE,
    loadPreview: (file) => imports.previewModules(file, programmeId),
    createRequest: (rows) => ({ name: 'importModules', input: { programmeId, rows } }),
    describeRecord: ({ title, moduleCode, kind, credits }) => ({
      title,
      subtitle: `${moduleCode}\n${t(`common.moduleKinds.${kind}`)} · ${t('import.modules.credits', { count: credits })}`,
    }),
  };

  return (
    <ImportFlow definition={definition}>
      <QueryState
        query={programmeQuery}
        errorTitle={t('import.modules.loadError')}
        skeletonRowCount={1}
      >
        {(programme) => <HeroCard overline={t('import.destination')} title={programme.title} />}
      </QueryState>
    </ImportFlow>
  );
}
