import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/config/theme';
import type { EvidenceStatus } from '@/domain/portfolio/types';

type DisplayedStatus = EvidenceStatus | 'draft' | 'queued';

const STATUS_STYLES: Record<DisplayedStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  queued: { tone: 'neutral', icon: 'cloud-upload-outline' },
  submitted: { tone: 'info', icon: 'clock-outline' },
  competent: { tone: 'success', icon: 'check' },
  not_yet_competent: { tone: 'error', icon: 'refresh' },
};

export function EvidenceStatusChip({ status }: { status: DisplayedStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...STATUS_STYLES[status]} label={t(`portfolio.status.${status}`)} />;
}
