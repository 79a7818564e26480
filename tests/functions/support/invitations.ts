import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createId } from '@/domain/common/random';
import { buildUserByEmailQuery } from '@/domain/people/queries';
import { database } from '@/functions/src/common/database';
import { random } from '@/functions/src/common/random';
import { readLatestEmail } from '@/tests/support/mailbox';
import { callAuthApi, TEST_PASSWORD } from './idTokens';

/** Runs the first-run command against the emulators. Rejects with its `code` and `stderr`. */
export function runFirstRun(options, environmentOverrides = {}) {
  const commandArguments = Object.entries(options).map(([name, value]) =>
    value === true ? `--${name}` : `--${name}=${value}`,
  );
  return promisify(execFile)('npm', ['run', '--silent', 'first-run', '--', ...commandArguments], {
    env: { ...process.env, ...environmentOverrides },
  });
}

export function buildFirstRunOptions() {
  return {
    name: 'Karoo Skills Centre',
    'accreditation-no': createId(random),
    'admin-name': 'Renée O’Neil',
    'admin-email': createUniqueEmail(),
  };
}

export function createUniqueEmail() {
  return `${createId(random).toLowerCase()}@example.org`;
}

export async function getUserByEmail(email) {
  const [user] = await database.listDocuments(buildUserByEmailQuery(email));
  return user;
}

/** Does what Firebase's page does when the recipient opens the link in their latest invitation. */
export async function acceptInvitation(email) {
  const { text } = await readLatestEmail(email);
  const oobCode = new URL(/^http\S+$/m.exec(text)[0]).searchParams.get('oobCode');
  await callAuthApi('resetPassword', { oobCode, newPassword: TEST_PASSWORD });
}
