import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/config/theme';

import { Row } from './Row';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface HeroScreenProps extends ScreenFrameProps {
  title?: string;
  actions?: ReactNode;
  /** Rendered on the header colour, under the title. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function HeroScreen({
  title,
  actions,
  hero,
  onRefresh,
  footer,
  floatingButton,
  children,
}: HeroScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerFill = { backgroundColor: colors.header };
  return (
    <ScreenFrame footer={footer} floatingButton={floatingButton}>
      <View style={[styles.overscrollFill, headerFill]} />
      <View style={{ height: insets.top }} />
      <ScrollContent
        onRefresh={onRefresh}
        style={[styles.sheet, { backgroundColor: colors.background }]}
        header={
          <Stack style={[styles.header, headerFill]}>
            <Row justify="flex-end" gap={spacing.tiny}>
              {!!title && (
                <Text role="heading" variant="title" color="onHeader" style={styles.title}>
                  {title}
                </Text>
              )}
              {actions}
            </Row>
            {hero}
          </Stack>
        }
      >
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  overscrollFill: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  header: {
    paddingTop: spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingBottom: radii.sheet + 18,
  },
  title: { flex: 1 },
  sheet: {
    marginTop: -radii.sheet,
    paddingTop: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
