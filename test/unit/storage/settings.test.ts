import { createApp, launchApp, relaunchApp } from './support/testApp';

const SETTINGS_KEY = 'hopstamp/app/settings';

async function launchWithSettings(patch) {
  const app = await launchApp();
  await app.settings.updateSettings({ ageConfirmed: true, ...patch });
  return app;
}

describe('settings', () => {
  it('start with the defaults and store nothing before the first update', async () => {
    const app = await launchApp();
    expect(app.settings).toMatchObject({
      status: 'loaded',
      ageConfirmed: false,
      tempUnit: 'C',
      appearance: 'system',
      analyticsEnabled: true,
      contentAnalyticsEnabled: false,
      includeNotes: true,
      notesDisclosureSeen: false,
      lastBackupAt: null,
    });
    expect(app.memory.getSnapshot()).toEqual({});
  });

  it('keep their values and installId across a restart', async () => {
    const app = await launchWithSettings({ tempUnit: 'F' });
    expect((await relaunchApp(app)).settings).toMatchObject({
      ageConfirmed: true,
      tempUnit: 'F',
      installId: app.settings.installId,
    });
  });

  it('switch content analytics off with the main switch, and not back on', async () => {
    const app = await launchWithSettings({ contentAnalyticsEnabled: true });
    await Promise.all([
      app.settings.updateSettings({ analyticsEnabled: false }),
      app.settings.updateSettings({ analyticsEnabled: true }),
    ]);
    expect((await relaunchApp(app)).settings).toMatchObject({
      analyticsEnabled: true,
      contentAnalyticsEnabled: false,
    });
  });

  it('apply a change at once and keep it through a load that is in progress', async () => {
    const app = createApp((await launchWithSettings({ tempUnit: 'F' })).memory);
    const published = new Set();
    app.stores.settings.subscribe((state) => published.add(state.analyticsEnabled));
    const pending = [app.settings.load(), app.settings.updateSettings({ analyticsEnabled: false })];
    expect(app.settings.analyticsEnabled).toBe(false);

    await Promise.all(pending);
    expect([...published]).toEqual([false]);
    expect(app.settings.tempUnit).toBe('F');
  });

  it('keep a change whose write failed and store it with the next one', async () => {
    const app = await launchApp();
    app.storage.faults.isFull = true;
    await expect(app.settings.updateSettings({ ageConfirmed: true })).rejects.toMatchObject({
      code: 'write_failed',
    });
    await app.settings.load();
    expect(app.settings.ageConfirmed).toBe(true);

    app.storage.faults = {};
    await app.settings.updateSettings({ tempUnit: 'F' });
    expect((await relaunchApp(app)).settings.ageConfirmed).toBe(true);
  });

  it('show the age gate again if an opt-out could not be stored', async () => {
    const app = await launchWithSettings({});
    app.storage.faults.isFull = true;
    await app.settings.updateSettings({ analyticsEnabled: false }).catch(() => undefined);

    expect(app.settings).toMatchObject({ ageConfirmed: true, analyticsEnabled: false });
    expect((await relaunchApp(app)).settings.ageConfirmed).toBe(false);
  });

  it('show the notes disclosure again if switching notes off could not be stored', async () => {
    const app = await launchWithSettings({ notesDisclosureSeen: true });
    app.storage.faults.isFull = true;
    await app.settings.updateSettings({ includeNotes: false }).catch(() => undefined);

    expect((await relaunchApp(app)).settings.notesDisclosureSeen).toBe(false);
  });

  it.each([
    ['truncated', (text) => text.slice(0, 60)],
    ['missing the consent', (text) => text.replace('"analyticsEnabled":false,', '')],
    [
      'holding an invalid consent',
      (text) => text.replace('"analyticsEnabled":false', '"analyticsEnabled":"no"'),
    ],
  ])('show the age gate again when the record is %s', async (_, damageText) => {
    const app = await launchWithSettings({ analyticsEnabled: false });
    await app.memory.setItem(SETTINGS_KEY, damageText(await app.memory.getItem(SETTINGS_KEY)));
    expect((await relaunchApp(app)).settings).toMatchObject({
      status: 'loaded',
      ageConfirmed: false,
    });
  });

  it('never write to a record of a newer version', async () => {
    const app = createApp();
    await app.memory.setItem(SETTINGS_KEY, '{"version":2,"data":{}}');
    await app.loadStores();

    expect(app.settings).toMatchObject({ status: 'failed', errorCode: 'newer_version' });
    await expect(app.settings.updateSettings({ analyticsEnabled: false })).rejects.toMatchObject({
      code: 'newer_version',
    });
    expect(app.storage.writes).toEqual([]);
  });
});
