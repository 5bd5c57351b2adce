import { splitIntoBatches } from './batches';

const BATCH_SIZE = 2000;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits every item, letting the app render and handle touches between batches. */
export async function forEachInBatches<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    await yieldToEventLoop();
    batch.forEach((item) => visitItem(item));
  }
}
