import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AtRiskChip } from '@/app/attendance/AtRiskChip';
import { AttendanceGauge } from '@/app/attendance/AttendanceGauge';
import { useCompletion } from '@/app/learning/useCompletion';
import { HoursProgress } from '@/app/logbook/HoursProgress';
import { useWorkplaceHours } from '@/app/logbook/useWorkplaceHours';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Card } from '@/components/Card';
import { Gauge } from '@/components/Gauge';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { combineLoadables } from '@/contexts/data/loadables';
import {
  calculateAttendance,
  MINIMUM_ATTENDANCE_PERCENT,
} from '@/domain/attendance/calculateAttendance';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Completion } from '@/domain/learning/completion';
import type { ProgressSummary } from '@/domain/progress/types';
import { TileGrid } from './TileGrid';
import { useProgress } from './useProgress';

interface GaugeTileProps {
  gauge: ReactNode;
  title: string;
  detail: ReactNode;
  onPress: () => void;
}

function GaugeTile({ gauge, title, detail, onPress }: GaugeTileProps): ReactElement {
  return (
    <Card gap={2} onPress={onPress} style={styles.gaugeTile}>
      {gauge}
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      <Row justify="center">{detail}</Row>
    </Card>
  );
}

function CompletionTile({ completion }: { completion: Completion }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const { percent, completedCount, totalCount } = completion;
  return (
    <GaugeTile
      gauge={
        <Gauge label={t('home.course')} percent={percent} valueText={formatPercent(percent)} />
      }
      title={t('home.course')}
      detail={
        <Text variant="secondary" align="center">
          {t('home.lessonCount', { completedCount, count: totalCount })}
        </Text>
      }
      onPress={() => navigation.navigate('Learning')}
    />
  );
}

function AttendanceTile({ summary }: { summary: ProgressSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const minimumText = (
    <Text variant="secondary" align="center">
      {t('attendance.minimum', { minimum: MINIMUM_ATTENDANCE_PERCENT })}
    </Text>
  );
  return (
    <GaugeTile
      gauge={<AttendanceGauge counts={summary.attendance} />}
      title={t('attendance.title')}
      detail={calculateAttendance(summary.attendance).isAtRisk ? <AtRiskChip /> : minimumText}
      onPress={() => navigation.navigate('Attendance', { enrolmentId: summary.enrolmentId })}
    />
  );
}

export function ProgressTiles({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const figuresQuery = combineLoadables({
    progress: useProgress(enrolment),
    completion: useCompletion(enrolment),
    hours: useWorkplaceHours(enrolment),
  });
  return (
    <QueryState query={figuresQuery} errorTitle={t('home.loadError')}>
      {({ progress, completion, hours }) => (
        <>
          <TileGrid>
            <CompletionTile completion={completion} />
            <AttendanceTile summary={progress.summary} />
          </TileGrid>
          <Card onPress={() => navigation.navigate('Logbook')}>
            <HoursProgress hours={hours} title={t('logbook.workplaceHours')} />
          </Card>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  gaugeTile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.small },
});
