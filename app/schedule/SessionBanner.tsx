import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFormatters } from '@/components/useFormatters';
import { useSession } from '@/contexts/SessionContext';
import type { Session } from '@/domain/schedule/types';

/** Explains a cancellation or, to staff, a register conflict. Renders nothing otherwise. */
export function SessionBanner({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { user } = useSession();
  if (session.cancellationReason) {
    return (
      <Banner
        tone="error"
        icon="cancel"
        title={t('schedule.detail.cancelledTitle')}
        message={session.cancellationReason}
      />
    );
  }
  if (session.registerConflictAt && user.role !== 'learner') {
    return (
      <Banner
        tone="warning"
        title={t('attendance.register.conflictTitle')}
        message={t('attendance.register.conflictMessage', {
          conflictAt: formatTimestamp(session.registerConflictAt),
        })}
      />
    );
  }
  return null;
}
