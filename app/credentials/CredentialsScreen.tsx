import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { ScanButton } from './ScanButton';
import { StatementCard } from './StatementCard';
import { useLearnerStatements } from './useStatements';

export function CredentialsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const statementsQuery = useLearnerStatements(useSession().user.id);
  return (
    <ListScreen
      title={t('credentials.title')}
      actions={<ScanButton />}
      header={
        !!statementsQuery.data?.length && (
          <Text variant="secondary">{t('credentials.listHint')}</Text>
        )
      }
      layout="cards"
      query={statementsQuery}
      errorTitle={t('credentials.listError')}
      empty={{
        icon: 'certificate-outline',
        title: t('credentials.emptyTitle'),
        message: t('credentials.emptyMessage'),
        action: {
          label: t('credentials.seeProgress'),
          onPress: () => navigation.navigate('Enrolment'),
        },
      }}
      getKey={(statement) => statement.id}
      renderRow={(statement) => <StatementCard statement={statement} />}
    />
  );
}
