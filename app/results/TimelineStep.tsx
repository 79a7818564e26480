import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/useTheme';
import { spacing, type Tone } from '@/config/theme';
import type { PhaseStatus } from '@/domain/results/phases';

const TONE_BY_STATUS: Record<PhaseStatus, Tone> = {
  complete: 'success',
  in_progress: 'primary',
  not_started: 'neutral',
};

interface TimelineStepProps {
  icon: IconName;
  title: string;
  status: PhaseStatus;
  statusLabel: string;
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineStep({
  icon,
  title,
  status,
  statusLabel,
  isLast = false,
  children,
}: TimelineStepProps): ReactElement {
  const { colors } = useTheme();
  const tone = TONE_BY_STATUS[status];
  const isComplete = status === 'complete';
  return (
    <Row accessible align="stretch">
      <Stack align="center" gap={0}>
        <IconTile icon={isComplete ? 'check' : icon} tone={tone} size={40} isRound />
        {!isLast && (
          <View
            style={[
              styles.connector,
              { backgroundColor: isComplete ? colors.success : colors.outline },
            ]}
          />
        )}
      </Stack>
      <Stack flex={1} gap={2} style={!isLast && styles.spacedContent}>
        <Row justify="space-between" gap={spacing.tiny} wrap>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="chip" color={status === 'not_started' ? 'textSecondary' : tone}>
            {statusLabel}
          </Text>
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1 },
  spacedContent: { paddingBottom: spacing.gutter },
});
