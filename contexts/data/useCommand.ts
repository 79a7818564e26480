import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { CommandInput, CommandName, CommandResult } from '@/domain/commands/registry';
import { isSessionError, isTransientError } from '@/domain/common/errors';
import { createId } from '@/domain/common/random';

interface CommandOptions<Name extends CommandName> {
  /** Names the action, such as "We couldn’t approve these hours". */
  errorTitle: string;
  /** Runs after the affected queries have reloaded. */
  onSuccess?(result: CommandResult<Name>, input: CommandInput<Name>): void;
}

export interface CommandState<Name extends CommandName> {
  execute(input: CommandInput<Name>): void;
  isPending: boolean;
  error: unknown;
}

/** For a command that needs the server's answer at once. A failure shows in the snackbar. */
export function useCommand<Name extends CommandName>(
  name: Name,
  { errorTitle, onSuccess }: CommandOptions<Name>,
): CommandState<Name> {
  const { commands, haptics, random } = useServices();
  const { session } = useSession();
  const { showError } = useSnackbar();
  // The server may have applied a request whose response was lost, so a repeat keeps its commandId.
  const unconfirmedCommandIds = useRef(new Map<string, string>());

  async function sendCommand(input: CommandInput<Name>): Promise<CommandResult<Name>> {
    const inputKey = hashKey([name, input]);
    const commandId = unconfirmedCommandIds.current.get(inputKey) ?? createId(random);
    unconfirmedCommandIds.current.set(inputKey, commandId);
    const response = await commands.execute({ commandId, name, input });
    unconfirmedCommandIds.current.delete(inputKey);
    await session.refreshCollections(response.changedCollections);
    return response.result as CommandResult<Name>;
  }

  const { mutateAsync, isPending, error } = useMutation({ mutationFn: sendCommand });

  function handleError(commandError: unknown, retry: () => void): void {
    if (isTransientError(commandError)) {
      showError({ title: errorTitle, error: commandError, onRetry: retry });
    } else if (!isSessionError(commandError)) {
      showError({ title: errorTitle, error: commandError });
      // A refusal usually means that the screen showed a record which has since changed.
      void session.synchronize();
    }
  }

  function execute(input: CommandInput<Name>): void {
    mutateAsync(input).then(
      (result) => {
        haptics.signalSuccess();
        onSuccess?.(result, input);
      },
      (commandError) => handleError(commandError, () => execute(input)),
    );
  }

  return { execute, isPending, error };
}
