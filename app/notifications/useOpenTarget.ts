import { useTranslation } from 'react-i18next';
import { useAppNavigation, type AppNavigation } from '@/app/navigation/useAppNavigation';
import { useUserPreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { NotificationTarget } from '@/domain/notifications/types';
import type { Role } from '@/domain/people/types';

type NavigationActions = Partial<Record<NotificationTarget['refCollection'], () => void>>;

function createActionsByRole(
  navigation: AppNavigation,
  refId: string,
): Record<Role, NavigationActions> {
  const openSession = (): void => navigation.navigate('SessionDetail', { sessionId: refId });
  return {
    learner: {
      sessions: openSession,
      evidence: () => navigation.navigate('EvidenceDetail', { evidenceId: refId }),
      moduleResults: () => navigation.navigate('ResultDetail', { resultId: refId }),
      statements: () => navigation.navigate('StatementDetail', { statementId: refId }),
      learnerDocuments: () => navigation.navigate('Documents'),
      logEntries: () => navigation.navigate('LogEntryDetail', { entryId: refId }),
    },
    facilitator: { sessions: openSession },
    assessor: { evidence: () => navigation.popTo('Tabs', { screen: 'EvidenceQueue' }) },
    mentor: { logEntries: () => navigation.popTo('Tabs', { screen: 'SignOff' }) },
    admin: { learnerDocuments: () => navigation.navigate('DocumentReview', { documentId: refId }) },
  };
}

/** Opens a notification's record, after switching a learner to the enrolment that it belongs to. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useSession().user;
  const { showMessage } = useSnackbar();
  const [, updatePreferences] = useUserPreferences();
  return ({ refCollection, refId, enrolmentId }) => {
    const openRecord = createActionsByRole(navigation, refId)[role][refCollection];
    if (!openRecord) {
      // The user received the notification in an earlier role.
      showMessage(t('common.errors.not_found'));
      return;
    }
    if (role === 'learner' && enrolmentId) {
      updatePreferences({ selectedEnrolmentId: enrolmentId });
    }
    openRecord();
  };
}
