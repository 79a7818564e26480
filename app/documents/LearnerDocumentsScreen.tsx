import type { ReactElement } from 'react';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { ChecklistScreen } from './ChecklistScreen';

export function LearnerDocumentsScreen({ route }: RouteProps<'LearnerDocuments'>): ReactElement {
  return <ChecklistScreen enrolmentId={route.params.enrolmentId} />;
}
