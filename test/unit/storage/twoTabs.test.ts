import {
  createFields,
  createIdsInOneShard,
  getSortedIds,
  launchApp,
  relaunchApp,
} from './support/testApp';

async function openTwoTabs() {
  const firstTab = await launchApp();
  await firstTab.journal.saveEntry('shared', createFields());
  return [firstTab, await relaunchApp(firstTab)] as const;
}

describe('two browser tabs', () => {
  it('keep both entries when each saves to the same key', async () => {
    const [firstId, secondId] = createIdsInOneShard(2);
    const [firstTab, secondTab] = await openTwoTabs();
    await firstTab.journal.saveEntry(firstId, createFields());
    await secondTab.journal.saveEntry(secondId, createFields());

    await firstTab.journal.load();
    expect(getSortedIds(firstTab.journal)).toEqual([firstId, secondId, 'shared']);
  });

  it('keep both entries when each saves a different beer from the same draft', async () => {
    const firstTab = await launchApp();
    await firstTab.draft.saveDraft('new:drafted', { entryId: 'drafted', fields: createFields() });
    const secondTab = await relaunchApp(firstTab);
    const { entryId } = Object.values(secondTab.draft.drafts)[0]!;

    await firstTab.journal.saveEntry('drafted', createFields({ beerName: 'First' }));
    await secondTab.journal.saveEntry(entryId, createFields({ beerName: 'Second' }));
    expect((await relaunchApp(firstTab)).journal.entries).toHaveLength(2);
  });

  it("keep each other's stamp dates", async () => {
    const [firstTab, secondTab] = await openTwoTabs();
    firstTab.advanceMinutes(5);
    await firstTab.journal.saveEntry('shared', createFields({ styleId: 'hazy-ipa' }));
    await secondTab.journal.saveEntry('second', createFields({ styleId: 'witbier' }));

    expect((await relaunchApp(firstTab)).journal.passport.stamps).toMatchObject({
      ipa: firstTab.journal.passport.stamps.ipa,
      wheat: secondTab.journal.passport.stamps.wheat,
    });
  });

  it('keep an edit of an entry that the other tab deleted', async () => {
    const [firstTab, secondTab] = await openTwoTabs();
    await firstTab.journal.deleteEntry('shared');
    await secondTab.journal.saveEntry('shared', createFields({ note: 'Edited' }));
    expect((await relaunchApp(firstTab)).journal.entries).toMatchObject([{ note: 'Edited' }]);
  });

  it('do not bring back a journal that the other tab cleared', async () => {
    const [firstTab, secondTab] = await openTwoTabs();
    await firstTab.journal.clearJournal();
    await secondTab.journal.saveEntry('second', createFields());
    expect(getSortedIds((await relaunchApp(firstTab)).journal)).toEqual(['second']);
  });

  it("keep each other's bookmarks", async () => {
    const [firstTab, secondTab] = await openTwoTabs();
    await firstTab.bookmarks.toggleBookmark('gose');
    await secondTab.bookmarks.toggleBookmark('tripel');
    expect((await relaunchApp(firstTab)).bookmarks.bookmarks).toHaveLength(2);
  });

  it("do not undo each other's analytics opt-out", async () => {
    const [firstTab, secondTab] = await openTwoTabs();
    await firstTab.settings.updateSettings({ analyticsEnabled: false });
    await secondTab.settings.updateSettings({ tempUnit: 'F' });

    const expected = {
      analyticsEnabled: false,
      tempUnit: 'F',
      installId: firstTab.settings.installId,
    };
    expect(secondTab.settings).toMatchObject(expected);
    expect((await relaunchApp(firstTab)).settings).toMatchObject(expected);
  });
});
