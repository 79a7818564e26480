import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { calculateCompletion } from '@/domain/learning/completion';
import { listLessonIds } from '@/domain/learning/lessonOrder';
import type { Module } from '@/domain/learning/types';
import { CompletionBar } from './CompletionBar';
import { MODULE_KIND_ICONS } from './moduleIcons';

interface ModuleCardProps {
  module: Module;
  completedLessonIds: ReadonlySet<string>;
  onPress?: () => void;
}

export function ModuleCard({ module, completedLessonIds, onPress }: ModuleCardProps): ReactElement {
  const { t } = useTranslation();
  const completion = calculateCompletion(listLessonIds([module]), completedLessonIds);
  const isComplete = completion.percent === 100;
  return (
    <Card onPress={onPress}>
      <ListRow
        isFlush
        leading={
          <IconTile
            icon={MODULE_KIND_ICONS[module.kind]}
            tone={isComplete ? 'success' : 'primary'}
          />
        }
        title={module.title}
        subtitle={t('learning.codeAndCredits', { code: module.moduleCode, count: module.credits })}
        trailing={isComplete && <Icon name="check-circle" color="success" />}
        hasChevron={!!onPress && !isComplete}
      />
      <CompletionBar completion={completion} />
    </Card>
  );
}
