import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/config/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useSystemBack } from './useSystemBack';

export interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Replaces the back button's default action, and shows the button on any screen. */
  onBack?: () => void;
}

export function ScreenHeader({ title, actions, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const goBack =
    onBack ?? (!isTabScreen && navigation?.canGoBack() ? navigation.goBack : undefined);
  useSystemBack(onBack);
  return (
    <Row gap={spacing.small} style={[styles.header, { paddingTop: insets.top + spacing.small }]}>
      {goBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
      <Text
        role="heading"
        variant={goBack ? 'header' : 'title'}
        align={goBack ? 'center' : 'left'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap={spacing.tiny} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

// An IconButton's circle is 2 smaller than its target on each side, so this aligns it with the gutter.
const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter - 2, paddingBottom: spacing.tiny },
  title: { flex: 1, paddingHorizontal: 2 },
  actions: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
