const TIME_SLICE_MS = 12;

export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `items.map(transform)`, but lets the UI run between time slices. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(transform(item, results.length));
    if (Date.now() >= deadline) {
      await yieldToUi();
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }
  return results;
}
