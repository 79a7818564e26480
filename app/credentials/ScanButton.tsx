import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconButton } from '@/components/IconButton';

export function ScanButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="qrcode-scan"
      label={t('credentials.scanner.title')}
      onPress={() => navigation.navigate('StatementScanner')}
    />
  );
}
