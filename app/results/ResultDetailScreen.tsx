import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { AttemptList } from './AttemptList';

/** The target of a result's notification. It reads no module, so it opens for an archived one too. */
export function ResultDetailScreen({ route }: RouteProps<'ResultDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resultQuery = useRequiredDocument('moduleResults', route.params.resultId);
  return (
    <Screen title={t('results.moduleResult')} onRefresh={resultQuery.refetch}>
      <QueryState query={resultQuery} errorTitle={t('results.loadError')}>
        {(result) => (
          <>
            <HeroCard
              overline={t(`common.moduleKinds.${result.moduleKind}`)}
              title={result.moduleTitle}
              subtitle={t('learning.codeAndCredits', {
                code: result.moduleCode,
                count: result.credits,
              })}
            />
            <AttemptList learnerModule={result} />
            <Button
              variant="secondary"
              label={t('results.seeAllResults')}
              onPress={() =>
                navigation.navigate('LearnerResults', { enrolmentId: result.enrolmentId })
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
