import { splitIntoChunks } from './splitIntoChunks';

/** Lets rendering and touch events run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Yields to the event loop between slices, so that long work does not freeze the UI. */
export async function forEachSlice<Item>(
  items: readonly Item[],
  sliceSize: number,
  processSlice: (slice: Item[]) => void | Promise<void>,
): Promise<void> {
  for (const [index, slice] of splitIntoChunks(items, sliceSize).entries()) {
    if (index > 0) await yieldToEventLoop();
    await processSlice(slice);
  }
}
