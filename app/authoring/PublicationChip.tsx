import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/config/theme';
import type { PublicationStatus } from '@/domain/learning/types';

type DisplayedStatus = PublicationStatus | 'archived' | 'unsaved';

const STATUS_STYLES: Record<DisplayedStatus, { tone: Tone; icon: IconName }> = {
  published: { tone: 'success', icon: 'eye-outline' },
  draft: { tone: 'neutral', icon: 'eye-off-outline' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
  unsaved: { tone: 'warning', icon: 'pencil-outline' },
};

export function PublicationChip({ status }: { status: DisplayedStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...STATUS_STYLES[status]} label={t(`authoring.status.${status}`)} />;
}
