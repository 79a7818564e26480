import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/config/theme';

import { IconButton } from './IconButton';
import { Overlay, useMaxModalHeight } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';
import { useSlideIn } from './useSlideIn';
import { useTheme } from './useTheme';

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Visible while mounted. Children render in a portal, outside the navigation context. */
export function BottomSheet({ title, onDismiss, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const translateY = useSlideIn();
  const insets = useSafeAreaInsets();
  const maxHeight = useMaxModalHeight();
  return (
    <Overlay isModal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
      >
        <Animated.View
          style={[
            styles.sheet,
            {
              maxHeight,
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.gap,
              transform: [{ translateY }],
            },
          ]}
        >
          <Row>
            <Text role="heading" variant="header" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </Row>
          {children}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    gap: spacing.small,
    paddingTop: spacing.card,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  title: { flex: 1 },
});
