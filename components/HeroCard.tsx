import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface HeroCardProps {
  overline?: string;
  title: string;
  subtitle?: string;
  onPress?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeroCard({
  overline,
  title,
  subtitle,
  onPress,
  children,
  style,
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card fill="hero" onPress={onPress} style={style}>
      <Row align="flex-end">
        <Stack flex={1} gap={spacing.tiny}>
          {!!overline && (
            <Text variant="chip" color="heroAccent">
              {overline}
            </Text>
          )}
          <Text variant={onPress ? 'section' : 'title'} color="onHero">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" color="onHeroSecondary">
              {subtitle}
            </Text>
          )}
        </Stack>
        {onPress && (
          <View style={[styles.arrow, { backgroundColor: colors.brand }]}>
            <Icon name="arrow-right" color="onBrand" />
          </View>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
