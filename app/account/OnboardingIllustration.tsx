import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Gauge } from '@/components/Gauge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { StatusChip } from '@/components/StatusChip';
import { SyncBadge } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';

export const ONBOARDING_PAGES = ['progress', 'evidence', 'offline'] as const;

/** A picture of the feature, drawn with the components that the learner will meet. */
export function OnboardingIllustration({
  page,
}: {
  page: (typeof ONBOARDING_PAGES)[number];
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.onboarding.examples' });
  switch (page) {
    case 'progress':
      return (
        <Row align="stretch">
          <Card gap={spacing.tiny} style={styles.gaugeCard}>
            <Gauge percent={62} valueText="62%" label={t('course')} />
            <Text variant="bodyStrong" align="center">
              {t('course')}
            </Text>
          </Card>
          <Card gap={spacing.tiny} style={styles.gaugeCard}>
            <Gauge
              percent={87.5}
              valueText="87.5%"
              label={t('attendance')}
              color="success"
              thresholdPercent={75}
            />
            <Text variant="bodyStrong" align="center">
              {t('attendance')}
            </Text>
          </Card>
        </Row>
      );
    case 'evidence':
      return (
        <Card>
          <Row gap={spacing.small}>
            <IconTile icon="camera-outline" size={72} />
            <IconTile icon="car-brake-alert" tone="figure" size={72} />
            <IconTile icon="wrench-outline" tone="figure" size={72} />
          </Row>
          <ListRow isFlush title={t('brakeTask')}>
            <StatusChip tone="success" icon="check" label={t('competent')} />
          </ListRow>
        </Card>
      );
    case 'offline':
      return (
        <RowGroup>
          <ListRow leading={<IconTile icon="clock-outline" />} title={t('clutchTask')}>
            <SyncBadge status="waiting" />
          </ListRow>
          <ListRow
            leading={<IconTile icon="clock-check-outline" tone="success" />}
            title={t('brakeTask')}
          >
            <StatusChip tone="success" icon="lock" label={t('approved')} />
          </ListRow>
        </RowGroup>
      );
  }
}

const styles = StyleSheet.create({
  gaugeCard: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.large,
  },
});
