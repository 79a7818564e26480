import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useCommand, type CommandState } from '@/contexts/data/useCommand';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useDiscardConfirmation } from '@/contexts/useDiscardConfirmation';
import type { CommandName, CommandResult } from '@/domain/commands/registry';

interface FormCommandOptions<Name extends CommandName> {
  isDirty: boolean;
  errorTitle: string;
  /** Defaults to going back. */
  leaveForm?(result: CommandResult<Name>): void;
}

/** A command that saves a form: leaving asks first while isDirty, and success closes the form. */
export function useFormCommand<Name extends CommandName>(
  name: Name,
  { isDirty, errorTitle, leaveForm }: FormCommandOptions<Name>,
): CommandState<Name> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useSnackbar();
  const { allowLeaving } = useDiscardConfirmation(isDirty);
  return useCommand(name, {
    errorTitle,
    onSuccess(result) {
      showMessage(t('common.saved'));
      // The user may have left during the request, or retried it from another screen's snackbar.
      if (!navigation.isFocused()) {
        return;
      }
      allowLeaving();
      if (leaveForm) {
        leaveForm(result);
      } else {
        navigation.goBack();
      }
    },
  });
}
