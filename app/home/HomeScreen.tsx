import type { ReactElement } from 'react';
import { HeroScreen } from '@/components/HeroScreen';
import { EnrolmentGate } from './EnrolmentGate';

export function HomeScreen(): ReactElement {
  return (
    <EnrolmentGate title="" errorTitle="">
      {(enrolment) => <HeroScreen title={enrolment.programmeTitle} />}
    </EnrolmentGate>
  );
}
