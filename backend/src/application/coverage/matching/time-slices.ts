import { setImmediate as yieldToRequests } from 'node:timers/promises';

const SLICE_MS = 10;

/** Runs a long loop without holding up requests. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => void,
): Promise<void> {
  let sliceStart = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await yieldToRequests();
    sliceStart = performance.now();
  }
}
