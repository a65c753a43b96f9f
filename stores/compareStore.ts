import { createStore } from 'zustand';

import type { StyleId } from '@/content/styleIds';
import { toggleValue } from '@/data/lists';

const MAX_COMPARED_STYLES = 3;

type CompareState = {
  styleIds: readonly StyleId[];
  /** Returns false, and changes nothing, when adding `styleId` would exceed the maximum. */
  toggleStyle(styleId: StyleId): boolean;
  clearStyles(): void;
};

export function createCompareStore() {
  return createStore<CompareState>((set, get) => ({
    styleIds: [],
    toggleStyle(styleId) {
      const styleIds = toggleValue(get().styleIds, styleId);
      if (styleIds.length > MAX_COMPARED_STYLES) return false;
      set({ styleIds });
      return true;
    },
    clearStyles: () => set({ styleIds: [] }),
  }));
}
