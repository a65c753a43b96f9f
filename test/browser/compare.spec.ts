import { getVisibleText, longPress, openApp } from './support/actions';
import { addComparedStyles } from './support/compare';
import { expect, test } from './support/fixtures';

async function compareTwoLagers(page) {
  await longPress(page.getByTestId('style-card-american-lager'));
  await longPress(page.getByTestId('style-card-czech-pilsner'));
  await page.getByTestId('open-compare').click();
}

test('acceptance 8: two styles show as 2 columns with differing rows highlighted', async ({
  page,
}) => {
  await openApp(page);
  await compareTwoLagers(page);
  await expect(page.getByTestId(/^compare-column-/)).toHaveText([
    'American Lager',
    'Czech Pilsner',
  ]);

  const differingRow = page.getByTestId('compare-row-ibu');
  const equalRow = page.getByTestId('compare-row-family');
  await expect(getVisibleText(differingRow, 'Differs')).toBeVisible();
  await expect(getVisibleText(equalRow, 'Same')).toBeVisible();
  const equalRowColor = await equalRow.evaluate((row) => getComputedStyle(row).backgroundColor);
  await expect(differingRow).not.toHaveCSS('background-color', equalRowColor);
});

test('three columns at 320 wide break no word', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: '/compare' });
  await addComparedStyles(page, ['dunkelweizen', 'international-pale-lager', 'hefeweizen']);

  const brokenWords = await page.getByTestId('compare-table').evaluate((table) => {
    const words: string[] = [];
    const walker = document.createTreeWalker(table, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const match of walker.currentNode.textContent!.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + match[0].length);
        if (range.getClientRects().length > 1) words.push(match[0]);
      }
    }
    return words;
  });
  expect(brokenWords).toEqual([]);
});

test.describe('offline', () => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('Compare opens and adds a column', async ({ page, context }) => {
    await openApp(page);
    await context.setOffline(true);
    await compareTwoLagers(page);
    await addComparedStyles(page, ['doppelbock']);
    await expect(page.getByTestId('compare-summary')).toContainText(
      /^Doppelbock is .* of the three/,
    );
  });
});
