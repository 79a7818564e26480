import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SignedEntryList } from './SignedEntryList';

export function SignOffHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('signOff.historyTitle')} isScrollable={false}>
      <SignedEntryList />
    </Screen>
  );
}
