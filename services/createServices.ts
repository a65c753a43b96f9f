import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpAnalytics } from './analytics/httpAnalytics';
import { subscribeToAppState } from './device/appState';
import { deviceConnectivity } from './device/connectivity';
import { device, systemClock } from './device/device';
import { createHttpGuideClient } from './guide/httpGuideClient';
import type { Services } from './types';

/** Creates the real services. Without `serverUrl` the app makes no network request. */
export function createServices(serverUrl: string | undefined): Services {
  const subscribeToBackground = (listener: () => void) =>
    subscribeToAppState('background', listener);
  return {
    storage: AsyncStorage,
    analytics: serverUrl
      ? createHttpAnalytics({ serverUrl, clock: systemClock, subscribeToBackground })
      : null,
    guideClient: serverUrl ? createHttpGuideClient(serverUrl) : null,
    connectivity: deviceConnectivity,
    clock: systemClock,
    device,
  };
}
