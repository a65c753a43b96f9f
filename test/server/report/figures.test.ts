import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { loadReportData } from '@/server/report/loadReportData';

import { NOW } from '../support/fixtures';
import { setUpDatabase } from '../support/testApp';

const database = setUpDatabase();
const DECEMBER = { from: '2026-12-01', to: '2026-12-31', includeNotes: false, now: NOW };

const loadDecember = () => loadReportData(database.url, DECEMBER);

/** Inserts `[name, props]` pairs for a new install, one second apart in mid-December. */
function insertSession(...events) {
  return database.stores.eventStore.insertEvents(
    randomUUID(),
    events.map(([name, props = {}], index) => ({
      name,
      props,
      occurredAtMs: Date.UTC(2026, 11, 15, 12, 0, index),
    })),
  );
}

/** Inserts one event at each timestamp for a new install. */
function insertVisits(...timestamps) {
  return database.stores.eventStore.insertEvents(
    randomUUID(),
    timestamps.map((timestamp) => ({
      name: 'app_opened',
      props: {},
      occurredAtMs: new Date(timestamp).getTime(),
    })),
  );
}

test('totals count the events and installs in the range', async () => {
  await insertVisits('2026-11-20', '2026-12-02');
  await insertVisits('2026-11-20', '2027-01-02');
  await insertSession(
    ['style_searched', { resultCount: 0 }],
    ['style_searched', { resultCount: 4 }],
    ['entry_saved'],
  );
  assert.deepEqual((await loadDecember()).totals, {
    eventCount: 4,
    activeInstallCount: 2,
    newInstallCount: 1,
    tastingCount: 1,
    searchCount: 2,
    emptySearchCount: 1,
  });
});

test('the range includes both end dates in UTC, whatever the session time zone', async () => {
  await insertVisits(
    '2026-11-30T23:59:59Z',
    '2026-12-01T00:00:00Z',
    '2026-12-31T23:59:59Z',
    '2027-01-01T00:00:00Z',
  );
  const url = new URL(database.url);
  url.searchParams.set('options', '-c TimeZone=Pacific/Auckland');
  const { dailyActivity } = await loadReportData(url.href, DECEMBER);
  assert.deepEqual(
    dailyActivity.map(({ date }) => date),
    ['2026-12-01', '2026-12-31'],
  );
});

test('an install counts once per day, and as new only on its first day', async () => {
  await insertVisits('2026-11-20', '2026-12-02');
  await insertVisits('2026-12-02T08:00Z', '2026-12-02T20:00Z', '2026-12-05');
  assert.deepEqual((await loadDecember()).dailyActivity, [
    { date: '2026-12-02', activeCount: 2, newCount: 1 },
    { date: '2026-12-05', activeCount: 1, newCount: 0 },
  ]);
});

test('a return is activity on exactly that day by an install first seen in the range', async () => {
  await insertVisits('2026-12-05', '2026-12-06', '2026-12-12', '2027-01-04');
  await insertVisits('2026-12-05', '2026-12-06', '2026-12-13');
  await insertVisits('2026-12-05');
  await insertVisits('2026-11-30', '2026-12-01', '2026-12-02');
  assert.deepEqual((await loadDecember()).returnRates, [
    { dayOffset: 1, eligibleCount: 3, returnedCount: 2 },
    { dayOffset: 7, eligibleCount: 3, returnedCount: 1 },
    { dayOffset: 30, eligibleCount: 3, returnedCount: 1 },
  ]);
});

test('an install is not eligible for a return day that has not ended', async () => {
  await insertVisits('2026-12-08');
  await insertVisits('2026-12-09', '2027-01-08');
  assert.deepEqual((await loadDecember()).returnRates[2], {
    dayOffset: 30,
    eligibleCount: 1,
    returnedCount: 0,
  });
});

test('the funnel counts installs that took the steps in order', async () => {
  await insertSession(['style_searched'], ['style_viewed'], ['style_viewed'], ['entry_saved']);
  await insertSession(['styles_filtered'], ['entry_saved'], ['style_viewed']);
  await insertSession(['style_viewed'], ['style_searched'], ['entry_saved']);
  await insertSession(['style_viewed'], ['entry_saved']);
  assert.deepEqual((await loadDecember()).funnel, {
    searchedCount: 3,
    viewedCount: 2,
    loggedCount: 1,
  });
});

function createFilterEvent(overrides) {
  const lists = { flavorTags: [], origins: [], familyIds: [], ranges: [] };
  return ['styles_filtered', { ...lists, hasQuery: false, resultCount: 3, ...overrides }];
}

test('combinations are ranked by use and need a flavor or an origin', async () => {
  const citrusFromUsa = { flavorTags: ['citrus'], origins: ['USA'] };
  const filters = [{ origins: ['Belgium'] }, citrusFromUsa, citrusFromUsa, { familyIds: ['ipa'] }];
  await insertSession(...filters.map(createFilterEvent));
  assert.deepEqual((await loadDecember()).topCombinations, [
    { ...citrusFromUsa, count: 2, narrowedCount: 0 },
    { flavorTags: [], origins: ['Belgium'], count: 1, narrowedCount: 0 },
  ]);
});

test('an empty combination says how often other filters were set', async () => {
  const smoke = { flavorTags: ['smoke'], resultCount: 0 };
  const filters = [
    smoke,
    { ...smoke, hasQuery: true },
    { ...smoke, ranges: ['abv'] },
    { ...smoke, resultCount: 1 },
  ];
  await insertSession(...filters.map(createFilterEvent));
  assert.deepEqual((await loadDecember()).emptyCombinations, [
    { flavorTags: ['smoke'], origins: [], count: 3, narrowedCount: 2 },
  ]);
});

for (const [figure, name, property, rareValue, commonValue] of [
  ['viewedStyles', 'style_viewed', 'styleId', 'gose', 'saison'],
  ['loggedStyles', 'entry_saved', 'styleId', 'gose', 'saison'],
  ['earnedFamilies', 'stamp_earned', 'familyId', 'ipa', 'wheat'],
  ['guideOutcomes', 'guide_asked', 'outcome', 'answered', 'timeout'],
] as const) {
  test(`${figure} ranks ${name} by its non-null ${property}`, async () => {
    await insertSession(
      ...[rareValue, commonValue, commonValue, null].map((value) => [name, { [property]: value }]),
    );
    assert.deepEqual((await loadDecember())[figure], [
      { value: commonValue, count: 2 },
      { value: rareValue, count: 1 },
    ]);
  });
}

test('removing a bookmark does not count as bookmarking', async () => {
  await insertSession(
    ['bookmark_changed', { styleId: 'gose', isBookmarked: true }],
    ['bookmark_changed', { styleId: 'saison', isBookmarked: false }],
  );
  assert.deepEqual((await loadDecember()).bookmarkedStyles, [{ value: 'gose', count: 1 }]);
});

test('passport progress uses the last stamp count of each install', async () => {
  await insertSession(['passport_viewed', { stampCount: 2 }], ['stamp_earned', { stampCount: 3 }]);
  await insertSession(['stamp_earned', { stampCount: 4 }], ['passport_viewed', { stampCount: 3 }]);
  await insertSession(['passport_viewed', { stampCount: 8 }], ['journal_cleared']);
  assert.deepEqual((await loadDecember()).stampCounts, [
    { value: '0', count: 1 },
    { value: '3', count: 2 },
  ]);
});

test('storage faults count both events and installs', async () => {
  const fault = ['storage_fault', { kind: 'write_failed' }];
  await insertSession(fault, fault);
  await insertSession(fault);
  assert.deepEqual((await loadDecember()).storageFaults, [
    { kind: 'write_failed', count: 3, installCount: 2 },
  ]);
});
