import { AxeBuilder } from '@axe-core/playwright';

import { COLOR_SCHEMES, SCREEN_STATES, setColorScheme } from './states';
import { expect, test } from './support/fixtures';
import { doubleTextSize, findClippedText } from './support/layout';

// Chromium logs each request that an offline or server-error state makes fail.
test.use({ expectedConsoleError: /Failed to load resource/ });

for (const { name, open } of SCREEN_STATES) {
  test(`${name} has no axe violation, light or dark`, async ({ page }) => {
    await open(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
        ),
      ).toEqual([]);
    }
  });

  test(`${name} clips no text at 320 by 568, also at 200% text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await open(page);
    await setColorScheme(page, 'light');
    expect(await findClippedText(page)).toEqual([]);
    await doubleTextSize(page);
    expect(await findClippedText(page)).toEqual([]);
  });
}
