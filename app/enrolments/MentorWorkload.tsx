import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { StatRow } from '@/components/StatRow';
import { combineLoadables } from '@/contexts/data/loadables';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { buildMentorEnrolmentsQuery } from '@/domain/enrolments/queries';
import { buildPendingEntriesQuery } from '@/domain/signOff/queries';

export function MentorWorkload({ mentorId }: { mentorId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workloadQuery = combineLoadables({
    enrolmentCount: useDocumentCount(buildMentorEnrolmentsQuery(mentorId)),
    entryCount: useDocumentCount(buildPendingEntriesQuery(mentorId)),
  });
  return (
    <QueryState
      query={workloadQuery}
      errorTitle={t('enrolments.reassign.loadError')}
      skeletonRowCount={1}
      hasStaleBanner={false}
    >
      {({ enrolmentCount, entryCount }) => (
        <>
          <StatRow
            stats={[
              { label: t('common.tabs.apprentices'), value: enrolmentCount },
              { label: t('enrolments.pendingEntries'), value: entryCount },
            ]}
          />
          {enrolmentCount + entryCount > 0 && (
            <Button
              variant="secondary"
              icon="account-arrow-right-outline"
              label={t('enrolments.reassign.title')}
              onPress={() => navigation.navigate('ReassignMentor', { mentorId })}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
