/**
 * Calls `processBatch` for each slice of `items`, and yields to the event loop between slices so
 * that touches, rendering and waiting database writes can run.
 */
export async function forEachBatch<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) await new Promise<void>((resolve) => setTimeout(resolve, 0));
    await processBatch(items.slice(start, start + batchSize));
  }
}
