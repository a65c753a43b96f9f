import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type LaunchOptions, type Page } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium not found: add it to PATH or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromiumPath(), args: ['--disable-gpu', '--disable-quic'] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Writes `snapshot` to the app's localStorage without starting the app. */
export async function seedLocalStorage(
  page: Page,
  snapshot: Record<string, string>,
): Promise<void> {
  await page.route(
    '**/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    (json) => void Object.assign(localStorage, JSON.parse(json)),
    JSON.stringify(snapshot),
  );
}
