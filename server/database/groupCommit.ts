import { setImmediate as waitForEndOfTurn } from 'node:timers/promises';

const MAX_GROUP_SIZE = 20;

/**
 * Returns a function that writes one item. Items from the same turn of the event loop share a call
 * of `writeItems`, so a busy server pays for fewer round trips and commits and an idle one adds no
 * delay. Each caller gets the outcome of its group's write.
 */
export function createGroupWriter<Item>(
  writeItems: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  let openGroup: { items: Item[]; written: Promise<void> } | undefined;

  async function writeAtEndOfTurn(items: Item[]) {
    await waitForEndOfTurn();
    openGroup = undefined;
    await writeItems(items);
  }

  return (item) => {
    if (!openGroup || openGroup.items.length >= MAX_GROUP_SIZE) {
      const items: Item[] = [];
      openGroup = { items, written: writeAtEndOfTurn(items) };
    }
    openGroup.items.push(item);
    return openGroup.written;
  };
}
