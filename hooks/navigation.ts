import { router } from 'expo-router';

import type { StyleId } from '@/content/styleIds';
import type { EventProps } from '@/data/analytics/eventCatalog';
import type { StyleFilters } from '@/data/styleFilters';

import { useStyleListStore } from './useStores';

export type StyleViewSource = EventProps<'style_viewed'>['source'];

/** Goes to the Styles tab when there is no history, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openStyle(styleId: StyleId, source: StyleViewSource): void {
  router.navigate({ pathname: '/style/[id]', params: { id: styleId, source } });
}

export function openEntry(entryId: string): void {
  router.navigate({ pathname: '/entry/[id]', params: { id: entryId } });
}

/** Closes every screen above the tabs and selects a tab. */
export function openTab(path: '/' | '/journal' | '/passport'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** Returns a function that opens the Styles tab with only the given filters active. */
export function useOpenFilteredStyles(): (filters: Partial<StyleFilters>) => void {
  const resetFilters = useStyleListStore((state) => state.resetFilters);
  return (filters) => {
    resetFilters(filters);
    openTab('/');
  };
}
