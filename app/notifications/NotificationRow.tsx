import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import { getClockTime } from '@/domain/common/time';
import type { Notification } from '@/domain/notifications/types';
import { formatNotificationMessage } from './formatNotificationMessage';
import { NotificationKindTile } from './NotificationKindTile';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, title, read, createdAt } = notification;
  const message = formatNotificationMessage(notification, t);
  const description = `${title}. ${message}`;
  return (
    <ListRow
      leading={<NotificationKindTile kind={kind} />}
      title={title}
      titleColor={read ? 'textSecondary' : 'text'}
      subtitle={message}
      trailing={
        <Stack align="flex-end" gap={spacing.small}>
          <Text variant={read ? 'caption' : 'chip'} color={read ? 'textSecondary' : 'primary'}>
            {getClockTime(createdAt)}
          </Text>
          {!read && <Icon name="circle" size={12} color="primary" />}
        </Stack>
      }
      accessibilityLabel={read ? description : t('notifications.unreadLabel', { description })}
      onPress={onPress}
    />
  );
}
