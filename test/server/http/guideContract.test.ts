import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGuideRequest, JOURNAL_ENTRY, RECOMMENDATIONS } from '../support/fixtures';
import { createTestApp, setUpDatabase } from '../support/testApp';

const database = setUpDatabase();

const overrideEntry = (overrides) => ({ entries: [{ ...JOURNAL_ENTRY, ...overrides }] });

for (const [field, description, overrides] of [
  ['installId', 'is not a UUID', { installId: 'phone-1' }],
  ['text', 'is missing', { text: undefined }],
  ['text', 'is blank', { text: ' \n' }],
  ['text', 'has 501 code points', { text: 'a'.repeat(501) }],
  ['includeNotes', 'is a string', { includeNotes: 'true' }],
  ['entries', 'has 21 items', { entries: Array(21).fill(JOURNAL_ENTRY) }],
  ['entries[0].beerName', 'has 101 code points', overrideEntry({ beerName: 'a'.repeat(101) })],
  ['entries[0].note', 'has 301 code points', overrideEntry({ note: 'a'.repeat(301) })],
  ['entries[0].rating', 'is null', overrideEntry({ rating: null })],
  ['entries[0].rating', 'is not a multiple of 0.5', overrideEntry({ rating: 3.3 })],
  ['entries[0].brewery', 'is not in the contract', overrideEntry({ brewery: 'Harbor' })],
  ['styleIds[1]', 'is a number', { styleIds: ['gose', 7] }],
  ['localDate', 'does not exist', { localDate: '2027-02-30' }],
  ['requestId', 'is empty', { requestId: '' }],
  ['email', 'is not in the contract', { email: 'a@example.com' }],
] as const) {
  test(`a 400 names ${field} when it ${description}`, async () => {
    const { post } = await createTestApp(database.stores);
    const response = await post('/guide', createGuideRequest(overrides));
    assert.deepEqual([response.statusCode, response.json().field], [400, field]);
  });
}

test('a request with every length at its limit in emoji is accepted', async () => {
  const { post } = await createTestApp(database.stores);
  const entry = { ...JOURNAL_ENTRY, beerName: '🍺'.repeat(100), note: '🍺'.repeat(300) };
  const request = createGuideRequest({ text: '🍺'.repeat(500), entries: Array(20).fill(entry) });
  assert.equal((await post('/guide', request)).statusCode, 200);
});

async function captureEngineQuery(overrides) {
  let capturedQuery;
  const { post } = await createTestApp(database.stores, {
    async answer(query) {
      capturedQuery = query;
      return { recommendations: RECOMMENDATIONS };
    },
  });
  await post('/guide', createGuideRequest(overrides));
  return capturedQuery;
}

test('the engine gets the text, the entries and style ids from any catalog', async () => {
  const query = { text: 'Tart', entries: [JOURNAL_ENTRY], styleIds: ['gose', 'future-style'] };
  assert.deepEqual(await captureEngineQuery(query), query);
});

test('the engine gets no entries when includeNotes is false', async () => {
  const query = await captureEngineQuery({ includeNotes: false, entries: [JOURNAL_ENTRY] });
  assert.deepEqual(query.entries, []);
});

test('the engine gets well-formed text without NUL', async () => {
  assert.equal((await captureEngineQuery({ text: 'a\0b\ud83c' })).text, 'a\uFFFDb\uFFFD');
});
