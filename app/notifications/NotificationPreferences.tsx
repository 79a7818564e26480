import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { NOTIFICATION_KINDS_BY_ROLE } from '@/domain/notifications/kindsByRole';
import { NotificationKindTile } from './NotificationKindTile';
import { PushPermissionBanner } from './PushPermissionBanner';
import { useMutedKinds, useSaveMutedKinds } from './useMutedKinds';

export function NotificationPreferences(): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const mutedKindsQuery = useMutedKinds();
  const saveMutedKinds = useSaveMutedKinds();
  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <PushPermissionBanner />
      <QueryState
        query={mutedKindsQuery}
        errorTitle={t('notifications.preferencesError')}
        skeletonRowCount={1}
      >
        {(mutedKinds) => (
          <RowGroup>
            {NOTIFICATION_KINDS_BY_ROLE[role].map((kind) => (
              <SwitchRow
                key={kind}
                leading={<NotificationKindTile kind={kind} />}
                title={t(`notifications.kinds.${kind}`)}
                value={!mutedKinds.includes(kind)}
                onChange={(isEnabled) =>
                  saveMutedKinds(
                    isEnabled
                      ? mutedKinds.filter((mutedKind) => mutedKind !== kind)
                      : [...mutedKinds, kind],
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <Text variant="secondary">{t('notifications.preferencesHint')}</Text>
    </>
  );
}
