import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { LocalDate } from '@/data/dates';
import type { Stores } from '@/stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires an AppProviders ancestor');
  return stores;
}

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useSelectedState<Selected>(selector: (state: State) => Selected): Selected {
    return useStore(getStore(useStores()), selector);
  };
}

export const useBookmarksStore = createStoreHook((stores) => stores.bookmarks);
export const useCompareStore = createStoreHook((stores) => stores.compare);
export const useDraftStore = createStoreHook((stores) => stores.draft);
export const useGuideQuotaStore = createStoreHook((stores) => stores.guideQuota);
export const useGuideRequestStore = createStoreHook((stores) => stores.guideRequest);
export const useGuideThreadStore = createStoreHook((stores) => stores.guideThread);
export const useJournalListStore = createStoreHook((stores) => stores.journalList);
export const useJournalStore = createStoreHook((stores) => stores.journal);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useSnackbarStore = createStoreHook((stores) => stores.snackbar);
export const useStampLandingStore = createStoreHook((stores) => stores.stampLanding);
export const useStyleListStore = createStoreHook((stores) => stores.styleList);

export function useToday(): LocalDate {
  return useStore(useStores().today, (state) => state.today);
}
