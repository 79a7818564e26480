import type { CommandInput, CommandName } from '@/domain/commands/registry';
import type { ErrorDetails } from '@/domain/common/errors';
import type { Timestamp } from '@/domain/common/time';
import type { OwnerWrite } from '@/domain/database/ownerWrites';
import type { MediaReference } from '@/domain/media/schemas';
import type { AnyFile } from '@/domain/media/types';

export type CommandOperation<Name extends CommandName = CommandName> = {
  [EachName in Name]: { type: 'command'; name: EachName; input: CommandInput<EachName> };
}[Name];

export interface OwnerWriteOperation {
  type: 'ownerWrite';
  write: OwnerWrite;
}

/** The commands whose input has a `media` field. */
export type UploadCommandName = {
  [Name in CommandName]: CommandInput<Name> extends { media: MediaReference[] } ? Name : never;
}[CommandName];

export interface UploadState {
  uploadId: string;
  confirmedOffset: number;
  isComplete: boolean;
}

/** Uploads the local ones among files, then runs a command with all of files as its `media`. */
export interface UploadOperation<Name extends CommandName = CommandName> {
  type: 'upload';
  name: Name;
  input: Omit<CommandInput<Name>, 'media'>;
  files: AnyFile[];
  uploadsByPath: Record<string, UploadState>;
}

export type SyncOperation = CommandOperation | OwnerWriteOperation | UploadOperation;

export type SyncEntityKind =
  | 'logEntry'
  | 'register'
  | 'evidence'
  | 'document'
  | 'lesson'
  | 'lessonProgress'
  | 'notification'
  | 'settings';

export interface SyncRequest<Operation = SyncOperation> {
  /** Items with the same entityKind and entityId are sent in order. */
  entityKind: SyncEntityKind;
  entityId: string;
  /** The entity's display name. */
  label: string;
  operation: Operation;
}

export interface SyncItem<Operation = SyncOperation> extends SyncRequest<Operation> {
  /** Also the commandId, which lets the server recognise a repeat. */
  id: string;
  sequenceNumber: number;
  createdAt: Timestamp;
  status: 'waiting' | 'failed';
  /** Why a failed item was refused. */
  error: ErrorDetails | null;
}

export interface SendContext {
  /** Aborts when the item is discarded or the queue stops. */
  signal: AbortSignal;
  /** Persists the progress of an operation that takes several requests. */
  saveOperation(operation: SyncOperation): Promise<void>;
}

export interface SyncTransport {
  /** Resolves once the server has confirmed the item. */
  sendItem(item: SyncItem, context: SendContext): Promise<void>;
  /** Items of one channel are sent one at a time, and channels do not wait for each other. */
  getChannel(item: SyncItem): string;
}
