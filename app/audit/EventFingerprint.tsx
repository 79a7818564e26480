import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import type { AuditEvent } from '@/domain/audit/types';

interface EventFingerprintProps {
  event: AuditEvent;
  isIntact: boolean;
}

/** Groups of 8 characters wrap on a narrow screen and are easier to compare. */
function formatHash(hash: string): string {
  return hash.replace(/.{8}(?!$)/g, '$& ');
}

export function EventFingerprint({ event, isIntact }: EventFingerprintProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap={spacing.small}>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('audit.event.fingerprint')}</Text>
        {isIntact ? (
          <StatusChip tone="success" icon="shield-check" label={t('audit.event.intact')} />
        ) : (
          <StatusChip tone="error" icon="shield-alert" label={t('audit.event.altered')} />
        )}
      </Row>
      <Text variant="caption" selectable>
        {formatHash(event.hash)}
      </Text>
    </Card>
  );
}
