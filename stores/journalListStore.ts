import { createStore } from 'zustand';

import { EMPTY_ENTRY_FILTERS, type EntryFilters, type EntrySort } from '@/data/journal/search';

type JournalListState = {
  filters: EntryFilters;
  sort: EntrySort;
  setQuery(query: string): void;
  updateFilters(patch: Partial<EntryFilters>): void;
  /** Clears every filter, then applies `patch`. */
  resetFilters(patch?: Partial<EntryFilters>): void;
  setSort(sort: EntrySort): void;
};

export function createJournalListStore() {
  return createStore<JournalListState>((set) => ({
    filters: EMPTY_ENTRY_FILTERS,
    sort: 'newest',
    setQuery: (query) => set(({ filters }) => ({ filters: { ...filters, query } })),
    updateFilters: (patch) => set(({ filters }) => ({ filters: { ...filters, ...patch } })),
    resetFilters: (patch) => set({ filters: { ...EMPTY_ENTRY_FILTERS, ...patch } }),
    setSort: (sort) => set({ sort }),
  }));
}
