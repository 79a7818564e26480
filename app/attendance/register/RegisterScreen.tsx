import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import type { Loadable } from '@/components/Loadable';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { isConnectionError } from '@/components/useErrorMessage';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildLearnersAtRiskQuery } from '@/domain/attendance/queries';
import { normalizeSearchText } from '@/domain/common/search';
import { RegisterFooter } from './RegisterFooter';
import { RegisterHeader } from './RegisterHeader';
import { RegisterRow } from './RegisterRow';
import { useRegister, type DeviceRegister } from './useRegister';
import { useRegisterEditor } from './useRegisterEditor';

function LoadedRegister({
  register,
  query,
}: {
  register: DeviceRegister;
  query: Loadable<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const editor = useRegisterEditor(register);
  const { session, learners, draft, mode } = editor;
  const summariesAtRisk = useDocuments(buildLearnersAtRiskQuery(session.cohortId)).data;
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const searchTerm = normalizeSearchText(searchText ?? '');
  const matchingLearners = learners.filter(({ learnerName }) =>
    normalizeSearchText(learnerName).includes(searchTerm),
  );
  const hasUnsentWork =
    mode === 'marking' || mode === 'editing' || register.queued.syncStatus === 'waiting';
  const isSyncDeferred = hasUnsentWork && isConnectionError(query.error);
  return (
    <ListScreen
      // A new list starts at the top, where the search field is.
      key={String(isSearching)}
      title={t('attendance.register.title')}
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'attendance.register.closeSearch' : 'common.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
      header={
        <>
          {isSyncDeferred && <Banner tone="offline" message={t('attendance.register.offline')} />}
          {isSearching ? (
            <SearchField
              autoFocus
              label={t('attendance.learners.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : (
            <RegisterHeader editor={editor} />
          )}
        </>
      }
      footer={mode !== 'readOnly' && <RegisterFooter editor={editor} />}
      query={{ ...query, data: matchingLearners }}
      hasStaleBanner={!isSyncDeferred}
      errorTitle={t('attendance.register.loadError')}
      empty={
        searchTerm
          ? {
              icon: 'magnify',
              title: t('attendance.learners.noMatchesTitle'),
              message: t('attendance.learners.noMatchesMessage'),
            }
          : {
              icon: 'account-multiple-outline',
              title: t('attendance.register.emptyTitle'),
              message: t('attendance.register.emptyMessage'),
            }
      }
      getKey={(learner) => learner.enrolmentId}
      renderRow={(learner) => (
        <RegisterRow
          learner={learner}
          draft={draft}
          isEditable={mode === 'editing' || (mode === 'marking' && learner.savedStatus === null)}
          atRiskCounts={summariesAtRisk?.find(({ id }) => id === learner.enrolmentId)?.attendance}
        />
      )}
    />
  );
}

export function RegisterScreen({ route }: RouteProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const registerQuery = useRegister(sessionId);
  return registerQuery.data ? (
    <LoadedRegister key={sessionId} register={registerQuery.data} query={registerQuery} />
  ) : (
    <Screen title={t('attendance.register.title')}>
      <QueryFallback
        query={registerQuery}
        errorTitle={t('attendance.register.loadError')}
        skeletonRowCount={6}
      />
    </Screen>
  );
}
