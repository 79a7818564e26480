import { randomUUID } from 'node:crypto';
import { getFunctionsBaseUrl } from '@/dev/ports';

/** Returns the HTTP status with the callable's `result`, or with its ErrorDetails as `error`. */
export async function callFunction(name, data, idToken) {
  const authorization = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const response = await fetch(`${getFunctionsBaseUrl()}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...authorization },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  return { status: response.status, result, error: error?.details };
}

export function sendCommand(idToken, name, input, commandId = randomUUID()) {
  return callFunction('executeCommand', { commandId, name, input }, idToken);
}
