import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

const TIPS = [
  ['light', 'white-balance-sunny'],
  ['corners', 'crop-free'],
  ['legible', 'text-search'],
] as const satisfies [string, IconName][];

export function PhotoTips(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="bodyStrong">{t('documents.tips.title')}</Text>
      {TIPS.map(([tipName, icon]) => (
        <Row key={tipName}>
          <Icon name={icon} size={20} color="figure" />
          <Text variant="secondary" style={{ flex: 1 }}>
            {t(`documents.tips.${tipName}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
