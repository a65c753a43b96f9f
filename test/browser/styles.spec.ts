import {
  getButton,
  getVisibleText,
  launchApp,
  openApp,
  selectStyleFilter,
} from './support/actions';
import { expect, test } from './support/fixtures';

function getRenderedStyleIds(page) {
  return page
    .getByTestId(/^style-card-/)
    .evaluateAll((cards) => cards.map((card) => card.dataset.testid.replace('style-card-', '')));
}

test('acceptance 3: IPA and USA combine, and Clear filters shows all 50', async ({ page }) => {
  await openApp(page);
  await selectStyleFilter(page, 'Family', 'IPA');
  await selectStyleFilter(page, 'Origin', 'USA');
  await expect
    .poll(() => getRenderedStyleIds(page))
    .toEqual(['american-ipa', 'hazy-ipa', 'double-ipa', 'session-ipa', 'black-ipa']);

  await getButton(page, 'Clear filters').click();
  await page.setViewportSize({ width: 390, height: 7000 });
  await expect(page.getByTestId(/^style-card-/)).toHaveCount(50);
});

test('acceptance 7: "Bookmarked only" lists the bookmarked style, also after a relaunch', async ({
  page,
}) => {
  await openApp(page);
  const bookmark = page.getByRole('checkbox', { name: 'Bookmark German Pils' });
  await bookmark.click();
  await expect(bookmark).toBeChecked();
  await launchApp(page);
  await page.getByTestId('open-filters').click();
  await page.getByRole('checkbox', { name: /^Bookmarked only/ }).click();
  await page.getByTestId('show-styles').click();
  await expect.poll(() => getRenderedStyleIds(page)).toEqual(['german-pils']);
});

for (const [query, expectedStyleId] of [
  ['german smoky', 'rauchbier'],
  ['NEIPA', 'hazy-ipa'],
  ['Guinness', 'irish-stout'],
]) {
  test(`typing "${query}" puts ${expectedStyleId} first`, async ({ page }) => {
    await openApp(page);
    await page.getByTestId('style-search').pressSequentially(query, { delay: 40 });
    await expect.poll(async () => (await getRenderedStyleIds(page))[0]).toBe(expectedStyleId);
    await expect(page.getByTestId('style-search')).toHaveValue(query);
  });
}

test('the query, filters and scroll position survive opening a style', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('style-search').fill('german');
  await selectStyleFilter(page, 'Family', 'Lager');
  await page.getByTestId('style-list').evaluate((list) => (list.scrollTop = 200));
  const card = page.getByTestId(`style-card-${(await getRenderedStyleIds(page))[4]}`);
  await card.hover();
  const expectedBox = await card.boundingBox();

  await card.click();
  await getButton(page, 'Back').click();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  await expect(page.getByTestId('style-count')).not.toBeInViewport();
  await expect(page.getByTestId('style-search')).toHaveValue('german');
  await expect(getButton(page, 'Family: Lager')).toBeAttached();
});

test('a flavor on a nested Style detail returns to the filtered list', async ({ page }) => {
  await openApp(page, { path: '/style/berliner-weisse' });
  await getButton(page, 'Gose').click();
  await getButton(page, 'Find more styles: Salty').click();
  await expect(getVisibleText(page, '1 of 50 styles')).toBeVisible();
  await expect(page.getByTestId('style-card-gose')).toBeInViewport();
});

test('Back from a nearby style returns to the previous style', async ({ page }) => {
  await openApp(page, { path: '/style/berliner-weisse' });
  await getButton(page, 'Gose').click();
  await page.getByRole('heading', { name: 'Gose' }).waitFor();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Berliner Weisse' })).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Flavor').click();
  await page.getByRole('heading', { name: 'Flavor' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 700, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
