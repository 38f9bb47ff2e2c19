export interface Batcher<Item> {
  addItem(item: Item): void;
  /** Delivers the collected items now. */
  flushItems(): void;
  discardItems(): void;
}

const FIRST_DELAY_MS = 30;
const MAX_DELAY_MS = 1000;

/**
 * Collects items and delivers them to `onBatch` together. The delay doubles with
 * each batch: the first results show at once, and a long job causes few updates.
 */
export function createBatcher<Item>(
  onBatch: (items: Item[]) => void,
): Batcher<Item> {
  let items: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;

  function addItem(item: Item): void {
    items.push(item);
    timer ??= setTimeout(flushItems, delayMs);
  }

  function flushItems(): void {
    const batch = items;
    discardItems();
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    if (batch.length > 0) onBatch(batch);
  }

  function discardItems(): void {
    clearTimeout(timer);
    timer = undefined;
    items = [];
  }

  return { addItem, flushItems, discardItems };
}
