import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/config/theme';
import { useDocument } from '@/contexts/data/useDocument';
import type { User } from '@/domain/people/types';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const provider = useDocument('providers', user.providerId).data;
  const roleName = t(`common.roles.${user.role}`);
  const hasLargeText = useHasLargeText();
  return (
    <Card fill="hero">
      <Row gap={spacing.card}>
        {!hasLargeText && <Avatar name={user.fullName} size={60} />}
        <Stack flex={1} gap={2}>
          <Text variant="chip" color="heroAccent">
            {provider ? `${roleName} · ${provider.name}` : roleName}
          </Text>
          <Text variant="header" color="onHero">
            {user.fullName}
          </Text>
          <Text variant="secondary" color="onHeroSecondary">
            {user.email}
          </Text>
          {!!user.registrationNumber && (
            <Text variant="secondary" color="onHeroSecondary">
              {t('account.profile.registrationNumber', { number: user.registrationNumber })}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
