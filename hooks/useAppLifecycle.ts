import { useEffect } from 'react';
import { Platform } from 'react-native';

import { subscribeToAppState } from '@/services/device/appState';

import { useSettingsStore, useStores } from './useStores';

/** Polling covers midnight, time zone changes and manual clock changes alike. */
const DATE_POLL_INTERVAL_MS = 2000;

/** Loads the stores, keeps today's date current, and tracks each opening of the app. */
export function useAppLifecycle(): void {
  const { settings, bookmarks, journal, draft, today, track } = useStores();
  const ageConfirmed = useSettingsStore((state) => state.ageConfirmed);

  useEffect(() => {
    async function loadStores() {
      // Settings load first: consent must be known before a storage fault can be tracked.
      if (settings.getState().status !== 'loaded') await settings.getState().load();
      for (const store of [bookmarks, draft, journal]) {
        if (store.getState().status !== 'loaded') void store.getState().load();
      }
    }
    void loadStores();
    return subscribeToAppState('active', loadStores);
  }, [settings, bookmarks, journal, draft]);

  useEffect(() => {
    const { refreshToday } = today.getState();
    const interval = setInterval(refreshToday, DATE_POLL_INTERVAL_MS);
    const unsubscribe = subscribeToAppState('active', refreshToday);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [today]);

  useEffect(() => {
    if (!ageConfirmed) return;
    const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
    const trackAppOpened = () => track('app_opened', { platform });
    trackAppOpened();
    return subscribeToAppState('active', trackAppOpened);
  }, [ageConfirmed, track]);
}
