import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

const SECTIONS = [
  { key: 'collected', icon: 'folder-account-outline' },
  { key: 'access', icon: 'eye-outline' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'phone', icon: 'cellphone' },
  { key: 'rights', icon: 'scale-balance' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <Text>{t('settings.privacy.introduction')}</Text>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key}>
          <ListRow
            isFlush
            leading={<IconTile icon={icon} tone="figure" />}
            title={t(`settings.privacy.${key}.title`)}
          />
          <Text color="textSecondary">{t(`settings.privacy.${key}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
