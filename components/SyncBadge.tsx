import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from './StatusChip';

export function SyncBadge({ status }: { status: 'waiting' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  return status === 'waiting' ? (
    <StatusChip tone="neutral" icon="cloud-off-outline" label={t('common.syncStatus.waiting')} />
  ) : (
    <StatusChip tone="error" icon="cloud-alert-outline" label={t('common.syncStatus.failed')} />
  );
}
