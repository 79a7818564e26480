import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { createId } from '@/domain/common/random';
import { iteratePages } from '@/domain/database/reader';
import { MAX_RETRY_USER_COUNT } from '@/domain/people/invitations';
import { buildIncompleteAccountsQuery } from '@/domain/people/queries';

/** Retries every incomplete account, a page at a time, so accounts that fail again block no others. */
export function useRetryAllAccounts(): { retryAll: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { commands, random } = useServices();
  const { session } = useSession();
  const { showError, showMessage } = useSnackbar();

  /** Resolves with the number of accounts that are still incomplete. */
  async function retryPages(): Promise<number> {
    const query = buildIncompleteAccountsQuery();
    for await (const users of iteratePages(session.reader, query, MAX_RETRY_USER_COUNT)) {
      const input = { userIds: users.map((user) => user.id) };
      await commands.execute({ commandId: createId(random), name: 'retryAccountSetup', input });
      await session.refreshCollections(['users']);
    }
    return session.reader.countDocuments(query);
  }

  const { mutateAsync, isPending } = useMutation({ mutationFn: retryPages });

  function retryAll(): void {
    mutateAsync().then(
      (count) => count > 0 && showMessage(t('people.incomplete.remaining', { count })),
      (error) => showError({ title: t('people.retryError'), error, onRetry: retryAll }),
    );
  }

  return { retryAll, isPending };
}
