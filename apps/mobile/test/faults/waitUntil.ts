import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Repeats `check` until it does not throw, and rethrows its last error after `timeoutMs`. */
export async function waitUntil(description, check, timeoutMs = 45_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw new Error(`timed out waiting until ${description}: ${error.message}`);
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
