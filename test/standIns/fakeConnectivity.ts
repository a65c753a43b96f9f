import type { Connectivity } from '@/services/types';

/** Starts online. */
export function createFakeConnectivity(): Connectivity & { setOffline(isOffline: boolean): void } {
  let isCurrentlyOffline = false;
  const listeners = new Set<(isOffline: boolean) => void>();
  return {
    isOffline: async () => isCurrentlyOffline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOffline(isOffline) {
      isCurrentlyOffline = isOffline;
      listeners.forEach((listener) => listener(isOffline));
    },
  };
}
