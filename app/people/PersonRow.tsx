import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { User } from '@/domain/people/types';
import { AccountStatusChip } from './AccountStatusChip';

interface PersonRowProps {
  user: User;
  onPress: () => void;
}

export function PersonRow({ user, onPress }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const hasStatus = !user.active || user.accountStatus !== 'ready';
  return (
    <ListRow leading={<Avatar name={user.fullName} />} title={user.fullName} onPress={onPress}>
      <Text variant="secondary" numberOfLines={1}>
        {t(`common.roles.${user.role}`)} · {user.email}
      </Text>
      {hasStatus && <AccountStatusChip user={user} />}
    </ListRow>
  );
}
