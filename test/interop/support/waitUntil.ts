import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it returns a truthy value, and resolves with that value. */
export async function waitUntil(getValue, { timeoutMs = 90_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met: timeoutMs=${timeoutMs}`);
}
