import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import type { Action } from '@/components/Button';
import { mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useSession } from '@/contexts/SessionContext';
import { canEditContent } from '@/domain/authoring/permissions';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { listPublishableModules } from '@/domain/authoring/setModuleStatus';
import { sumBy } from '@/domain/common/arrays';
import { DraftModulesBanner } from './DraftModulesBanner';
import { ModuleListMenu } from './ModuleListMenu';
import { ModuleRow } from './ModuleRow';

interface ModuleListScreenProps {
  title: string;
  programmeId: string;
  header?: ReactNode;
}

/** One programme's modules, as its authors see them. */
export function ModuleListScreen({
  title,
  programmeId,
  header,
}: ModuleListScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const modulesQuery = useDocuments(buildProgrammeModulesQuery(programmeId));
  const activeModules = modulesQuery.data?.filter(({ archived }) => !archived) ?? [];
  const draftCount = listPublishableModules(activeModules, user).length;
  const canImport = user.role === 'admin';
  const importAction = {
    label: t('authoring.importModules'),
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('ImportModules', { programmeId }),
  } satisfies Action;
  return (
    <ListScreen
      title={title}
      actions={canImport && <IconButton {...importAction} />}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('authoring.module.add')}
          onPress={() => navigation.navigate('ModuleForm', { programmeId })}
        />
      }
      header={
        <>
          {header}
          {draftCount > 1 && (
            <DraftModulesBanner programmeId={programmeId} draftCount={draftCount} />
          )}
        </>
      }
      query={mapLoadable(modulesQuery, (modules) => [
        ...activeModules,
        ...modules.filter(({ archived }) => archived),
      ])}
      errorTitle={t('authoring.loadError')}
      empty={{
        icon: 'book-edit-outline',
        title: t('learning.emptyTitle'),
        message: t('authoring.emptyMessage'),
        action: canImport ? importAction : undefined,
      }}
      getKey={(module) => module.id}
      getSectionTitle={(module) =>
        t(module.archived ? 'authoring.status.archived' : 'authoring.modules')
      }
      getSectionDetail={(modules) =>
        t('authoring.creditCount', { count: sumBy(modules, ({ credits }) => credits) })
      }
      renderRow={(module) => (
        <ModuleRow
          module={module}
          menu={
            canEditContent(user, module) && (
              <ModuleListMenu
                key={module.id}
                module={module}
                siblings={module.archived ? [] : activeModules}
              />
            )
          }
          onPress={() => navigation.navigate('ModuleContent', { moduleId: module.id })}
        />
      )}
    />
  );
}
