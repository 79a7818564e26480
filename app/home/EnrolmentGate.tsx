import { Fragment, type ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { Enrolment } from '@/domain/enrolments/types';
import { NoEnrolmentState } from './NoEnrolmentState';
import { useCurrentEnrolment } from './useEnrolments';

interface EnrolmentGateProps {
  title: string;
  errorTitle: string;
  children: (enrolment: Enrolment) => ReactElement;
}

/** Renders a learner's screen once the current enrolment is known, and its states until then. */
export function EnrolmentGate({ title, errorTitle, children }: EnrolmentGateProps): ReactElement {
  const enrolmentQuery = useCurrentEnrolment();
  const enrolment = enrolmentQuery.data;
  if (enrolment) {
    return <Fragment key={enrolment.id}>{children(enrolment)}</Fragment>;
  }
  return (
    <Screen title={title} onRefresh={enrolmentQuery.refetch}>
      <QueryState query={enrolmentQuery} errorTitle={errorTitle}>
        {() => <NoEnrolmentState />}
      </QueryState>
    </Screen>
  );
}
