import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { PALETTES } from '@/constants/palette';
import { loadReportData } from '@/server/report/loadReportData';
import { parseArguments } from '@/server/report/parseArguments';
import { renderReport } from '@/server/report/renderReport';

import { createBatch, createEvent, NOW } from '../support/fixtures';
import { createTestApp, setUpDatabase } from '../support/testApp';

const database = setUpDatabase();

async function postEvents() {
  const batch = createBatch([
    createEvent('style_viewed', { styleId: 'saison', source: 'list' }),
    createEvent('note_shared', { styleId: 'gose', note: '<script>marker</script> & salt' }),
  ]);
  const { post } = await createTestApp(database.stores);
  await post('/events', batch);
  return batch;
}

/** Omits the embedded font, whose Base64 text would match most short patterns. */
async function renderPage(...args) {
  const options = parseArguments(args, NOW);
  const page = renderReport(await loadReportData(database.url, options), options);
  return page.replace(/url\(data:[^)]+\)/, '');
}

test('the command writes posted events to a page in a new directory', async (context) => {
  await postEvents();
  const directory = await mkdtemp(path.join(tmpdir(), 'hopstamp-report-'));
  context.after(() => rm(directory, { recursive: true }));
  const outputPath = path.join(directory, 'new/report.html');

  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/report/main.ts', '--to', '2027-01-08', '--output', outputPath],
    { env: { ...process.env, DATABASE_URL: database.url } },
  );

  const pageText = (await readFile(outputPath, 'utf8')).replace(/<[^>]+>/g, ' ');
  assert.match(pageText, /Saison\s+1\s/);
});

test('notes are omitted by default', async () => {
  await postEvents();
  assert.doesNotMatch(await renderPage(), /marker/);
});

test('--notes shows a note as text', async () => {
  await postEvents();
  assert.match(await renderPage('--notes'), /&#60;script&#62;marker&#60;\/script&#62; &#38; salt/);
});

test('the page shows no install id', async () => {
  const { installId } = await postEvents();
  assert.ok(!(await renderPage('--notes')).includes(installId));
});

test('the page has no script and no external resource', async () => {
  await postEvents();
  assert.doesNotMatch(await renderPage('--notes'), /<script|src=|href=|url\(|@import/);
});

test('a range without events shows empty states and no invalid number', async () => {
  const page = await renderPage('--notes');
  assert.match(page, /No events on these dates/);
  assert.doesNotMatch(page, /NaN|Infinity|undefined/);
});

test("the stylesheet uses the app's palette", async () => {
  const stylesheet = await readFile('server/report/page.css', 'utf8');
  const [lightRules = '', darkRules = ''] = stylesheet.split('prefers-color-scheme: dark');
  for (const [rules, palette] of [
    [lightRules, PALETTES.light],
    [darkRules, PALETTES.dark],
  ] as const) {
    const colors = [...rules.matchAll(/--(\w+): (#\w+)/g)];
    assert.ok(colors.length > 0);
    for (const [, name = '', color] of colors) assert.equal(color, palette[name].toLowerCase());
  }
});

test('the defaults are the last 90 days and a file under build/', () => {
  assert.deepEqual(parseArguments([], NOW), {
    from: '2026-10-11',
    to: '2027-01-08',
    includeNotes: false,
    now: NOW,
    outputPath: 'build/report.html',
  });
});

for (const [args, message] of [
  ['--from 01/02/2027', /--from must be a date as YYYY-MM-DD/],
  ['--to 2027-02-30', /--to must be a date as YYYY-MM-DD/],
  ['--from 2027-01-02 --to 2027-01-01', /must not be after --to/],
  ['--since 2027-01-01', /--since.*\nUsage:/],
] as const) {
  test(`"${args}" is rejected with its cause`, () => {
    assert.throws(() => parseArguments(args.split(' '), NOW), { message });
  });
}
