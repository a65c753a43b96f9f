import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import { EMPTY_PASSPORT } from '@/data/passport/stamps';
import { parseBackup } from '@/services/backup/parseBackup';
import { createEntry } from '@/test/support/entryFactory';

const entry = createEntry();

function createFileText(overrides = {}) {
  return JSON.stringify({ app: 'hopstamp', version: 1, entries: [entry], ...overrides }, null, 2);
}

describe('parseBackup', () => {
  it.each([
    ['an empty file', 'not_a_backup', ''],
    ['a CSV file', 'not_a_backup', 'beer,rating\nLow Tide,4'],
    ['a JSON array', 'not_a_backup', '[{"beer_name":"Low Tide"}]'],
    ["another app's file", 'not_a_backup', createFileText({ app: 'other' })],
    ['a truncated file', 'damaged', createFileText().slice(0, -20)],
    ['a file without entries', 'damaged', createFileText({ entries: null })],
    ['a file without a version', 'damaged', createFileText({ version: undefined })],
    ['a newer version', 'newer_version', createFileText({ version: 2, entries: {} })],
    [
      'too many entries',
      'too_many_entries',
      createFileText({ entries: Array(MAX_ENTRY_COUNT + 1).fill(0) }),
    ],
  ])('refuses %s as %s', (_, code, text) => {
    expect(() => parseBackup(text)).toThrow(expect.objectContaining({ name: 'BackupError', code }));
  });

  it('reads a file that an editor saved with a byte-order mark and CRLF', () => {
    expect(parseBackup(`\ufeff${createFileText().replaceAll('\n', '\r\n')}`).entries).toEqual([
      entry,
    ]);
  });

  it('skips and counts invalid entries', () => {
    const entries = [null, entry, createEntry({ rating: 11 }), createEntry({ beerName: '' })];
    expect(parseBackup(createFileText({ entries }))).toMatchObject({
      entries: [entry],
      skippedCount: 3,
    });
  });

  it('reads the entries when the other parts are invalid', () => {
    const text = createFileText({ tempUnit: 'K', passport: 7, bookmarks: [{ styleId: 'cider' }] });
    expect(parseBackup(text)).toEqual({
      tempUnit: null,
      passport: EMPTY_PASSPORT,
      bookmarks: [],
      entries: [entry],
      skippedCount: 0,
    });
  });
});
