import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import type { Statement } from '@/domain/credentials/types';

/** The menu of a statement that is not revoked. */
export function StatementActions({ statement }: { statement: Statement }): ReactElement {
  const { id: statementId, enrolmentId, verifyCode } = statement;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { prompt } = useDialog();
  const { showMessage } = useSnackbar();
  const revocation = useCommand('revokeStatement', {
    errorTitle: t('credentials.revoke.error'),
    onSuccess: () => showMessage(t('credentials.revoke.done')),
  });

  async function revokeStatement(): Promise<void> {
    const reason = await prompt({
      title: t('credentials.revoke.title'),
      message: t('credentials.revoke.message'),
      label: t('credentials.revoke.reason'),
      confirmLabel: t('credentials.revoke.action'),
      maxLength: MAX_COMMENT_LENGTH,
      isMultiline: true,
    });
    if (reason) {
      revocation.execute({ statementId, reason });
    }
  }

  const verifyAction: MenuAction = {
    label: t('credentials.verifyThis'),
    icon: 'shield-check-outline',
    onPress: () => navigation.navigate('StatementVerification', { verifyCode }),
  };
  const assessorActions: MenuAction[] = [
    {
      label: t('credentials.reissue'),
      icon: 'file-replace-outline',
      onPress: () =>
        navigation.navigate('StatementPreview', { enrolmentId, replacedStatementId: statementId }),
    },
    {
      label: t('credentials.revoke.action'),
      icon: 'cancel',
      isDestructive: true,
      onPress: () => void revokeStatement(),
    },
  ];
  return (
    <ActionMenu
      actions={user.role === 'assessor' ? [verifyAction, ...assessorActions] : [verifyAction]}
    />
  );
}
