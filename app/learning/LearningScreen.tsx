import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { FilterChips } from '@/components/FilterChips';
import { ListScreen } from '@/components/ListScreen';
import { mapLoadable } from '@/contexts/data/loadables';
import type { Enrolment } from '@/domain/enrolments/types';
import { MODULE_KINDS, type ModuleKind } from '@/domain/learning/types';
import { ContinueCard } from './ContinueCard';
import { ModuleCard } from './ModuleCard';
import { useLearning } from './useLearning';

export function LearningScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('learning.title')} errorTitle={t('learning.loadError')}>
      {(enrolment) => <ModuleList enrolment={enrolment} />}
    </EnrolmentGate>
  );
}

function ModuleList({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedKind, setSelectedKind] = useState<ModuleKind | null>(null);
  const learningQuery = useLearning(enrolment);
  const learning = learningQuery.data;
  const kindOptions = [
    { value: null, label: t('common.all') },
    ...MODULE_KINDS.map((kind) => ({ value: kind, label: t(`common.moduleKinds.${kind}`) })),
  ];
  return (
    <ListScreen
      title={t('learning.title')}
      actions={<NotificationBell />}
      layout="cards"
      header={
        learning &&
        learning.modules.length > 0 && (
          <>
            <ContinueCard learning={learning} />
            <FilterChips options={kindOptions} value={selectedKind} onChange={setSelectedKind} />
          </>
        )
      }
      query={mapLoadable(learningQuery, ({ modules, completedLessonIds }) =>
        modules
          .filter(({ kind }) => selectedKind === null || kind === selectedKind)
          .map((module) => ({ module, completedLessonIds })),
      )}
      errorTitle={t('learning.loadError')}
      empty={{
        icon: 'school-outline',
        title: t('learning.emptyTitle'),
        message: t(selectedKind ? 'learning.emptyKindMessage' : 'learning.emptyMessage'),
      }}
      getKey={({ module }) => module.id}
      renderRow={(row) => (
        <ModuleCard
          {...row}
          onPress={() => navigation.navigate('Module', { moduleId: row.module.id })}
        />
      )}
    />
  );
}
