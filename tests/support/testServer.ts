import { randomBytes } from 'node:crypto';
import { MemoryServer } from '@/demo/backend/MemoryServer';
import { createSampleServer, createSampleSetupWrites } from '@/demo/sampleData/createSampleServer';
import type { CommandInput, CommandName, CommandResult } from '@/domain/commands/registry';
import { createId } from '@/domain/common/random';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { requireDocument } from '@/domain/database/reader';
import { setDocument, updateDocument } from '@/domain/database/writes';

/** Friday 8 January 2027, 09:00 in South Africa. */
export const NOW = new Date('2027-01-08T07:00:00.000Z');

export const testRandom = {
  getBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
};

/** The in-memory server, with a clock that a test can move and shorthand for commands and reads. */
export class TestServer extends MemoryServer {
  now = NOW;

  constructor() {
    super(testRandom);
  }

  async runCommand<Name extends CommandName>(
    actor: { id: string },
    name: Name,
    input: CommandInput<Name>,
    commandId = createId(testRandom),
  ) {
    const response = await this.executeCommand(actor.id, { commandId, name, input }, this.now);
    return response.result as CommandResult<Name>;
  }

  getDocument<Collection extends CollectionName>(collection: Collection, id: string) {
    return requireDocument(this.database, collection, id);
  }

  listDocuments<Collection extends CollectionName>(collection: Collection) {
    return this.database.listDocuments({ collection, filters: [] });
  }

  setDocument<Collection extends CollectionName>(
    collection: Collection,
    document: DocumentOf<Collection>,
  ) {
    return this.database.commitWrites([setDocument(collection, document)]);
  }

  updateDocument<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: Partial<DocumentOf<Collection>>,
  ) {
    return this.database.commitWrites([updateDocument(collection, id, fields)]);
  }
}

/** Holds the sample provider's people, modules and enrolments, and no training records. */
export async function createTestServer() {
  const server = new TestServer();
  await server.database.commitWrites(createSampleSetupWrites(NOW));
  return server;
}

let sampleServer: Promise<MemoryServer> | undefined;

/** Holds the whole sample data set of demo mode. */
export async function createTestServerWithHistory() {
  sampleServer ??= createSampleServer(NOW, testRandom);
  const server = new TestServer();
  await server.database.commitWrites((await sampleServer).database.exportWrites());
  return server;
}
