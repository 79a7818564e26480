import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFormatters } from '@/components/useFormatters';
import { useCommand } from '@/contexts/data/useCommand';
import { useSession } from '@/contexts/SessionContext';
import type { Session } from '@/domain/schedule/types';

/** Explains a cancellation or, to staff, a register conflict. Renders nothing otherwise. */
export function SessionBanner({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { role } = useSession().user;
  const dismissCommand = useCommand('dismissRegisterConflict', {
    errorTitle: t('attendance.register.dismissError'),
  });
  const dismissAction = {
    label: t('common.dismiss'),
    onPress: () => dismissCommand.execute({ sessionId: session.id }),
  };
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
  if (session.registerConflictAt && role !== 'learner' && !dismissCommand.isPending) {
    return (
      <Banner
        tone="warning"
        title={t('attendance.register.conflictTitle')}
        message={t('attendance.register.conflictMessage', {
          conflictAt: formatTimestamp(session.registerConflictAt),
        })}
        action={role === 'facilitator' ? dismissAction : undefined}
      />
    );
  }
  return null;
}
