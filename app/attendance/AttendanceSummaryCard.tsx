import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/config/theme';
import { useSession } from '@/contexts/SessionContext';
import {
  calculateAttendance,
  countSessionsToRecover,
  MINIMUM_ATTENDANCE_PERCENT,
} from '@/domain/attendance/calculateAttendance';
import type { AttendanceCounts } from '@/domain/attendance/types';
import { AtRiskChip } from './AtRiskChip';
import { AttendanceGauge } from './AttendanceGauge';

export function AttendanceSummaryCard({ counts }: { counts: AttendanceCounts }): ReactElement {
  const { t } = useTranslation();
  const audience = useSession().user.role === 'learner' ? 'learner' : 'staff';
  const hasLargeText = useHasLargeText();
  const { percent, isAtRisk } = calculateAttendance(counts);
  const minimum = MINIMUM_ATTENDANCE_PERCENT;
  const Layout = hasLargeText ? Stack : Row;
  return (
    <Card>
      <Layout gap={spacing.card}>
        <AttendanceGauge counts={counts} />
        <Stack flex={hasLargeText ? undefined : 1} gap={spacing.small}>
          {isAtRisk && <AtRiskChip />}
          {!isAtRisk && percent !== null && (
            <StatusChip tone="success" icon="check" label={t('attendance.onTrack')} />
          )}
          <Text variant="bodyStrong">
            {isAtRisk
              ? t(`attendance.advice.${audience}.recover`, {
                  count: countSessionsToRecover(counts),
                  minimum,
                })
              : t(`attendance.advice.${audience}.maintain`, { minimum })}
          </Text>
        </Stack>
      </Layout>
    </Card>
  );
}
