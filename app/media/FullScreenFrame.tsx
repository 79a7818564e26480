import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/useTheme';
import { radii, sizes, spacing } from '@/config/theme';

interface FullScreenFrameProps {
  title: string;
  onClose: () => void;
  /** Controls along the bottom edge. */
  controls: ReactNode;
  children: ReactNode;
}

/** A dark modal whose header and controls float over children. Open while mounted. */
export function FullScreenFrame({
  title,
  onClose,
  controls,
  children,
}: FullScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider style={[styles.window, { backgroundColor: colors.media }]}>
        {children}
        <SafeAreaView style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Row wrap={false} justify="space-between" style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <View style={[styles.title, { backgroundColor: colors.media }]}>
              <Text role="heading" variant="bodyStrong" color="onMedia" numberOfLines={1}>
                {title}
              </Text>
            </View>
            <View style={styles.spacer} />
          </Row>
          <Row justify="center" gap={spacing.large} style={styles.bar}>
            {controls}
          </Row>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  bar: { padding: spacing.card, pointerEvents: 'box-none' },
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.card,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  spacer: { width: sizes.touchTarget },
});
