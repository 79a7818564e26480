import * as z from 'zod/mini';
import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import { removeDuplicates } from '@/domain/common/arrays';
import { parseInput } from '@/domain/common/parseInput';
import type { RandomSource } from '@/domain/common/random';
import { idSchema } from '@/domain/common/schemas';
import { hasDocuments, restrictReaderToProvider } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { AccountEffect } from '@/domain/people/accountEffects';
import { buildUserByEmailQuery } from '@/domain/people/queries';
import type { User } from '@/domain/people/types';
import { assertRole } from './authorization';
import { commands, type CommandName } from './registry';
import type { Command, CommandOutcome, CommandReceipt, CommandResponse } from './types';

export interface CommandEnvironment {
  database: ServerDatabase;
  /** The authenticated, active user who sent the request. */
  actor: User;
  now: Date;
  random: RandomSource;
  runEffects(effects: AccountEffect[]): Promise<void>;
}

const requestSchema = z.object({
  commandId: idSchema,
  name: z.enum(Object.keys(commands) as CommandName[]),
  input: z.unknown(),
});

function createAuditWrites(
  receiptId: string,
  outcome: CommandOutcome<unknown>,
  { actor, now }: CommandEnvironment,
): Write[] {
  if (outcome.writes.length > 0 && outcome.auditEntries.length === 0) {
    throw new Error(
      `receiptId ${receiptId} has ${outcome.writes.length} writes and no auditEntries`,
    );
  }
  return outcome.auditEntries.map((entry, entryIndex) =>
    createPendingEventWrite(`${receiptId}_${entryIndex}`, entry, actor, now),
  );
}

/** Validates and applies a request once per user and commandId; a repeat gets the first response. */
export async function runCommand(
  request: unknown,
  environment: CommandEnvironment,
): Promise<CommandResponse> {
  const { database, actor, now, random } = environment;
  const { commandId, name, input } = parseInput(requestSchema, request);
  const command: Command = commands[name];
  assertRole(actor, command.roles);
  const parsedInput = parseInput(command.inputSchema, input);
  const receiptId = `${actor.id}_${commandId}`;

  const receipt = await database.runTransaction(async (transactionReader) => {
    const reader = restrictReaderToProvider(transactionReader, actor.providerId);
    const existingReceipt = await reader.getDocument('commandReceipts', receiptId);
    if (existingReceipt) {
      return { writes: [], result: existingReceipt };
    }
    const outcome = await command.execute(parsedInput, {
      actor,
      now,
      random,
      reader,
      isEmailInUse: (email) => hasDocuments(transactionReader, buildUserByEmailQuery(email)),
    });
    const writes = [...outcome.writes, ...createAuditWrites(receiptId, outcome, environment)];
    const newReceipt: CommandReceipt = {
      id: receiptId,
      providerId: actor.providerId,
      response: {
        result: outcome.result ?? null,
        changedCollections: removeDuplicates(writes.map((write) => write.collection)),
      },
      pendingEffects: outcome.effects ?? [],
      createdAt: now.toISOString(),
    };
    return { writes: [...writes, setDocument('commandReceipts', newReceipt)], result: newReceipt };
  });

  if (receipt.pendingEffects.length > 0) {
    await environment.runEffects(receipt.pendingEffects);
    await database.commitWrites([
      updateDocument('commandReceipts', receiptId, { pendingEffects: [] }),
    ]);
  }
  return receipt.response;
}
