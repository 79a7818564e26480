import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBackIfFocused } from '@/app/navigation/goBackIfFocused';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { FloatingButton } from '@/components/FloatingButton';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useSession } from '@/contexts/SessionContext';
import { canEditContent } from '@/domain/authoring/permissions';
import { isPublished } from '@/domain/authoring/publication';
import type { Module } from '@/domain/learning/types';
import { ContentMenu } from './ContentMenu';
import { EditableLessonList } from './EditableLessonList';
import { ModuleRow } from './ModuleRow';
import { useModuleActions } from './useModuleActions';
import { useModuleLessons } from './useModuleLessons';

export function ModuleContentScreen({ route }: RouteProps<'ModuleContent'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { moduleId } = route.params;
  const contentQuery = useModuleLessons(moduleId);
  return (
    <Screen
      title={t('learning.module.title')}
      onRefresh={contentQuery.refetch}
      floatingButton={
        contentQuery.data?.module.archived === false && (
          <FloatingButton
            icon="plus"
            label={t('authoring.lesson.add')}
            onPress={() => navigation.navigate('LessonForm', { moduleId })}
          />
        )
      }
    >
      <QueryState query={contentQuery} errorTitle={t('learning.module.loadError')}>
        {({ module, lessons }) => (
          <>
            <ModuleSummary module={module} />
            <SectionHeader title={t('learning.module.lessons')} />
            <EditableLessonList lessons={lessons} />
            {module.tasks.length > 0 && <SectionHeader title={t('authoring.tasks.title')} />}
            <RowGroup>
              {module.tasks.map((task) => (
                <ListRow
                  key={task}
                  leading={<Icon name="camera-outline" color="textSecondary" />}
                  title={task}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ModuleSummary({ module }: { module: Module }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = canEditContent(useSession().user, module);
  const { statusAction, menuActions, isPending } = useModuleActions(module, () =>
    goBackIfFocused(navigation),
  );
  return (
    <>
      <RowGroup>
        <ModuleRow
          module={module}
          menu={
            canEdit && (
              <ContentMenu title={module.title} actions={menuActions} isPending={isPending} />
            )
          }
        />
      </RowGroup>
      {!isPublished(module) && (
        <Banner
          tone="info"
          icon="eye-off-outline"
          message={t('authoring.module.hidden')}
          action={canEdit && !isPending ? statusAction : undefined}
        />
      )}
    </>
  );
}
