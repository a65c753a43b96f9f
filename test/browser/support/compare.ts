import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Adds columns through the picker of the open Compare screen. */
export async function addComparedStyles(page: Page, styleIds: string[]) {
  for (const styleId of styleIds) {
    await getButton(page, /^Add (another|a third) style$/).click();
    // A click can miss while the sheet is still sliding in.
    await page.getByTestId(`style-option-${styleId}`).press('Enter');
    await page.getByTestId(`compare-column-${styleId}`).waitFor();
  }
}
