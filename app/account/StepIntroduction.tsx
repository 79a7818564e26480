import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing, type Tone } from '@/config/theme';

interface StepIntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepIntroduction({
  icon,
  tone,
  title,
  message,
}: StepIntroductionProps): ReactElement {
  return (
    <Stack gap={spacing.small} style={styles.introduction}>
      <Stack align="center">
        <IconTile icon={icon} tone={tone} size={80} isRound />
      </Stack>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ introduction: { marginVertical: spacing.gap } });
