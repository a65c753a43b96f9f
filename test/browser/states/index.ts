import type { Page } from '@playwright/test';

import { compareStates } from './compare';
import { discoverStates } from './discover';
import { guideStates } from './guide';
import { journalStates } from './journal';
import { passportStates } from './passport';
import { settingsStates } from './settings';
import { shellStates, styleStates } from './styles';

const ANIMATION_DURATION_MS = 450;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const SCREEN_STATES = [
  ...shellStates,
  ...styleStates,
  ...journalStates,
  ...compareStates,
  ...passportStates,
  ...discoverStates,
  ...guideStates,
  ...settingsStates,
];

/** Resolves once the theme has applied and any entrance animation has finished. */
export async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
