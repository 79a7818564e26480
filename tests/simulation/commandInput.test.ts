import * as fc from 'fast-check';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { commands } from '@/domain/commands/registry';
import { runCommand } from '@/domain/commands/runCommand';
import { AppError } from '@/domain/common/errors';
import { englishMessages } from '@/locales/en';
import {
  createInputArbitrary,
  getInputJsonSchema,
  listInvalidInputs,
} from '@/tests/support/commandInputs';
import { createTestServerWithHistory, NOW, testRandom } from '@/tests/support/testServer';

const RUN_COUNT = Number(process.env.INPUT_RUN_COUNT ?? 200);

/** The collection that a field such as `newMentorId` or `entryIds` refers to. */
const COLLECTION_BY_NOUN = {
  cohort: 'cohorts',
  document: 'learnerDocuments',
  enrolment: 'enrolments',
  entry: 'logEntries',
  evidence: 'evidence',
  facilitator: 'users',
  learner: 'users',
  lesson: 'lessons',
  mentor: 'users',
  module: 'modules',
  programme: 'programmes',
  session: 'sessions',
  statement: 'statements',
  type: 'documentTypes',
  user: 'users',
};

let server;

beforeAll(async () => {
  server = await createTestServerWithHistory();
});

function getStoredIds(fieldName) {
  const noun = /([A-Z]?[a-z]+)Ids?$/.exec(fieldName)?.[1].toLowerCase();
  return server.database
    .exportWrites()
    .filter(({ collection }) => collection === COLLECTION_BY_NOUN[noun])
    .map(({ id }) => id);
}

/** Runs a command on the sample history and returns its writes without committing them. */
async function tryCommand(name, input) {
  const attempt = { error: null, writes: [], hasUsedDatabase: false };
  const database = {
    async runTransaction(execute) {
      attempt.hasUsedDatabase = true;
      const { writes, result } = await execute(server.database);
      attempt.writes.push(...writes);
      return result;
    },
    commitWrites: async (writes) => attempt.writes.push(...writes),
  };
  const actor = sampleUserByRole[commands[name].roles.at(-1)];
  const environment = { database, actor, now: NOW, random: testRandom, runEffects: async () => {} };
  await runCommand({ commandId: 'generated', name, input }, environment).catch((error) => {
    attempt.error = error;
  });
  return attempt;
}

function expectTranslatedRefusal({ error, writes }) {
  if (!(error instanceof AppError)) throw error;
  const [area, errorName] = error.code.split('.');
  expect(englishMessages).toHaveProperty([area, 'errors', errorName]);
  expect(writes).toEqual([]);
}

/** Firestore refuses undefined and half of a surrogate pair. NaN and Infinity would corrupt a total. */
function expectStorableWrites({ writes }) {
  const json = JSON.stringify(writes);
  expect(JSON.parse(json)).toStrictEqual(writes);
  expect(json).not.toMatch(/\\ud[89a-f]/);
}

describe.each(Object.keys(commands))('%s', (name) => {
  it('refuses a wrong type or an oversized value in any field before it uses the database', async () => {
    for (const { path, input } of await listInvalidInputs(name)) {
      const { error, hasUsedDatabase } = await tryCommand(name, input);
      expect({ path, code: error?.code, hasUsedDatabase }).toEqual({
        path,
        code: 'common.invalid_input',
        hasUsedDatabase: false,
      });
    }
  });

  it('answers extreme values with storable writes or a translated refusal', async () => {
    const inputArbitrary = createInputArbitrary(getInputJsonSchema(name), getStoredIds);
    const property = fc.asyncProperty(inputArbitrary, async (input) => {
      const attempt = await tryCommand(name, input);
      if (attempt.error) {
        expectTranslatedRefusal(attempt);
      } else {
        expectStorableWrites(attempt);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
  });
});
