import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/DetailRow';
import { HeroCard } from '@/components/HeroCard';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import type { ModuleStanding } from '@/domain/results/moduleStandings';

interface ModuleStandingHeaderProps {
  learnerName: string;
  standing: ModuleStanding;
}

export function ModuleStandingHeader({
  learnerName,
  standing,
}: ModuleStandingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { module, credits, approvedMinutes } = standing;
  const lessons = {
    completed: standing.completedLessonCount,
    total: module.publishedLessons.length,
  };
  const tasks = { completed: standing.competentTaskCount, total: module.tasks.length };
  return (
    <>
      <HeroCard
        overline={learnerName}
        title={module.title}
        subtitle={t('learning.codeAndCredits', { code: module.moduleCode, count: credits })}
      />
      <RowGroup>
        {lessons.total > 0 && (
          <DetailRow
            label={t('results.module.lessons')}
            value={t('results.module.fraction', lessons)}
          />
        )}
        {tasks.total > 0 && (
          <DetailRow
            label={t('results.module.tasks')}
            value={t('results.module.fraction', tasks)}
          />
        )}
        {module.kind === 'workplace' && (
          <DetailRow label={t('results.module.hours')} value={formatDuration(approvedMinutes)} />
        )}
      </RowGroup>
    </>
  );
}
