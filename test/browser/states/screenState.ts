import type { Page } from '@playwright/test';

/** One screen, sheet or dialog in one state. Accessibility checks and screenshots visit each. */
export type ScreenState = {
  name: string;
  /** Starts from a blank page and resolves once the state is on screen. */
  open(page: Page): Promise<void>;
};
