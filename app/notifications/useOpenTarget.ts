import { useAppNavigation, type AppNavigation } from '@/app/navigation/useAppNavigation';
import { useUserPreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import type { NotificationTarget } from '@/domain/notifications/types';
import type { Role } from '@/domain/people/types';

function navigateToTarget(
  navigation: AppNavigation,
  { refCollection, refId }: NotificationTarget,
  role: Role,
): void {
  switch (refCollection) {
    case 'sessions':
      return navigation.navigate('SessionDetail', { sessionId: refId });
    case 'evidence':
      return role === 'assessor'
        ? navigation.popTo('Tabs', { screen: 'EvidenceQueue' })
        : navigation.navigate('EvidenceDetail', { evidenceId: refId });
    case 'moduleResults':
      return navigation.navigate('ResultDetail', { resultId: refId });
    case 'statements':
      return navigation.navigate('StatementDetail', { statementId: refId });
    case 'learnerDocuments':
      return role === 'admin'
        ? navigation.navigate('DocumentReview', { documentId: refId })
        : navigation.navigate('Documents');
    case 'logEntries':
      return role === 'mentor'
        ? navigation.popTo('Tabs', { screen: 'SignOff' })
        : navigation.navigate('LogEntryDetail', { entryId: refId });
  }
}

/** Opens a notification's record, after switching a learner to the enrolment that it belongs to. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  const { role } = useSession().user;
  const [, updatePreferences] = useUserPreferences();
  return (target) => {
    if (role === 'learner' && target.enrolmentId)
      updatePreferences({ selectedEnrolmentId: target.enrolmentId });
    navigateToTarget(navigation, target, role);
  };
}
