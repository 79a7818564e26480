import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { MediaPermissionState } from '@/app/media/MediaPermissionState';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/useTheme';
import { radii } from '@/config/theme';

/** Calls onScan repeatedly while a QR code is in view. */
export function QrCodeCamera({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [hasMountError, setHasMountError] = useState(false);
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  // The user may grant the permission in the phone's settings and return.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.status === 'denied') {
    return <MediaPermissionState permission="camera" />;
  }
  if (hasMountError) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="neutral"
        title={t('credentials.scanner.cameraErrorTitle')}
        message={t('credentials.scanner.cameraErrorMessage')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => setHasMountError(false),
        }}
      />
    );
  }
  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.media }]}>
        {isFocused && permission?.granted && (
          <CameraView
            aria-label={t('credentials.scanner.camera')}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => setHasMountError(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.target, { borderColor: colors.brand }]} />
      </View>
      <Text color="textSecondary" align="center">
        {t('credentials.scanner.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  target: { width: '66%', aspectRatio: 1, borderWidth: 3, borderRadius: radii.tabBar },
});
