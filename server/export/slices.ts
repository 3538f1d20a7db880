import { setImmediate } from 'node:timers/promises';

const SLICE_MILLISECONDS = 5;

/** Visits each item, and lets other requests be served between slices of that work. */
export async function inSlices<T>(items: Iterable<T>, visit: (item: T) => unknown): Promise<void> {
  let start = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - start < SLICE_MILLISECONDS) continue;
    await setImmediate();
    start = performance.now();
  }
}
