import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useCommand } from '@/contexts/data/useCommand';
import type { User } from '@/domain/people/types';

/** Explains what is wrong with the account, and offers the action that completes it. */
export function AccountBanner({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation();
  const { execute, isPending } = useCommand('retryAccountSetup', {
    errorTitle: t('people.retryError'),
  });
  if (!user.active) {
    return user.hasEntriesToReassign ? (
      <Banner tone="warning" message={t('people.entriesToReassign')} />
    ) : (
      <Banner tone="info" message={t('people.deactivatedNotice')} />
    );
  }
  if (user.accountStatus === 'ready') {
    return null;
  }
  if (isPending) {
    return <Banner tone="info" icon="sync" message={t('people.retrying')} />;
  }
  return (
    <Banner
      tone="warning"
      message={t(`people.accountStatuses.${user.accountStatus}.message`)}
      action={{ label: t('common.retry'), onPress: () => execute({ userIds: [user.id] }) }}
    />
  );
}
