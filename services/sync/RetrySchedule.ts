const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff for each item, so that one item's failures delay no other. */
export class RetrySchedule {
  private readonly failureCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onRetryDue: () => void) {}

  isDelayed(itemId: string): boolean {
    return this.timers.has(itemId);
  }

  scheduleRetry(itemId: string): void {
    const failureCount = this.failureCounts.get(itemId) ?? 0;
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
    const timer = setTimeout(() => {
      this.timers.delete(itemId);
      this.onRetryDue();
    }, delayMs);
    this.failureCounts.set(itemId, failureCount + 1);
    this.timers.set(itemId, timer);
  }

  clear(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.failureCounts.clear();
  }
}
