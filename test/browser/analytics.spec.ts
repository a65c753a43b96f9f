import { randomUUID } from 'node:crypto';

import { queryDatabase } from '@/scripts/support/database';
import { loadReportData } from '@/server/report/loadReportData';
import { parseArguments } from '@/server/report/parseArguments';
import { renderReport } from '@/server/report/renderReport';

import { getButton, launchApp, openApp, saveEntryForm, selectStyleFilter } from './support/actions';
import { expect, SERVER_URL, test } from './support/fixtures';

const MARKER = 'zyxmarker';
const DATABASE_URL = process.env.SERVER_DATABASE_URL;

const EVENTS_URL = `${SERVER_URL}/events`;

async function recordRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.url().startsWith('http'))
      requests.push({ url: request.url(), body: request.postData() ?? '' });
  });
  await page.clock.install();
  return requests;
}

function getEventBodies(requests) {
  return requests
    .filter(({ url }) => url === EVENTS_URL)
    .map(({ body }) => body)
    .join('');
}

/** Runs the batching timer, then leaves time for a request that it would start. */
async function flushAnalytics(page) {
  await page.clock.fastForward(10_000);
  await page.waitForTimeout(1500);
}

async function logTastingWithMarker(page) {
  await page.getByTestId('tab-journal').click();
  await page.getByTestId('journal-add').click();
  await page.getByTestId('entry-brewery').fill(`${MARKER} brewery`);
  await page.getByTestId('entry-note').fill(`${MARKER} note`);
  await page.getByTestId('choose-style').click();
  await page.getByTestId('style-picker-search').fill(`${MARKER} gose`);
  await page.getByTestId('style-option-gose').click();
  await saveEntryForm(page, `${MARKER} name`);
}

/** Visits every tab and types the marker into every text field. Ends on the Passport tab. */
async function walkThroughApp(page) {
  await page.getByTestId('style-search').fill(`${MARKER} gose`);
  await page.getByTestId('style-card-gose').click();
  await getButton(page, 'Add to compare').click();
  await page.getByTestId('open-compare').filter({ visible: true }).click();
  await page.getByRole('heading', { name: 'Compare', exact: true }).waitFor();
  await getButton(page, 'Back').click();
  await page.getByTestId('style-detail').waitFor();
  await getButton(page, 'Back').click();
  await page.getByTestId('tab-discover').click();
  await logTastingWithMarker(page);
  await page.getByTestId('journal-search').fill(MARKER);
  await page.getByTestId('tab-guide').click();
  await page.getByTestId('guide-input').fill(`something hoppy ${MARKER}`);
  await page.getByTestId('guide-send').click();
  await getButton(page, /^Send without/).click();
  await page
    .getByTestId(/^guide-card-/)
    .first()
    .waitFor();
  await page.getByTestId('tab-passport').click();
  await page.getByTestId('open-settings').waitFor();
}

async function toggleSetting(page, name: RegExp) {
  await page.getByTestId('tab-passport').click();
  await page.getByTestId('open-settings').click();
  await page.getByRole('switch', { name }).click();
  await getButton(page, 'Back').click();
  await page.getByTestId('tab-styles').click();
}

test('nothing is sent before Yes', async ({ page }) => {
  const requests = await recordRequests(page);
  await launchApp(page, '/style/gose');
  await flushAnalytics(page);
  expect(requests.filter(({ url }) => !url.startsWith(process.env.APP_URL))).toEqual([]);
});

test('by default, typed text reaches no event and no other host', async ({ page }) => {
  const requests = await recordRequests(page);
  await launchApp(page);
  await page.getByTestId('age-yes').click();
  await walkThroughApp(page);
  await expect.poll(() => getEventBodies(requests)).toContain('passport_viewed');

  expect(getEventBodies(requests)).not.toContain(MARKER);
  expect(new Set(requests.map(({ url }) => new URL(url).origin))).toEqual(
    new Set([process.env.APP_URL, SERVER_URL]),
  );
});

test('no event is sent after opting out', async ({ page }) => {
  const requests = await recordRequests(page);
  await openApp(page, { settings: { installId: randomUUID() } });
  await toggleSetting(page, /^(Share )?usage counts/i);
  requests.length = 0;
  await walkThroughApp(page);
  await flushAnalytics(page);
  expect(getEventBodies(requests)).toBe('');
});

test('the note switch adds the note and no other text', async ({ page }) => {
  const requests = await recordRequests(page);
  await openApp(page, { settings: { installId: randomUUID() } });
  await toggleSetting(page, /^(Share )?note text/i);
  await walkThroughApp(page);
  await expect.poll(() => getEventBodies(requests)).toContain('guide_asked');
  expect(getEventBodies(requests).match(new RegExp(`${MARKER}[^"]*`, 'g'))).toEqual([
    `${MARKER} note`,
  ]);
});

test('taps become rows in PostgreSQL and figures in the report', async ({ page }) => {
  const installId = randomUUID();
  await openApp(page, { settings: { installId } });
  await selectStyleFilter(page, 'Flavor', 'Caramel');
  await selectStyleFilter(page, 'Origin', 'Scotland');
  await page.getByTestId('style-card-wee-heavy').click();
  await getButton(page, 'Log a tasting').click();
  await saveEntryForm(page, 'Old Cairn');

  const getStoredEventNames = async () =>
    (
      await queryDatabase(DATABASE_URL, 'SELECT DISTINCT name FROM events WHERE install_id = $1', [
        installId,
      ])
    )
      .map(({ name }) => name)
      .sort();
  await expect
    .poll(getStoredEventNames)
    .toEqual([
      'app_opened',
      'entry_saved',
      'entry_started',
      'stamp_earned',
      'style_viewed',
      'styles_filtered',
    ]);

  const options = parseArguments([], new Date());
  const reportData = await loadReportData(DATABASE_URL, options);
  expect(reportData.funnel.loggedCount).toBeGreaterThanOrEqual(1);
  await page.goto('about:blank');
  await page.setContent(renderReport(reportData, options));
  await expect(page.getByRole('listitem').filter({ hasText: 'Scotland' })).toHaveText(
    /Caramel.*Scotland\D*1\b/s,
  );
});
