import { useTranslation } from 'react-i18next';
import { useCommand, type CommandState } from '@/contexts/data/useCommand';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { User } from '@/domain/people/types';
import { createDocumentOptions } from '@/services/cache/queryOptions';

type AccountCommandName =
  'deactivateUser' | 'reactivateUser' | 'resendInvitation' | 'resetMfa' | 'setUserRole';

/** Reports success only when the Auth and SMTP work that follows the command has succeeded too. */
export function useAccountCommand<Name extends AccountCommandName>(name: Name): CommandState<Name> {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { queryClient, reader } = useSession().session;
  const actionName: AccountCommandName = name;

  function showOutcome(userId: string): void {
    const { queryKey } = createDocumentOptions(reader, 'users', userId);
    const user = queryClient.getQueryData<User>(queryKey);
    showMessage(
      user?.active && user.accountStatus !== 'ready'
        ? t(`people.accountStatuses.${user.accountStatus}.message`)
        : t(`people.actions.${actionName}.success`),
    );
  }

  return useCommand(name, {
    errorTitle: t(`people.actions.${actionName}.error`),
    onSuccess: (_result, { userId }) => showOutcome(userId),
  });
}
