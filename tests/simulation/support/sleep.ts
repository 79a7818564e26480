/** Uses the global setTimeout, which Jest's fake timers control. */
export function sleep(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
