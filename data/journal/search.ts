import type { FamilyId } from '@/content/families';
import type { StyleId } from '@/content/styleIds';
import { findStyle } from '@/data/catalog';
import { foldText, splitFoldedWords } from '@/data/text';

import type { TastingEntry } from './types';

export type EntryFilters = {
  query: string;
  familyIds: readonly FamilyId[];
  styleId: StyleId | null;
  /** 0 also includes unrated entries. */
  minimumRating: number;
};

export const EMPTY_ENTRY_FILTERS: EntryFilters = {
  query: '',
  familyIds: [],
  styleId: null,
  minimumRating: 0,
};

export const ENTRY_SORTS = ['newest', 'oldest', 'highest', 'lowest'] as const;

export type EntrySort = (typeof ENTRY_SORTS)[number];

type SearchKeys = { beerName: string; brewery: string; style: string; note: string };

// Entries are immutable, so folded text stays valid for as long as its entry object lives.
const searchKeysByEntry = new WeakMap<TastingEntry, SearchKeys>();

export function getSearchKeys(entry: TastingEntry): SearchKeys {
  let searchKeys = searchKeysByEntry.get(entry);
  if (!searchKeys) {
    searchKeys = {
      beerName: foldText(entry.beerName),
      brewery: foldText(entry.brewery),
      style: foldText(`${findStyle(entry.styleId)?.name ?? ''} ${entry.imported?.styleText ?? ''}`),
      note: foldText(entry.note),
    };
    searchKeysByEntry.set(entry, searchKeys);
  }
  return searchKeys;
}

function containsWord(entry: TastingEntry, word: string): boolean {
  const { beerName, brewery, style, note } = getSearchKeys(entry);
  return (
    beerName.includes(word) || brewery.includes(word) || style.includes(word) || note.includes(word)
  );
}

function belongsToFamilies(entry: TastingEntry, familyIds: readonly FamilyId[]): boolean {
  const style = findStyle(entry.styleId);
  return style !== undefined && familyIds.includes(style.familyId);
}

export function hasActiveFilters({
  query,
  familyIds,
  styleId,
  minimumRating,
}: EntryFilters): boolean {
  return query.trim() !== '' || familyIds.length > 0 || styleId !== null || minimumRating > 0;
}

export function filterEntries(
  entries: readonly TastingEntry[],
  filters: EntryFilters,
): readonly TastingEntry[] {
  if (!hasActiveFilters(filters)) return entries;
  const { familyIds, styleId, minimumRating } = filters;
  const words = splitFoldedWords(filters.query);
  return entries.filter(
    (entry) =>
      (entry.rating ?? 0) >= minimumRating &&
      (styleId === null || entry.styleId === styleId) &&
      (familyIds.length === 0 || belongsToFamilies(entry, familyIds)) &&
      words.every((word) => containsWord(entry, word)),
  );
}

/** Expects `entries` newest first. Equal ratings keep that order, and unrated entries go last. */
export function sortEntries(
  entries: readonly TastingEntry[],
  sort: EntrySort,
): readonly TastingEntry[] {
  if (sort === 'newest') return entries;
  if (sort === 'oldest') return entries.toReversed();

  // There are only ten ratings, so a bucket sort keeps this linear.
  const buckets: TastingEntry[][] = Array.from({ length: 10 }, () => []);
  const unratedEntries: TastingEntry[] = [];
  for (const entry of entries) {
    const bucket = entry.rating === null ? unratedEntries : buckets[entry.rating * 2 - 1];
    bucket?.push(entry);
  }
  if (sort === 'highest') buckets.reverse();
  return [...buckets, unratedEntries].flat();
}
