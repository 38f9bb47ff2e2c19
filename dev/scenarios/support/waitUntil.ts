import { waitForDelay } from '@/services/cancellation';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | undefined,
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    await waitForDelay(POLL_INTERVAL_MS);
    const result = getResult();
    if (result) return result;
  }
  throw new Error(
    `Timed out waiting for ${description}: timeoutMs=${TIMEOUT_MS}`,
  );
}
