import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ProgressBar';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { SyncBadge } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { useUserPreferences } from '@/contexts/PreferencesContext';
import { sumBy } from '@/domain/common/arrays';
import { countLocalBytes, isLocalFile } from '@/domain/media/files';
import type { SyncItem, UploadOperation } from '@/services/sync/types';
import { useNetworkState } from './useNetworkState';

function UploadProgress({ operation }: { operation: UploadOperation }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const totalBytes = countLocalBytes(operation.files);
  const sentBytes = sumBy(
    operation.files.filter(isLocalFile),
    (file) => operation.uploadsByPath[file.path]?.confirmedOffset ?? 0,
  );
  const label = t('media.uploading', {
    sent: formatFileSize(sentBytes),
    total: formatFileSize(totalBytes),
  });
  return (
    <Stack gap={6}>
      <Text variant="secondary">{label}</Text>
      <ProgressBar percent={(100 * sentBytes) / totalBytes} color="info" label={label} />
    </Stack>
  );
}

/** The progress of a queued upload, or why it is not moving. */
export function UploadStatus({ item }: { item: SyncItem }): ReactElement {
  const { t } = useTranslation();
  const [{ uploadsOnWifiOnly }] = useUserPreferences();
  const network = useNetworkState();
  const { status, operation } = item;

  const hasBytesToSend = operation.type === 'upload' && operation.files.some(isLocalFile);
  if (status === 'failed' || !hasBytesToSend || !network?.isConnected) {
    return <SyncBadge status={status} />;
  }
  if (uploadsOnWifiOnly && !network.isWifi) {
    return <StatusChip tone="neutral" icon="wifi" label={t('media.waitingForWifi')} />;
  }
  const hasStarted = Object.keys(operation.uploadsByPath).length > 0;
  return hasStarted ? <UploadProgress operation={operation} /> : <SyncBadge status={status} />;
}
