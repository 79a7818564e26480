import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRegister } from '@/app/attendance/useQueuedRegister';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import { SyncBadge } from '@/components/SyncBadge';
import type { Session } from '@/domain/schedule/types';

const REGISTER_STYLES: Record<
  Session['registerStatus'] | 'conflict',
  Omit<StatusChipProps, 'label'>
> = {
  not_taken: { tone: 'warning', icon: 'clock-outline' },
  incomplete: { tone: 'warning', icon: 'account-question-outline' },
  submitted: { tone: 'success', icon: 'lock' },
  conflict: { tone: 'error', icon: 'alert-outline' },
};

/** Shows that the session is cancelled, or else the state of its register. */
export function SessionStatusChip({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { syncStatus } = useQueuedRegister(session.id);
  if (session.cancelled) {
    return <StatusChip tone="error" icon="cancel" label={t('schedule.cancelled')} />;
  }
  if (syncStatus) {
    return <SyncBadge status={syncStatus} />;
  }
  const status = session.registerConflictAt ? 'conflict' : session.registerStatus;
  return (
    <StatusChip {...REGISTER_STYLES[status]} label={t(`attendance.registerStatuses.${status}`)} />
  );
}
