import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import type { User } from '@/domain/people/types';
import { AccountBanner } from './AccountBanner';
import { AccountStatusChip } from './AccountStatusChip';
import { useIdentityNumber } from './useIdentityNumber';
import { ROLE_ICONS } from './useRoleOptions';

export function PersonSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const identityQuery = useIdentityNumber(user.id);
  const identityText = identityQuery.error
    ? t('people.identityNumberUnavailable')
    : identityQuery.data;
  return (
    <>
      <Card>
        <Row>
          <Avatar name={user.fullName} size={56} />
          <Stack flex={1} gap={spacing.tiny}>
            <Text variant="section">{user.fullName}</Text>
            <Row wrap gap={spacing.small}>
              <StatusChip
                tone="figure"
                icon={ROLE_ICONS[user.role]}
                label={t(`common.roles.${user.role}`)}
              />
              <AccountStatusChip user={user} />
            </Row>
          </Stack>
        </Row>
      </Card>
      <AccountBanner user={user} />
      <RowGroup>
        <DetailRow label={t('people.email')} value={user.email} />
        {!!identityText && <DetailRow label={t('people.identityNumber')} value={identityText} />}
        {!!user.registrationNumber && (
          <DetailRow label={t('people.registrationNumber')} value={user.registrationNumber} />
        )}
        {!!user.invitedAt && (
          <DetailRow label={t('people.invitedAt')} value={formatTimestamp(user.invitedAt)} />
        )}
        {user.role !== 'learner' && (
          <DetailRow
            label={t('people.mfa')}
            value={t(user.mfaEnrolled ? 'people.mfaOn' : 'people.mfaNotSetUp')}
          />
        )}
      </RowGroup>
    </>
  );
}
