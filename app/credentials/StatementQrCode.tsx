import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';
import { useServices } from '@/contexts/ServicesContext';

const QR_CODE_SIZE = 164;

export function StatementQrCode({ verifyCode }: { verifyCode: string }): ReactElement {
  const { t } = useTranslation();
  const { qrForeground, qrBackground } = useTheme().colors;
  const { qrCodePrefix } = useServices().verification;
  return (
    <View
      accessible
      role="img"
      aria-label={t('credentials.qrCode')}
      style={[styles.quietZone, { backgroundColor: qrBackground }]}
    >
      <QRCode
        value={qrCodePrefix + verifyCode}
        size={QR_CODE_SIZE}
        color={qrForeground}
        backgroundColor={qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { padding: spacing.card, borderRadius: radii.control },
});
