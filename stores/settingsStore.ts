import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applySettingsPatch,
  createDefaultSettings,
  parseSettings,
  type Settings,
} from '@/data/settings';
import type { StorageGateway } from '@/services/storage/gateway';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { Device } from '@/services/types';

import { getFailedLoadState, type Loadable, LOADED, LOADING } from './loadStatus';

export type SettingsState = Loadable &
  Settings & {
    /** Applies `patch` at once. If the write rejects, it stays applied and the next write has it. */
    updateSettings(patch: Partial<Settings>): Promise<void>;
  };

export type SettingsStore = StoreApi<SettingsState>;

type Dependencies = { gateway: StorageGateway; device: Device };

function isOptOut(patch: Partial<Settings>): boolean {
  return [patch.analyticsEnabled, patch.contentAnalyticsEnabled, patch.includeNotes].includes(
    false,
  );
}

export function createSettingsStore({ gateway, device }: Dependencies): SettingsStore {
  const record = gateway.createRecord({ name: 'settings', scope: 'app', parse: parseSettings });
  const enqueue = createTaskQueue();
  let lastSynced = createDefaultSettings(device.createUuid());
  const unsavedPatches: Partial<Settings>[] = [];

  function getCurrentSettings(): Settings {
    return unsavedPatches.reduce(applySettingsPatch, lastSynced);
  }

  return createStore<SettingsState>((set, get) => {
    async function loadSettings(): Promise<void> {
      try {
        // Reading the locale is slow, so only a launch without stored settings does it.
        lastSynced = (await record.read()) ?? {
          ...lastSynced,
          tempUnit: device.getTemperatureUnit(),
        };
        set({ ...getCurrentSettings(), ...LOADED });
      } catch (error) {
        set(getFailedLoadState(get(), error));
      }
    }

    async function writePatches(): Promise<void> {
      const patches = [...unsavedPatches];
      try {
        lastSynced = await record.update((stored) =>
          patches.reduce(applySettingsPatch, stored ?? lastSynced),
        );
      } catch (error) {
        // The stored consent would return at the next launch. Removal needs no free space, and
        // without the record the age gate asks again before any event is sent.
        if (patches.some(isOptOut)) await record.remove().catch(() => undefined);
        throw error;
      }
      unsavedPatches.splice(0, patches.length);
      set({ ...getCurrentSettings(), ...LOADED });
    }

    return {
      ...LOADING,
      ...lastSynced,
      load: () => enqueue(loadSettings),
      updateSettings(patch) {
        unsavedPatches.push(patch);
        set(getCurrentSettings());
        return enqueue(writePatches);
      },
    };
  });
}
