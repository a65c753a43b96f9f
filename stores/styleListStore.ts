import { createStore } from 'zustand';

import {
  clearGroup,
  EMPTY_STYLE_FILTERS,
  type FilterGroup,
  type StyleFilters,
} from '@/data/styleFilters';
import type { StyleSort } from '@/data/styleSort';

type StyleListState = {
  filters: StyleFilters;
  sort: StyleSort;
  setQuery(query: string): void;
  updateFilters(patch: Partial<StyleFilters>): void;
  /** Clears every group, then applies `patch`. */
  resetFilters(patch?: Partial<StyleFilters>): void;
  clearFilterGroup(group: FilterGroup): void;
  setSort(sort: StyleSort): void;
};

export function createStyleListStore() {
  return createStore<StyleListState>((set) => ({
    filters: EMPTY_STYLE_FILTERS,
    sort: 'match',
    setQuery: (query) => set(({ filters }) => ({ filters: { ...filters, query } })),
    updateFilters: (patch) => set(({ filters }) => ({ filters: { ...filters, ...patch } })),
    resetFilters: (patch) => set({ filters: { ...EMPTY_STYLE_FILTERS, ...patch } }),
    clearFilterGroup: (group) => set(({ filters }) => ({ filters: clearGroup(filters, group) })),
    setSort: (sort) => set({ sort }),
  }));
}
