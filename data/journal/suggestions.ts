import { foldText } from '@/data/text';

import { getSearchKeys } from './search';
import type { EntryFields, TastingEntry } from './types';

const MAX_SUGGESTION_COUNT = 3;

function hasWordPrefix(text: string, prefix: string): boolean {
  return text.startsWith(prefix) || text.includes(` ${prefix}`);
}

/** Returns the first entry for each distinct key. An empty key excludes the entry. */
function findFirstDistinctEntries(
  entries: readonly TastingEntry[],
  getKey: (entry: TastingEntry) => string,
): TastingEntry[] {
  const entriesByKey = new Map<string, TastingEntry>();
  for (const entry of entries) {
    const key = getKey(entry);
    if (key !== '' && !entriesByKey.has(key)) entriesByKey.set(key, entry);
    if (entriesByKey.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...entriesByKey.values()];
}

/** Returns the latest tasting of each past beer that matches `beerName`. */
export function suggestBeers(entries: readonly TastingEntry[], beerName: string): TastingEntry[] {
  const prefix = foldText(beerName);
  if (prefix === '') return [];
  return findFirstDistinctEntries(entries, (entry) => {
    const keys = getSearchKeys(entry);
    return hasWordPrefix(keys.beerName, prefix) ? `${keys.beerName}\n${keys.brewery}` : '';
  });
}

/** Returns past breweries that match `brewery`, or the most recent ones when it is empty. */
export function suggestBreweries(entries: readonly TastingEntry[], brewery: string): string[] {
  const prefix = foldText(brewery);
  return findFirstDistinctEntries(entries, (entry) => {
    const keys = getSearchKeys(entry);
    return hasWordPrefix(keys.brewery, prefix) ? keys.brewery : '';
  }).map((entry) => entry.brewery);
}

/** Returns the latest tasting with the same beer name and brewery. */
export function findPreviousTasting(
  entries: readonly TastingEntry[],
  fields: Pick<EntryFields, 'beerName' | 'brewery'>,
): TastingEntry | undefined {
  const beerName = foldText(fields.beerName);
  const brewery = foldText(fields.brewery);
  if (beerName === '') return undefined;
  return entries.find((entry) => {
    const keys = getSearchKeys(entry);
    return keys.beerName === beerName && keys.brewery === brewery;
  });
}
