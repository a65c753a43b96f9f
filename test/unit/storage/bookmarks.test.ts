import { launchApp, relaunchApp, START_TIME } from './support/testApp';

describe('bookmarks', () => {
  it('survive a restart', async () => {
    const app = await launchApp();
    await app.bookmarks.toggleBookmark('gose');
    expect((await relaunchApp(app)).bookmarks.bookmarks).toEqual([
      { styleId: 'gose', createdAt: START_TIME },
    ]);
  });

  it('apply two quick toggles in order', async () => {
    const app = await launchApp();
    await Promise.all([app.bookmarks.toggleBookmark('gose'), app.bookmarks.toggleBookmark('gose')]);

    expect((await relaunchApp(app)).bookmarks.bookmarks).toEqual([]);
    expect(app.events).toEqual([
      { name: 'bookmark_changed', props: { styleId: 'gose', isBookmarked: true } },
      { name: 'bookmark_changed', props: { styleId: 'gose', isBookmarked: false } },
    ]);
  });

  it('stay as they were when the write fails', async () => {
    const app = await launchApp();
    app.storage.faults.isFull = true;
    await expect(app.bookmarks.toggleBookmark('gose')).rejects.toMatchObject({
      code: 'write_failed',
    });
    expect(app.bookmarks.bookmarks).toEqual([]);
  });

  it('survive a truncated value', async () => {
    const app = await launchApp();
    await app.bookmarks.toggleBookmark('gose');
    await app.memory.setItem(app.storage.writes[0]!.key, '{"vers');
    expect((await relaunchApp(app)).bookmarks.bookmarks).toMatchObject([{ styleId: 'gose' }]);
  });
});
