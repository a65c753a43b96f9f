import { FAMILY_IDS } from '@/content/families';
import { getFamilyStyles } from '@/data/catalog';
import type { EntryFields, TastingEntry } from '@/data/journal/types';
import { trimEntryFields } from '@/data/journal/validation';
import { getShardKey } from '@/services/storage/shards';
import { createDataStores } from '@/stores/createDataStores';
import { createFaultyStorage } from '@/test/standIns/faultyStorage';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';
import { createRecordingAnalytics } from '@/test/standIns/recordingAnalytics';
import { createEntry } from '@/test/support/entryFactory';

export const START_TIME = '2026-06-01T18:00:00.000Z';

/** One style of each family, in the order of `FAMILY_IDS`. */
export const FAMILY_STYLE_IDS = FAMILY_IDS.map((familyId) => getFamilyStyles(familyId)[0]!.id);

export type TestApp = ReturnType<typeof createApp>;

/** One run of the app on `memory`, with its own faults and nothing loaded yet. */
export function createApp(memory = createMemoryStorage(), startTime = START_TIME) {
  const storage = createFaultyStorage({}, memory);
  const { events, track } = createRecordingAnalytics();
  let time = Date.parse(startTime);
  const clock = { now: () => new Date(time) };
  const device = { createUuid: () => crypto.randomUUID(), getTemperatureUnit: () => 'C' as const };
  const stores = createDataStores({ storage, clock, device, track });
  const { settings, bookmarks, journal, draft } = stores;

  return {
    memory,
    storage,
    stores,
    events,
    clock,
    get settings() {
      return settings.getState();
    },
    get bookmarks() {
      return bookmarks.getState();
    },
    get journal() {
      return journal.getState();
    },
    get draft() {
      return draft.getState();
    },
    advanceMinutes(minuteCount: number) {
      time += minuteCount * 60_000;
    },
    loadStores: () =>
      Promise.all([settings, bookmarks, journal, draft].map((store) => store.getState().load())),
  };
}

export async function launchApp(memory = createMemoryStorage(), startTime = START_TIME) {
  const app = createApp(memory, startTime);
  await app.loadStores();
  return app;
}

/** A restart or a second tab: new stores without faults on the same stored values. */
export function relaunchApp(app: TestApp) {
  return launchApp(app.memory, app.clock.now().toISOString());
}

/** Like `relaunchApp`, but the stored values of `app` are not affected. */
export function launchAppOnCopy(app: TestApp) {
  return launchApp(createMemoryStorage(app.memory.getSnapshot()), app.clock.now().toISOString());
}

export async function launchAppWithEntries(entries: TastingEntry[]) {
  const app = await launchApp();
  await app.journal.mergeEntries(entries);
  return relaunchApp(app);
}

export function createFields(overrides: Partial<EntryFields> = {}): EntryFields {
  return { ...trimEntryFields(createEntry()), ...overrides };
}

export function createEntries(
  count: number,
  getOverrides: (index: number) => Partial<TastingEntry> = () => ({}),
) {
  return Array.from({ length: count }, (_, index) => createEntry(getOverrides(index)));
}

export function createIdsInOneShard(count: number) {
  const ids = ['entry-0'];
  for (let index = 1; ids.length < count; index += 1) {
    if (getShardKey(`entry-${index}`) === getShardKey('entry-0')) ids.push(`entry-${index}`);
  }
  return ids as [string, string, string, ...string[]];
}

/** Saves one entry per family, a minute apart, each with its family id as its id. */
export async function completePassport(app: TestApp) {
  for (const [index, familyId] of FAMILY_IDS.entries()) {
    app.advanceMinutes(1);
    await app.journal.saveEntry(familyId, createFields({ styleId: FAMILY_STYLE_IDS[index] }));
  }
}

export function getSortedIds({ entries }: { entries: readonly TastingEntry[] }) {
  return entries.map((entry) => entry.id).sort();
}
