import { createHash } from 'node:crypto';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { appendPendingEvents } from '@/domain/audit/appendPendingEvents';
import { parseCsv, runExport } from '@/tests/support/builders/exports';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { createTestServer, createTestServerWithHistory } from '@/tests/support/testServer';
import { exportAuditLog } from './exportAuditLog';

// The recomputation follows docs/audit.md and docs/exports.md, and uses nothing from domain/audit.

const { admin } = sampleUserByRole;

function calculateSha256(text) {
  return createHash('sha256').update(text, 'utf8').digest('hex');
}

function stringifyCanonically(value) {
  if (Array.isArray(value)) {
    return `[${value.map(stringifyCanonically).join(',')}]`;
  }
  if (value === null || typeof value !== 'object') {
    return JSON.stringify(value);
  }
  const members = Object.keys(value)
    .sort()
    .map((key) => `${JSON.stringify(key)}:${stringifyCanonically(value[key])}`);
  return `{${members.join(',')}}`;
}

function recomputeChain(rows) {
  const links = [];
  for (const { action, actorId, entity, entityId, payload, at } of rows) {
    const prevHash = links.at(-1)?.hash ?? '0'.repeat(64);
    const payloadHash = calculateSha256(
      stringifyCanonically({ action, actorId, entity, entityId, payload: JSON.parse(payload) }),
    );
    links.push({ prevHash, payloadHash, hash: calculateSha256(prevHash + payloadHash + at) });
  }
  return links;
}

async function readExportedRows(server) {
  return parseCsv(await runExport(server.database, admin, exportAuditLog));
}

describe('exportAuditLog', () => {
  let server;

  beforeEach(async () => {
    server = await createTestServerWithHistory();
  });

  it('holds hashes that an outsider can recompute', async () => {
    const rows = await readExportedRows(server);
    expect(rows.length).toBeGreaterThan(500);
    expect(rows).toMatchObject(recomputeChain(rows));
  });

  it('gives the hashed value of an escaped cell when its tabs are removed', async () => {
    server = await createTestServer();
    await submitTestEntry(server, { id: '007', task: '=1+1;=2,-3\tRenée' });
    await appendPendingEvents(server.database, admin.providerId);
    const rows = (await readExportedRows(server)).map((row) => ({
      ...row,
      entityId: row.entityId.replaceAll('\t', ''),
      payload: row.payload.replaceAll('\t', ''),
    }));
    expect(rows.at(-1).entityId).toBe('007');
    expect(rows).toMatchObject(recomputeChain(rows));
  });

  it("holds every event up to the chain's head", async () => {
    const links = recomputeChain(await readExportedRows(server));
    expect(await server.getDocument('auditHeads', admin.providerId)).toMatchObject({
      sequenceNumber: links.length,
      hash: links.at(-1).hash,
    });
  });

  it.each([
    ['altered', (payload) => ({ ...payload, label: 'Altered' })],
    ['erased', () => null],
  ])('exposes a payload that was %s in the database', async (_description, changePayload) => {
    const [event] = await server.listDocuments('auditEvents');
    await server.updateDocument('auditEvents', event.id, {
      payload: changePayload(event.payload),
    });
    const rows = await readExportedRows(server);
    const links = recomputeChain(rows);
    const firstMismatch = rows.find((row, index) => row.hash !== links[index].hash);
    expect(firstMismatch.sequenceNumber).toBe(String(event.sequenceNumber));
  });
});
