import type { CommandRequest } from '@/domain/commands/registry';
import type { CommandResponse } from '@/domain/commands/types';

export interface CommandClient {
  /** Safe to repeat with the same commandId: the server applies it once. */
  execute(request: CommandRequest): Promise<CommandResponse>;
}
