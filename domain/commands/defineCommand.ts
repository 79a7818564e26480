import type * as z from 'zod/mini';
import type { Command } from './types';

/** Infers the type of execute's input from inputSchema. */
export function defineCommand<Schema extends z.ZodMiniType, Result = null>(
  command: Command<Schema, Result>,
): Command<Schema, Result> {
  return command;
}
