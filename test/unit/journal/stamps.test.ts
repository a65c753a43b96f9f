import { toLocalDate } from '@/data/dates';
import { countEarnedStamps } from '@/data/passport/stamps';
import { createEntry } from '@/test/support/entryFactory';

import {
  completePassport,
  createFields,
  launchApp,
  relaunchApp,
  START_TIME,
} from '../storage/support/testApp';

const lagerFields = createFields({ styleId: 'german-pils', date: '2020-01-01' });

async function launchWithLagerStamp() {
  const app = await launchApp();
  await app.journal.saveEntry('first', lagerFields);
  app.advanceMinutes(60);
  return app;
}

describe('a stamp', () => {
  it('is dated at the moment of saving, also for a back-dated entry', async () => {
    const app = await launchApp();
    const { earnedFamilyIds } = await app.journal.saveEntry('first', lagerFields);

    expect(earnedFamilyIds).toEqual(['lager']);
    expect(app.journal.passport.stamps.lager).toEqual({
      familyId: 'lager',
      earnedAt: START_TIME,
      firstEntryId: 'first',
    });
  });

  it.each(['marzen', 'unknown-style', null])(
    'is not earned by a further entry with style %p',
    async (styleId) => {
      const app = await launchWithLagerStamp();
      const { passport } = app.journal;
      expect(
        (await app.journal.saveEntry('second', createFields({ styleId }))).earnedFamilyIds,
      ).toEqual([]);
      expect(app.journal.passport).toBe(passport);
    },
  );

  it('keeps its date and moves to the next entry when its first entry is deleted', async () => {
    const app = await launchWithLagerStamp();
    await app.journal.saveEntry('second', lagerFields);
    await app.journal.deleteEntry('first');
    expect((await relaunchApp(app)).journal.passport.stamps.lager).toMatchObject({
      earnedAt: START_TIME,
      firstEntryId: 'second',
    });
  });

  it('gets its original date back from an undo, even after its first entry is gone', async () => {
    const app = await launchWithLagerStamp();
    await app.journal.saveEntry('second', lagerFields);
    await app.journal.deleteEntry('first');
    await app.journal.undoDeletions([await app.journal.deleteEntry('second')]);
    expect((await relaunchApp(app)).journal.passport.stamps.lager.earnedAt).toBe(START_TIME);
  });

  it('follows an edit that changes the family', async () => {
    const app = await launchWithLagerStamp();
    await app.journal.saveEntry('first', createFields({ styleId: 'hazy-ipa' }));
    expect(app.journal.passport.stamps).toMatchObject({
      lager: { earnedAt: null, firstEntryId: null },
      ipa: { earnedAt: app.clock.now().toISOString(), firstEntryId: 'first' },
    });
  });

  it('takes the earliest tasting date of an import', async () => {
    const app = await launchApp();
    const dates = ['2021-06-01', '2019-03-31', '2023-01-01'];
    const result = await app.journal.mergeEntries(
      dates.map((date) => createEntry({ date, styleId: 'marzen' })),
    );

    expect(result.earnedFamilyIds).toEqual(['lager']);
    expect(toLocalDate(new Date(app.journal.passport.stamps.lager.earnedAt!))).toBe('2019-03-31');
  });

  it('keeps its date when an import adds an earlier tasting', async () => {
    const app = await launchWithLagerStamp();
    await app.journal.mergeEntries([createEntry({ date: '2019-03-31', styleId: 'marzen' })]);
    expect(app.journal.passport.stamps.lager.earnedAt).toBe(START_TIME);
  });
});

describe('the page', () => {
  it('completes with the eighth stamp', async () => {
    const app = await launchApp();
    await completePassport(app);
    expect(countEarnedStamps(app.journal.passport)).toBe(8);
    expect(app.journal.passport).toMatchObject({
      page: { completedAt: app.clock.now().toISOString() },
      isCompletionSeen: false,
    });
  });

  it('remembers across a restart that its completion was seen', async () => {
    const app = await launchApp();
    await completePassport(app);
    await app.journal.markCompletionSeen();
    expect((await relaunchApp(app)).journal.passport.isCompletionSeen).toBe(true);
  });

  it('loses its completion when a stamp is locked again', async () => {
    const app = await launchApp();
    await completePassport(app);
    await app.journal.markCompletionSeen();
    await app.journal.deleteEntry('lager');
    expect(app.journal.passport).toMatchObject({
      page: { completedAt: null },
      isCompletionSeen: false,
    });
  });
});
