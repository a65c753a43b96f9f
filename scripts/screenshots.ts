import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { runCommand } from '@/server/commandLine';
import { COLOR_SCHEMES, SCREEN_STATES, setColorScheme } from '@/test/browser/states';
import { doubleTextSize } from '@/test/browser/support/layout';

import { renderContactSheets } from './art/contactSheets';
import { launchChromium, PHONE_VIEWPORT } from './support/chromium';
import { startReleaseStack } from './support/releaseStack';

const { values: options } = parseArgs({
  options: {
    output: { type: 'string', default: 'build/screenshots' },
    only: { type: 'string', default: '' },
    width: { type: 'string', default: String(PHONE_VIEWPORT.width) },
    height: { type: 'string', default: String(PHONE_VIEWPORT.height) },
    'large-text': { type: 'boolean' },
  },
});

runCommand(async () => {
  await mkdir(options.output, { recursive: true });
  const stopStack = await startReleaseStack();
  const browser = await launchChromium();
  const viewport = { width: Number(options.width), height: Number(options.height) };
  try {
    for (const { name, open } of SCREEN_STATES.filter((state) => state.name.match(options.only))) {
      const page = await browser.newPage({
        baseURL: process.env.APP_URL,
        viewport,
        deviceScaleFactor: 2,
      });
      await open(page);
      if (options['large-text']) await doubleTextSize(page);
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({ path: `${options.output}/${name}-${colorScheme}.png` });
      }
      await page.close();
    }
    if (options.only === '') await renderContactSheets(browser, options.output);
    console.log(`Wrote the screenshots to ${options.output}`);
  } finally {
    await browser.close();
    await stopStack();
  }
});
