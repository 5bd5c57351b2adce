const ITEMS_PER_TASK = 2000;

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits every item, letting the app render and handle touches between batches. */
export async function forEachInBatches<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items, ITEMS_PER_TASK)) {
    await yieldToEventLoop();
    batch.forEach((item) => visitItem(item));
  }
}
