import { getAddress } from '@/dev/ports';

async function callHub(action: string): Promise<void> {
  const response = await fetch(`http://${getAddress('hub')}/functions/${action}`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`${action} failed with status ${response.status}`);
}

/** Runs `task` with Firestore triggers off. Turning them on again restarts the functions. */
export async function runWithoutTriggers(task: () => Promise<void>): Promise<void> {
  await callHub('disableBackgroundTriggers');
  try {
    await task();
  } finally {
    await callHub('enableBackgroundTriggers');
  }
}
