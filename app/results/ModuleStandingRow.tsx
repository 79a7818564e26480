import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MODULE_KIND_ICONS } from '@/app/learning/moduleIcons';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import type { ModuleStanding } from '@/domain/results/moduleStandings';
import { OutcomeChip } from './OutcomeChip';

interface ModuleStandingRowProps {
  standing: ModuleStanding;
  onPress?: () => void;
}

export function ModuleStandingRow({ standing, onPress }: ModuleStandingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { module, result, credits, unassessedEvidenceCount } = standing;
  const lessonCount = module.publishedLessons.length;
  const taskCount = module.tasks.length;
  return (
    <ListRow
      leading={
        <IconTile
          icon={MODULE_KIND_ICONS[module.kind]}
          tone={result?.outcome === 'competent' ? 'success' : 'primary'}
        />
      }
      title={module.title}
      subtitle={t('learning.codeAndCredits', { code: module.moduleCode, count: credits })}
      onPress={onPress}
    >
      <Row gap={spacing.tiny} wrap>
        {result && <OutcomeChip outcome={result.outcome} />}
        {taskCount > 0 && (
          <StatusChip
            tone="neutral"
            label={t('results.competentTasks', {
              competentCount: standing.competentTaskCount,
              count: taskCount,
            })}
          />
        )}
        {taskCount === 0 && lessonCount > 0 && (
          <StatusChip
            tone="neutral"
            label={t('learning.completedLessons', {
              completedCount: standing.completedLessonCount,
              count: lessonCount,
            })}
          />
        )}
        {module.kind === 'workplace' && (
          <StatusChip
            tone="neutral"
            icon="clock-outline"
            label={formatDuration(standing.approvedMinutes)}
          />
        )}
        {unassessedEvidenceCount > 0 && (
          <StatusChip
            tone="warning"
            icon="camera-outline"
            label={t('results.unassessedEvidence', { total: unassessedEvidenceCount })}
          />
        )}
      </Row>
    </ListRow>
  );
}
