import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';
import type { User } from '@/domain/people/types';

/** Renders nothing for an active user whose account is ready. */
export function AccountStatusChip({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation();
  if (!user.active) {
    return <StatusChip tone="neutral" icon="cancel" label={t('people.deactivated')} />;
  }
  if (user.accountStatus === 'ready') {
    return null;
  }
  const label = t(`people.accountStatuses.${user.accountStatus}.label`);
  return <StatusChip tone="warning" icon="alert-outline" label={label} />;
}
