/** Awaits a task that the app can continue without, and logs its rejection. */
export async function logFailure(taskName: string, task: Promise<unknown>): Promise<void> {
  try {
    await task;
  } catch (error) {
    console.warn(`${taskName} failed`, error);
  }
}
