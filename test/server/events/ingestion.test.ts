import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  array,
  assert as assertProperty,
  asyncProperty,
  constantFrom,
  dictionary,
  jsonValue,
  oneof,
  record,
  string,
} from 'fast-check';

import { STORIES } from '@/content/stories';
import { MAX_EVENTS_PER_BATCH } from '@/data/analytics/contract';
import { EVENT_CATALOG, EVENT_NAMES, NOTE_EVENT_NAME } from '@/data/analytics/eventCatalog';

import { createBatch, createEvent, NOW } from '../support/fixtures';
import { createTestApp, setUpDatabase } from '../support/testApp';

const database = setUpDatabase();

async function postBatch(batch) {
  const { post } = await createTestApp(database.stores);
  const response = await post('/events', batch);
  return { response, rows: await database.query('SELECT * FROM events') };
}

function createCatalogEvent(name, createValue) {
  const props = Object.entries(EVENT_CATALOG[name]).map(([key, schema]) => [
    key,
    createValue(schema),
  ]);
  return createEvent(name, Object.fromEntries(props));
}

test('a row holds only the install id, the name, the properties and the time', async () => {
  const batch = createBatch([createEvent('style_searched', { resultCount: 3 })]);
  const { response, rows } = await postBatch(batch);
  assert.deepEqual([response.statusCode, response.json()], [200, { accepted: 1, dropped: 0 }]);
  assert.deepEqual(rows, [
    {
      install_id: batch.installId,
      name: 'style_searched',
      props: { resultCount: 3 },
      occurred_at: NOW,
    },
  ]);
});

test('every event in the catalog is stored unchanged', async () => {
  const createValidValue = ({ type, values }) =>
    ({
      count: 2,
      boolean: true,
      storyId: STORIES[0].id,
      noteText: `It's "dry"; 🍺\n`,
      enum: values?.[0],
      nullableEnum: null,
      enumList: values?.slice(0, 2),
    })[type];
  const events = EVENT_NAMES.map((name) => createCatalogEvent(name, createValidValue));
  const { rows } = await postBatch(createBatch(events));
  assert.deepEqual(
    new Set(rows.map(({ name, props }) => createEvent(name, props))),
    new Set(events),
  );
});

test('an unknown event is dropped and the rest of its batch is stored', async () => {
  const events = [createEvent('future_event'), createEvent('constructor'), null, createEvent()];
  const { response, rows } = await postBatch(createBatch(events));
  assert.deepEqual(response.json(), { accepted: 1, dropped: 3 });
  assert.deepEqual(
    rows.map(({ name }) => name),
    ['entry_deleted'],
  );
});

test('an unknown property is stripped', async () => {
  const event = createEvent('style_searched', { resultCount: 1, query: 'marker' });
  const { rows } = await postBatch(createBatch([event]));
  assert.deepEqual(rows[0]?.props, { resultCount: 1 });
});

test('an event from an older app may lack a property', async () => {
  const { rows } = await postBatch(createBatch([createEvent('style_viewed', { styleId: 'gose' })]));
  assert.deepEqual(rows[0]?.props, { styleId: 'gose' });
});

test('no property of a count event accepts free text', async () => {
  const { post } = await createTestApp(database.stores);
  for (const name of EVENT_NAMES.filter((eventName) => eventName !== NOTE_EVENT_NAME)) {
    for (const key of Object.keys(EVENT_CATALOG[name])) {
      const events = ['marker', ['marker']].map((value) => createEvent(name, { [key]: value }));
      const response = await post('/events', createBatch(events));
      assert.deepEqual(response.json(), { accepted: 0, dropped: 2 }, `${name}.${key}`);
    }
  }
});

test('a list is stored in catalog order without duplicates', async () => {
  const event = createEvent('styles_filtered', { flavorTags: ['pine', 'citrus', 'pine'] });
  const { rows } = await postBatch(createBatch([event]));
  assert.deepEqual(rows[0]?.props, { flavorTags: ['citrus', 'pine'] });
});

test('NUL and lone surrogates in a note become replacement characters', async () => {
  const { rows } = await postBatch(
    createBatch([createEvent(NOTE_EVENT_NAME, { note: 'a\0b\ud83cc' })]),
  );
  assert.equal(rows[0]?.props.note, 'a\uFFFDb\uFFFDc');
});

test('the note limit counts code points', async () => {
  const events = [2000, 2001].map((length) =>
    createEvent(NOTE_EVENT_NAME, { note: '🍺'.repeat(length) }),
  );
  const { response } = await postBatch(createBatch(events));
  assert.deepEqual(response.json(), { accepted: 1, dropped: 1 });
});

test('an event keeps its age when the device clock is years off', async () => {
  const event = { ...createEvent(), occurredAt: '1999-01-01T00:00:00Z' };
  const { rows } = await postBatch(createBatch([event], { sentAt: '1999-01-01T00:00:04Z' }));
  assert.deepEqual(rows[0]?.occurred_at, new Date('2027-01-08T11:59:56Z'));
});

for (const occurredAt of [
  '+275760-09-13T00:00:00Z',
  '0000-01-01T00:00:00Z',
  'soon',
  1e308,
  undefined,
]) {
  test(`occurredAt ${occurredAt} becomes the time of receipt`, async () => {
    const { rows } = await postBatch(createBatch([{ ...createEvent(), occurredAt }]));
    assert.deepEqual(rows[0]?.occurred_at, NOW);
  });
}

for (const [description, overrides, field] of [
  ['an install id that is not a UUID', { installId: 'a\0' }, 'installId'],
  ['no events array', { events: undefined }, 'events'],
  ['too many events', { events: Array(MAX_EVENTS_PER_BATCH + 1).fill(createEvent()) }, 'events'],
] as const) {
  test(`a batch with ${description} gets a 400 that names the field`, async () => {
    const { response, rows } = await postBatch(createBatch(undefined, overrides));
    assert.deepEqual([response.statusCode, response.json().field, rows], [400, field, []]);
  });
}

test('arbitrary property values and timestamps never fail a batch', async () => {
  const { post } = await createTestApp(database.stores);
  const propertyKeys = Object.values(EVENT_CATALOG).flatMap(Object.keys);
  const value = oneof(
    jsonValue({ maxDepth: 2 }),
    string({ unit: constantFrom('\0', '\udc00', '\\', '1') }),
  );
  const event = record({
    name: constantFrom(...EVENT_NAMES),
    props: dictionary(constantFrom(...propertyKeys), value),
    occurredAt: value,
  });
  const property = asyncProperty(array(event), value, async (events, sentAt) => {
    assert.equal((await post('/events', createBatch(events, { sentAt }))).statusCode, 200);
  });
  await assertProperty(property, { seed: 1, numRuns: 100 });
});

test('concurrent batches are each stored once under their own install id', async () => {
  const { post } = await createTestApp(database.stores);
  const batches = Array.from({ length: 70 }, (_, index) =>
    createBatch([createEvent('style_searched', { resultCount: index })]),
  );
  await Promise.all(batches.map((batch) => post('/events', batch)));
  const rows = await database.query("SELECT install_id FROM events ORDER BY props->'resultCount'");
  assert.deepEqual(
    rows.map((row) => row.install_id),
    batches.map(({ installId }) => installId),
  );
});
