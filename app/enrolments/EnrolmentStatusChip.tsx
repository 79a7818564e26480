import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/config/theme';
import type { EnrolmentStatus } from '@/domain/enrolments/types';

export const ENROLMENT_STATUS_STYLES: Record<EnrolmentStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'play-circle-outline' },
  suspended: { tone: 'warning', icon: 'pause-circle-outline' },
  completed: { tone: 'info', icon: 'check-decagram-outline' },
  withdrawn: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function EnrolmentStatusChip({ status }: { status: EnrolmentStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip {...ENROLMENT_STATUS_STYLES[status]} label={t(`enrolments.statuses.${status}`)} />
  );
}
