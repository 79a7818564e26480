import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useSyncItems } from '@/contexts/data/useSyncQueue';
import { useDialog } from '@/contexts/DialogContext';
import { useSession } from '@/contexts/SessionContext';
import { IdentityNumberRow } from './IdentityNumberRow';
import { ProfileCard } from './ProfileCard';
import { TrainingLinks } from './TrainingLinks';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialog();
  const { user, isDemo, signOut } = useSession();
  const unsentCount = useSyncItems().length;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.signOut.question'),
      message:
        unsentCount > 0
          ? t('account.signOut.unsentMessage', { count: unsentCount })
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  }

  return (
    <Screen title={t('common.tabs.profile')}>
      <ProfileCard user={user} />
      {user.role === 'learner' && <TrainingLinks />}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="cog-outline" tone="figure" />}
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          leading={
            unsentCount > 0 ? (
              <IconTile icon="cloud-upload-outline" tone="warning" />
            ) : (
              <IconTile icon="cloud-check-outline" tone="figure" />
            )
          }
          title={t('account.profile.sync')}
          subtitle={
            unsentCount > 0
              ? t('account.profile.unsent', { count: unsentCount })
              : t('account.profile.allSent')
          }
          onPress={() => navigation.navigate('SyncQueue')}
        />
        <ListRow
          leading={<IconTile icon="qrcode-scan" tone="figure" />}
          title={t('account.profile.scanner')}
          onPress={() => navigation.navigate('StatementScanner')}
        />
        <IdentityNumberRow />
      </RowGroup>
      <Button
        variant="destructive"
        icon="logout"
        label={t(isDemo ? 'account.signOut.exitDemo' : 'account.signOut.action')}
        onPress={isDemo ? signOut : confirmSignOut}
      />
    </Screen>
  );
}
