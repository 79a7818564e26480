import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/config/theme';

import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card gap={spacing.small} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {message}
      </Text>
      {action && (
        <Button
          variant={tone === 'primary' ? 'primary' : 'secondary'}
          {...action}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.large },
  action: { marginTop: 6 },
});
