import * as fc from 'fast-check';

import { FAMILY_IDS } from '@/content/families';
import { findStyle } from '@/data/catalog';
import type { TastingEntry } from '@/data/journal/types';
import { StorageError } from '@/services/storage/StorageError';
import type { Deletion } from '@/stores/journalStore';
import { createEntry } from '@/test/support/entryFactory';

import {
  completePassport,
  createApp,
  createFields,
  createIdsInOneShard,
  FAMILY_STYLE_IDS,
  launchApp,
  launchAppOnCopy,
  type TestApp,
} from './support/testApp';

/** The expected entries by id. It changes only when the store reports success. */
type Model = Map<string, TastingEntry>;
type System = { app: TestApp; deletions: Deletion[] };

const idArbitrary = fc.constantFrom(...FAMILY_IDS, ...createIdsInOneShard(4));
const fieldsArbitrary = fc
  .record({
    styleId: fc.constantFrom(...FAMILY_STYLE_IDS, null, 'unknown-style'),
    date: fc.constantFrom('2024-02-29', '2025-12-31', '2026-05-14'),
    note: fc.string({ unit: 'binary', maxLength: 8 }).map((note) => note.trim()),
  })
  .map(createFields);
const faultsArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant({}) },
  fc.constantFrom({ isFull: true }, { failReads: true }),
  fc.record({ remainingWriteCount: fc.nat(4) }),
);

function hasFaults(app: TestApp) {
  return Object.keys(app.storage.faults).length > 0;
}

/** Resolves to whether `action` succeeded. Only an injected fault may make it fail. */
async function attemptAction(app: TestApp, action: Promise<unknown>) {
  try {
    await action;
    return true;
  } catch (error) {
    if (error instanceof StorageError && hasFaults(app)) return false;
    throw error;
  }
}

function expectJournalToMatch(
  { entries, passport, damagedCount }: TestApp['journal'],
  model: Model,
) {
  const getSortKey = (entry) => `${entry.date} ${entry.createdAt} ${entry.id}`;
  expect(entries).toEqual(
    [...model.values()].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1)),
  );
  expect(damagedCount).toBe(0);

  const stamps = Object.values(passport.stamps);
  for (const { familyId, earnedAt, firstEntryId } of stamps) {
    const ids = entries
      .filter(({ styleId }) => findStyle(styleId)?.familyId === familyId)
      .map(({ id }) => id);
    expect(earnedAt !== null).toBe(ids.length > 0);
    expect(ids.length > 0 ? ids : [null]).toContain(firstEntryId);
  }
  const isComplete = stamps.every(({ earnedAt }) => earnedAt !== null);
  expect(passport.page.completedAt !== null).toBe(isComplete);
  expect(passport.isCompletionSeen && !isComplete).toBe(false);
}

/** After an interrupted merge, each entry must be either as it was or fully merged. */
async function mergeIntoModel(
  model: Model,
  app: TestApp,
  entries: TastingEntry[],
  isFinished: boolean,
) {
  const storedEntries = (await launchAppOnCopy(app)).journal.entries;
  for (const entry of entries) {
    const isNewer = entry.updatedAt > (model.get(entry.id)?.updatedAt ?? '');
    const isStored = storedEntries.some(
      ({ id, updatedAt }) => id === entry.id && updatedAt === entry.updatedAt,
    );
    if (isNewer && (isFinished || isStored)) model.set(entry.id, entry);
  }
}

function defineCommand<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  execute: (model: Model, system: System, input: Input) => Promise<void>,
) {
  return fc.tuple(inputArbitrary, faultsArbitrary).map(([input, faults]) => ({
    check: () => true,
    toString: () => `${name}(${JSON.stringify({ input, faults })})`,
    async run(model: Model, system: System) {
      system.app.advanceMinutes(1);
      system.app.storage.faults = { ...faults };
      await execute(model, system, input);

      if (system.app.journal.status === 'loaded') expectJournalToMatch(system.app.journal, model);
      expectJournalToMatch((await launchAppOnCopy(system.app)).journal, model);
    },
  }));
}

const commands = [
  defineCommand(
    'save',
    fc.tuple(idArbitrary, fieldsArbitrary),
    async (model, { app }, [id, fields]) => {
      if (!(await attemptAction(app, app.journal.saveEntry(id, fields)))) return;
      const now = app.clock.now().toISOString();
      const previous = model.get(id);
      const isChanged = Object.entries(fields).some(([name, value]) => previous?.[name] !== value);
      if (isChanged) model.set(id, { id, createdAt: now, ...previous, ...fields, updatedAt: now });
    },
  ),
  defineCommand('delete', idArbitrary, async (model, { app, deletions }, id) => {
    const action = app.journal.deleteEntry(id).then((deletion) => {
      expect(deletion.entry).toEqual(model.get(id) ?? null);
      deletions.push(deletion);
    });
    if (await attemptAction(app, action)) model.delete(id);
  }),
  defineCommand('undo', fc.constant(null), async (model, { app, deletions }) => {
    const entries = deletions.flatMap(({ entry }) => entry ?? []);
    const isFinished = await attemptAction(app, app.journal.undoDeletions(deletions.splice(0)));
    await mergeIntoModel(model, app, entries, isFinished);
  }),
  defineCommand(
    'import',
    fc.array(fc.tuple(idArbitrary, fieldsArbitrary, fc.boolean()), { maxLength: 6 }),
    async (model, { app }, rows) => {
      const entries = rows.map(([id, fields, isRecent]) => {
        const createdAt = isRecent ? app.clock.now().toISOString() : '2020-01-01T00:00:00.000Z';
        return createEntry({ id, ...fields, createdAt, imported: {} });
      });
      const { errorCode, addedCount } = await app.journal.mergeEntries(entries);
      const previousSize = model.size;
      await mergeIntoModel(model, app, entries, errorCode === null);
      expect(errorCode === null || hasFaults(app)).toBe(true);
      expect(addedCount).toBe(model.size - previousSize);
    },
  ),
  defineCommand('restart', fc.constant(null), async (_, system) => {
    const { memory, clock, storage } = system.app;
    system.app = createApp(memory, clock.now().toISOString());
    system.app.storage.faults = storage.faults;
    system.deletions = [];
    await system.app.loadStores();
  }),
  defineCommand('viewPassport', fc.constant(null), (_, { app }) =>
    app.journal.markCompletionSeen(),
  ),
];

const clearCommand = defineCommand('clear', fc.constant(null), async (model, system) => {
  if (!(await attemptAction(system.app, system.app.journal.clearJournal()))) return;
  model.clear();
  system.deletions = [];
});

it('matches a model, in memory and in storage, after any sequence of actions and faults', async () => {
  const commandArbitrary = fc.oneof({ weight: 20, arbitrary: fc.oneof(...commands) }, clearCommand);
  await fc.assert(
    fc.asyncProperty(
      fc.commands([commandArbitrary], { maxCommands: 40, size: 'max' }),
      async (sequence) => {
        const app = await launchApp();
        await completePassport(app);
        const model: Model = new Map(app.journal.entries.map((entry) => [entry.id, entry]));
        const real: System = { app, deletions: [] };
        await fc.asyncModelRun(() => ({ model, real }), sequence);
      },
    ),
    { seed: 20260601, numRuns: 50 },
  );
});
