import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { TaskProgress } from '@/domain/portfolio/taskProgress';
import { EvidenceStatusChip } from './EvidenceStatusChip';

interface TaskRowProps extends TaskProgress {
  moduleId: string;
}

/** Opens the capture form for a task without evidence, and the Portfolio tab for any other. */
export function TaskRow({ moduleId, task, status }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (status === null) {
    return (
      <ListRow
        leading={<IconTile icon="camera-plus-outline" />}
        title={task}
        subtitle={t('portfolio.taskHint')}
        onPress={() => navigation.navigate('EvidenceForm', { moduleId, task })}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="camera-outline" tone="neutral" />}
      title={task}
      onPress={() => navigation.popTo('Tabs', { screen: 'Portfolio' })}
    >
      <EvidenceStatusChip status={status} />
    </ListRow>
  );
}
