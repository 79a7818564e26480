import { runCommand } from '@/domain/commands/runCommand';
import { runAccountEffects } from '@/domain/people/accountEffects';
import { accountGateway } from '../accounts/accountGateway';
import { authenticateToken } from '../common/authentication';
import { database } from '../common/database';
import { defineCallable } from '../common/defineCallable';
import { random } from '../common/random';
import { SMTP_URL } from '../common/settings';

/** This plus SMTP_TIMEOUT_MS is under the app's REQUEST_TIMEOUT_MS, even when the mail server stalls. */
const EFFECTS_TIMEOUT_MS = 15_000;

/** Firestore fails a write whose text has half of a surrogate pair, such as a truncated emoji. */
function replaceLoneSurrogates(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data), (_, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

export const executeCommand = defineCallable({ secrets: [SMTP_URL] }, async (request) => {
  const actor = await authenticateToken(request.auth?.token);
  const now = new Date();
  return runCommand(replaceLoneSurrogates(request.data), {
    database,
    actor,
    now,
    random,
    runEffects: (effects) =>
      runAccountEffects(effects, {
        database,
        gateway: accountGateway,
        now,
        signal: AbortSignal.timeout(EFFECTS_TIMEOUT_MS),
      }),
  });
});
