const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 20_000;

/** Returns an exponential delay with jitter, so that phones do not return all at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
