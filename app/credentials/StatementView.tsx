import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { HeroCard } from '@/components/HeroCard';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import { formatAssessor } from '@/domain/credentials/statementHtml';
import type { PublicStatement } from '@/domain/credentials/types';
import { StatementResultRow } from './StatementResultRow';

interface StatementViewProps {
  statement: Omit<PublicStatement, 'issuedAt'>;
  /** Centred in a card that continues the header. */
  children?: ReactNode;
}

/** A statement's content, for its preview, its detail screen and its verification. */
export function StatementView({ statement, children }: StatementViewProps): ReactElement {
  const { t } = useTranslation();
  const level = t('results.nqfLevel', { level: statement.nqfLevel });
  return (
    <>
      <View>
        <HeroCard
          overline={statement.providerName}
          title={statement.learnerName}
          subtitle={`${statement.programmeTitle} · ${level}`}
          style={[styles.header, !!children && styles.joinedHeader]}
        />
        {!!children && (
          <Card gap={spacing.small} style={styles.joinedCard}>
            {children}
          </Card>
        )}
      </View>
      <SectionHeader
        title={t('results.title')}
        detail={t('results.credits', { count: statement.creditsEarned })}
      />
      <RowGroup>
        {statement.results.map((result) => (
          <StatementResultRow key={result.moduleId} result={result} />
        ))}
      </RowGroup>
      <SectionHeader title={t('results.details')} />
      <RowGroup>
        <DetailRow label={t('results.qualificationCode')} value={statement.qualificationCode} />
        <DetailRow
          label={t('credentials.creditsRequired')}
          value={String(statement.creditsRequired)}
        />
        <DetailRow label={t('credentials.accreditationNo')} value={statement.accreditationNo} />
        <DetailRow
          label={t('common.roles.assessor')}
          value={formatAssessor(statement.issuerName, statement.issuerRegistrationNumber)}
        />
      </RowGroup>
      <Text variant="secondary">{t('credentials.disclaimer')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.gutter },
  joinedHeader: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  joinedCard: {
    alignItems: 'center',
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
