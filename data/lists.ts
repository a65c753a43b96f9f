/** Returns `values` with `value` removed if it is present, and appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/** Groups `items` in order, omitting those whose key is null. Hermes has no `Map.groupBy`. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
