import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ProgressBar';
import type { Completion } from '@/domain/learning/completion';

export function CompletionBar({ completion }: { completion: Completion }): ReactElement {
  const { t } = useTranslation();
  const { completedCount, totalCount, percent } = completion;
  return (
    <ProgressBar
      percent={percent}
      color={percent === 100 ? 'success' : 'accent'}
      label={t('learning.completion')}
      caption={
        totalCount === 0
          ? t('learning.module.emptyTitle')
          : t('learning.completedLessons', { completedCount, count: totalCount })
      }
    />
  );
}
