import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { SyncBadge } from '@/components/SyncBadge';
import type { Tone } from '@/config/theme';
import type { LogbookRow } from '@/domain/logbook/logbookRows';
import type { LogEntryStatus } from '@/domain/logbook/types';

const APPEARANCE_BY_STATUS: Record<LogEntryStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'lock' },
  rejected: { tone: 'error', icon: 'close' },
};

export function LogEntryStatusChip({ status }: Pick<LogbookRow, 'status'>): ReactElement {
  const { t } = useTranslation();
  if (status === 'waiting' || status === 'failed') {
    return <SyncBadge status={status} />;
  }
  return <StatusChip label={t(`logbook.statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
