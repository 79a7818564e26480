import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/HeroCard';
import { StatRow } from '@/components/StatRow';
import { useFormatters } from '@/components/useFormatters';
import type { ModuleStanding } from '@/domain/results/moduleStandings';

const NOT_APPLICABLE = '—';

function formatFraction(count: number, totalCount: number): string {
  return totalCount === 0 ? NOT_APPLICABLE : `${count}/${totalCount}`;
}

interface ModuleStandingHeaderProps {
  learnerName: string;
  standing: ModuleStanding;
}

export function ModuleStandingHeader({
  learnerName,
  standing,
}: ModuleStandingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { module, credits, completedLessonCount, competentTaskCount, approvedMinutes } = standing;
  return (
    <>
      <HeroCard
        overline={learnerName}
        title={module.title}
        subtitle={t('learning.codeAndCredits', { code: module.moduleCode, count: credits })}
      />
      <StatRow
        stats={[
          {
            label: t('results.module.lessons'),
            value: formatFraction(completedLessonCount, module.publishedLessons.length),
          },
          {
            label: t('results.module.tasks'),
            value: formatFraction(competentTaskCount, module.tasks.length),
          },
          {
            label: t('results.module.hours'),
            value: module.kind === 'workplace' ? formatHours(approvedMinutes) : NOT_APPLICABLE,
          },
        ]}
      />
    </>
  );
}
