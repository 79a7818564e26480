import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import { MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import type { Session } from '@/domain/schedule/types';
import { useSeriesScopeChoice } from './useSeriesScopeChoice';

export function SessionAdminActions({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { prompt } = useDialog();
  const { showMessage } = useSnackbar();
  const chooseScope = useSeriesScopeChoice();
  const cancelCommand = useCommand('cancelSession', {
    errorTitle: t('schedule.cancel.error'),
    onSuccess: ({ sessionCount }) =>
      showMessage(t('schedule.cancel.done', { count: sessionCount })),
  });

  async function cancelSession(): Promise<void> {
    const scope = await chooseScope(session);
    if (!scope) {
      return;
    }
    const reason = await prompt({
      title: t('schedule.cancel.title'),
      message: t(
        isRegisterTaken(session) ? 'schedule.cancel.registerMessage' : 'schedule.cancel.message',
      ),
      label: t('schedule.cancel.reason'),
      confirmLabel: t('common.confirm'),
      maxLength: MAX_COMMENT_LENGTH,
    });
    if (reason) {
      cancelCommand.execute({ sessionId: session.id, scope, reason });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('schedule.detail.edit')}
        onPress={() => navigation.navigate('EditSession', { sessionId: session.id })}
      />
      <Button
        variant="destructive"
        icon="cancel"
        label={t('schedule.cancel.action')}
        isLoading={cancelCommand.isPending}
        onPress={() => void cancelSession()}
      />
    </>
  );
}
