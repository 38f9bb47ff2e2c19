import PQueue from 'p-queue';

/**
 * Sends one value at a time, so that the receiver ends at the latest one. A call
 * that a later call supersedes resolves, and is not sent if it is still queued.
 */
export function coalesceCommands<Value>(
  sendValue: (value: Value) => Promise<void>,
): (value: Value) => Promise<void> {
  const queue = new PQueue({ concurrency: 1 });
  const isSuperseded = (): boolean => queue.size > 0;

  return value =>
    queue.add(async () => {
      if (isSuperseded()) return;
      try {
        await sendValue(value);
      } catch (error) {
        if (!isSuperseded()) throw error;
      }
    });
}
