import { runCommand } from '@/domain/commands/runCommand';
import { authenticateToken } from '../common/authentication';
import { database } from '../common/database';
import { defineCallable } from '../common/defineCallable';
import { random } from '../common/random';
import { SMTP_URL } from '../common/settings';

export const executeCommand = defineCallable({ secrets: [SMTP_URL] }, async (request) => {
  const actor = await authenticateToken(request.auth?.token);
  return runCommand(request.data, {
    database,
    actor,
    now: new Date(),
    random,
    runEffects: (effects) => Promise.reject(new Error(`${effects.length} effects have no handler`)),
  });
});
