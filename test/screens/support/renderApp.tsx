import { randomUUID } from 'node:crypto';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import { loadDeferredComponents } from '@/components/shell/useDeferredComponents';
import { createStorageSnapshot, type SnapshotContents } from '@/dev/storageSnapshot';
import type { Services } from '@/services/types';
import { createFakeConnectivity } from '@/test/standIns/fakeConnectivity';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';
import { createRecordingAnalytics } from '@/test/standIns/recordingAnalytics';

/** Friday 2027-01-08 at 20:00 local time. */
export const NOW = new Date(2027, 0, 8, 20);

/** Advances the fake timers and runs the promise callbacks that become ready. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app past the age gate, with stand-ins for every service not in `services`. */
export async function renderApp({
  url = '/',
  services = {},
  ...contents
}: SnapshotContents & { url?: string; services?: Partial<Services> } = {}) {
  jest.useRealTimers();
  await loadDeferredComponents();
  const standIns = {
    storage: createMemoryStorage(await createStorageSnapshot(contents)),
    analytics: createRecordingAnalytics(),
    guideClient: null,
    connectivity: createFakeConnectivity(),
    clock: { now: () => NOW },
    device: { createUuid: randomUUID, getTemperatureUnit: () => 'C' as const },
  };
  const app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={{ ...standIns, ...services }}>{children}</AppProviders>
    ),
  });
  await advanceTime();
  return { ...standIns, app };
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressTestId(testID: string) {
  await pressElement(screen.getByTestId(testID));
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole('button', { name }));
}

/** Replaces a field's text and waits for the search debounce. */
export async function typeText(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await advanceTime(100);
}
