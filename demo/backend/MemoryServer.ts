import { handleOwnerWrite, type OwnerDocument } from '@/domain/commands/handleOwnerWrite';
import { runCommand } from '@/domain/commands/runCommand';
import type { CommandResponse } from '@/domain/commands/types';
import { createId, type RandomSource } from '@/domain/common/random';
import type { OwnerWrite } from '@/domain/database/ownerWrites';
import { requireDocument } from '@/domain/database/reader';
import { runAccountEffects, type AccountGateway } from '@/domain/people/accountEffects';
import { memoryAccountGateway } from './memoryAccountGateway';
import { MemoryDatabase } from './MemoryDatabase';

/** Runs the server's commands and owner-write handlers on a database in memory. */
export class MemoryServer {
  readonly database = new MemoryDatabase();
  accountGateway: AccountGateway = memoryAccountGateway;

  constructor(readonly random: RandomSource) {}

  async executeCommand(actorId: string, request: unknown, now: Date): Promise<CommandResponse> {
    const { database, random } = this;
    const actor = await requireDocument(database, 'users', actorId);
    return runCommand(request, {
      database,
      actor,
      now,
      random,
      runEffects: (effects) =>
        runAccountEffects(effects, { database, gateway: this.accountGateway, now }),
    });
  }

  async applyOwnerWrite(write: OwnerWrite, now: Date): Promise<void> {
    await this.database.commitWrites([write]);
    const document = await requireDocument(this.database, write.collection, write.id);
    const ownerDocument = { collection: write.collection, document } as OwnerDocument;
    await handleOwnerWrite(this.database, createId(this.random), ownerDocument, now);
  }
}
