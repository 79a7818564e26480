import type { ReactElement } from 'react';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Screen } from '@/components/Screen';
import { SignedEntryList } from './SignedEntryList';

export function ApprenticeHoursScreen({ route }: RouteProps<'ApprenticeHours'>): ReactElement {
  const { enrolmentId, learnerName } = route.params;
  return (
    <Screen title={learnerName} isScrollable={false}>
      <SignedEntryList enrolmentId={enrolmentId} />
    </Screen>
  );
}
