import { setImmediate } from 'node:timers/promises';

const SLICE = 1000;

/** A long loop that pauses now and then, so that a running server keeps answering. */
export async function inSlices<Item>(
  items: Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % SLICE === 0) await setImmediate();
    visit(item, index);
  }
}
