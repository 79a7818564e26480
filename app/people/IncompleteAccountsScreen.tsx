import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildIncompleteAccountsQuery } from '@/domain/people/queries';
import { PersonRow } from './PersonRow';
import { useRetryAllAccounts } from './useRetryAllAccounts';

export function IncompleteAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accountsQuery = usePagedDocuments(buildIncompleteAccountsQuery());
  const { retryAll, isPending } = useRetryAllAccounts();
  const hasAccounts = !!accountsQuery.data?.length;
  return (
    <ListScreen
      title={t('people.incomplete.title')}
      header={hasAccounts && <Banner tone="warning" message={t('people.incomplete.notice')} />}
      footer={
        hasAccounts && (
          <Button
            icon="refresh"
            label={t('people.incomplete.retryAll')}
            isLoading={isPending}
            onPress={retryAll}
          />
        )
      }
      query={accountsQuery}
      errorTitle={t('people.loadError')}
      empty={{
        icon: 'email-check-outline',
        tone: 'success',
        title: t('people.incomplete.emptyTitle'),
        message: t('people.incomplete.emptyMessage'),
      }}
      getKey={(user) => user.id}
      renderRow={(user) => (
        <PersonRow
          user={user}
          onPress={() => navigation.navigate('PersonDetail', { userId: user.id })}
        />
      )}
    />
  );
}
