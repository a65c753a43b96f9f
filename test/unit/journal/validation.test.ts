import { isTastingEntry } from '@/data/journal/entrySchema';
import { validateEntryFields } from '@/data/journal/validation';
import { createEntry } from '@/test/support/entryFactory';

const today = '2026-05-14';

describe('validateEntryFields', () => {
  it.each([
    ['accepts an entry dated today', {}, {}],
    ['requires a name after trimming', { beerName: ' \n' }, { beerName: 'required' }],
    ['counts code points', { beerName: '🍺'.repeat(100), note: '🍺'.repeat(2000) }, {}],
    ['measures text after trimming', { brewery: ` ${'b'.repeat(100)} ` }, {}],
    ['limits the name', { beerName: 'b'.repeat(101) }, { beerName: 'too_long' }],
    ['limits the brewery', { brewery: 'b'.repeat(101) }, { brewery: 'too_long' }],
    ['limits the note', { note: 'n'.repeat(2001) }, { note: 'too_long' }],
    ['refuses tomorrow', { date: '2026-05-15' }, { date: 'future_date' }],
    ['requires a real date', { date: '' }, { date: 'required' }],
    ['requires a rating in half steps', { rating: 3.3 }, { rating: 'required' }],
    [
      'reports every error at once',
      { beerName: '', rating: null },
      { beerName: 'required', rating: 'required' },
    ],
  ])('%s', (_, overrides, expected) => {
    expect(validateEntryFields(createEntry(overrides), { today })).toEqual(expected);
  });

  it('checks a future date only when it changes', () => {
    const original = createEntry({ date: '2026-05-15' });
    expect(validateEntryFields(original, { today, original })).toEqual({});
    expect(validateEntryFields({ ...original, date: '2026-05-16' }, { today, original })).toEqual({
      date: 'future_date',
    });
  });

  it('lets an unrated imported entry stay unrated', () => {
    const original = createEntry({ rating: null, imported: {} });
    expect(validateEntryFields(original, { today, original })).toEqual({});
  });

  it('does not let a rated imported entry lose its rating', () => {
    const original = createEntry({ imported: {} });
    expect(validateEntryFields({ ...original, rating: null }, { today, original })).toEqual({
      rating: 'required',
    });
  });
});

describe('isTastingEntry', () => {
  it.each([
    [2023, 365],
    [2024, 366],
  ])('accepts exactly the days of %i', (year, expectedCount) => {
    const twoDigits = Array.from({ length: 40 }, (_, index) => String(index).padStart(2, '0'));
    const dates = twoDigits.flatMap((month) => twoDigits.map((day) => `${year}-${month}-${day}`));
    const acceptedDates = dates.filter((date) => isTastingEntry(createEntry({ date })));

    expect(acceptedDates).toHaveLength(expectedCount);
    expect(acceptedDates.map((date) => new Date(date).toISOString().slice(0, 10))).toEqual(
      acceptedDates,
    );
  });
});
