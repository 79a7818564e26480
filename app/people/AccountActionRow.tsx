import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

interface AccountActionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isDestructive?: boolean;
  isPending: boolean;
  onPress: () => void;
}

export function AccountActionRow({
  icon,
  title,
  subtitle,
  isDestructive,
  isPending,
  onPress,
}: AccountActionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'figure'} />}
      title={title}
      titleColor={isDestructive ? 'error' : undefined}
      subtitle={subtitle}
      trailing={isPending && <ActivityIndicator aria-label={t('common.loading')} />}
      onPress={isPending ? undefined : onPress}
    />
  );
}
