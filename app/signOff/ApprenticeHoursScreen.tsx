import type { ReactElement } from 'react';
import { LogbookExportButton } from '@/app/exports/LogbookExportButton';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Screen } from '@/components/Screen';
import { SignedEntryList } from './SignedEntryList';

export function ApprenticeHoursScreen({ route }: RouteProps<'ApprenticeHours'>): ReactElement {
  const { enrolmentId, learnerId, learnerName } = route.params;
  return (
    <Screen
      title={learnerName}
      actions={<LogbookExportButton enrolment={{ id: enrolmentId, learnerId, learnerName }} />}
      isScrollable={false}
    >
      <SignedEntryList enrolmentId={enrolmentId} />
    </Screen>
  );
}
