import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export async function waitUntil(isConditionMet) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) {
      throw new Error(`${isConditionMet} was still false after ${TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns a test provider's audit events once the triggers have chained at least eventCount. */
export async function waitForAuditEvents(provider, eventCount) {
  await waitUntil(async () => (await provider.listDocuments('auditEvents')).length >= eventCount);
  return provider.listDocuments('auditEvents');
}
