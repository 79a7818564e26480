import { getFunctionsBaseUrl } from '@/dev/ports';
import { commands } from '@/domain/commands/registry';
import { ROLES } from '@/domain/people/types';
import { listInvalidInputs } from '@/tests/support/commandInputs';
import { callFunction, sendCommand } from './support/callables';
import { getIdToken } from './support/idTokens';
import { buildEnrolmentLogEntry, createTestProvider } from './support/testProvider';

const INVALID_INPUT = { status: 400, error: { code: 'common.invalid_input' } };
const idTokenByRole = {};
let provider;

beforeAll(async () => {
  provider = await createTestProvider();
  for (const role of ROLES) {
    idTokenByRole[role] = await getIdToken(await provider.addUser(role));
  }
});

afterEach(async () => {
  expect(await provider.listDocuments('commandReceipts')).toEqual([]);
});

describe('executeCommand', () => {
  it.each(Object.keys(commands))('refuses an invalid field of %s', async (name) => {
    const idToken = idTokenByRole[commands[name].roles[0]];
    const { input } = (await listInvalidInputs(name)).at(-1);
    expect(await sendCommand(idToken, name, input)).toMatchObject(INVALID_INPUT);
  });

  it.each([
    [null],
    ['text'],
    [[]],
    [{ name: 'deleteLogEntry', input: { entryId: 'a' } }],
    [{ commandId: '../users/a', name: 'deleteLogEntry', input: { entryId: 'a' } }],
    [{ commandId: 'a', name: 'constructor', input: {} }],
    [{ commandId: 'a', name: 'deleteLogEntry', input: { entryId: 'a/b/c' } }],
  ])('refuses the request %j', async (request) => {
    const response = await callFunction('executeCommand', request, idTokenByRole.learner);
    expect(response).toMatchObject(INVALID_INPUT);
  });

  it('refuses a body that is not JSON with status 400', async () => {
    const response = await fetch(`${getFunctionsBaseUrl()}/executeCommand`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"data":',
    });
    expect(response.status).toBe(400);
  });

  it('stores text that ends in half of an emoji with a replacement character', async () => {
    const otherProvider = await createTestProvider();
    const { learner, enrolment } = await otherProvider.enrolLearner([
      await otherProvider.addUser('mentor'),
    ]);
    const entry = buildEnrolmentLogEntry(enrolment, { task: 'Brakes 🔧'.slice(0, -1) });
    await sendCommand(await getIdToken(learner), 'submitLogEntry', entry);
    expect(await otherProvider.listDocuments('logEntries')).toMatchObject([
      { task: 'Brakes \uFFFD' },
    ]);
  });
});

describe('verifyAuditChain', () => {
  it.each([
    [null],
    [{ cursor: 'first', checkpoint: null }],
    [{ cursor: null, checkpoint: { sequenceNumber: -1, hash: 'a'.repeat(64) } }],
    [{ cursor: null, checkpoint: { sequenceNumber: 1, hash: 'abc' } }],
  ])('refuses the request %j', async (request) => {
    const response = await callFunction('verifyAuditChain', request, idTokenByRole.admin);
    expect(response).toMatchObject(INVALID_INPUT);
  });
});
