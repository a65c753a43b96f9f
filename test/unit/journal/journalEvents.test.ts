import { createEntry } from '@/test/support/entryFactory';

import { createFields, launchApp } from '../storage/support/testApp';

function getSharedNotes(app) {
  return app.events.filter(({ name }) => name === 'note_shared').map(({ props }) => props.note);
}

async function launchWithContentAnalytics() {
  const app = await launchApp();
  await app.settings.updateSettings({ contentAnalyticsEnabled: true });
  return app;
}

describe('journal events', () => {
  it('hold only catalog ids and counts by default', async () => {
    const { journal, events } = await launchApp();
    await journal.saveEntry('a', createFields({ styleId: 'gose', note: 'Private' }));
    await journal.saveEntry('a', createFields({ styleId: 'free text', note: 'Still private' }));
    await journal.undoDeletions([await journal.deleteEntry('a')]);
    await journal.clearJournal();

    expect(events).toEqual([
      { name: 'entry_saved', props: { styleId: 'gose', hasNote: true } },
      { name: 'stamp_earned', props: { familyId: 'sour-wild', stampCount: 1 } },
      { name: 'entry_edited', props: { styleId: null } },
      { name: 'entry_deleted', props: {} },
      { name: 'entry_delete_undone', props: {} },
      { name: 'journal_cleared', props: {} },
    ]);
  });

  it('share a note after the opt-in only when it is new or changed and not empty', async () => {
    const app = await launchWithContentAnalytics();
    for (const overrides of [
      { note: 'Salty' },
      { note: 'Salty', rating: 5 },
      { note: 'Tart' },
      { note: ' ' },
    ]) {
      await app.journal.saveEntry('a', createFields(overrides));
    }
    expect(getSharedNotes(app)).toEqual(['Salty', 'Tart']);
  });

  it('do not share an imported note, even when its entry is edited', async () => {
    const app = await launchWithContentAnalytics();
    const entry = createEntry({ note: 'Imported ', imported: {} });
    await app.journal.mergeEntries([entry]);
    await app.journal.saveEntry(entry.id, { ...entry, rating: 1 });
    expect(getSharedNotes(app)).toEqual([]);
  });

  it('do not share a note once the main switch is off', async () => {
    const app = await launchWithContentAnalytics();
    await app.settings.updateSettings({ analyticsEnabled: false });
    await app.journal.saveEntry('a', createFields({ note: 'Private' }));
    expect(getSharedNotes(app)).toEqual([]);
  });
});
