import type * as z from 'zod/mini';
import type { AuditEntry } from '@/domain/audit/types';
import type { RandomSource } from '@/domain/common/random';
import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';
import type { CollectionName } from '@/domain/database/collections';
import type { DocumentReader } from '@/domain/database/reader';
import type { Write } from '@/domain/database/writes';
import type { AccountEffect } from '@/domain/people/accountEffects';
import type { Role, User } from '@/domain/people/types';

export interface CommandContext {
  actor: User;
  /** The server's clock. */
  now: Date;
  random: RandomSource;
  /** Reads the actor's provider inside the command's transaction. */
  reader: DocumentReader;
  /** Covers every provider, because Firebase Auth allows one account per email address. */
  isEmailInUse(email: string): Promise<boolean>;
}

export interface CommandOutcome<Result = null> {
  writes: Write[];
  /** One for each changed entity. A command that writes must report at least one. */
  auditEntries: AuditEntry[];
  /** Auth and SMTP work, which runs after the commit and again on a retry if it failed. */
  effects?: AccountEffect[];
  result?: Result;
}

export interface Command<Schema extends z.ZodMiniType = z.ZodMiniType, Result = unknown> {
  roles: readonly Role[];
  inputSchema: Schema;
  execute(input: z.output<Schema>, context: CommandContext): Promise<CommandOutcome<Result>>;
}

export interface CommandResponse<Result = unknown> {
  result: Result;
  /** Tells the app which cached queries are out of date. */
  changedCollections: CollectionName[];
}

/** Proof that a command was applied. The document id is `${userId}_${commandId}`. */
export interface CommandReceipt extends ProviderDocument {
  response: CommandResponse;
  pendingEffects: AccountEffect[];
  createdAt: Timestamp;
}
