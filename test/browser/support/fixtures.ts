import { test as base, expect } from '@playwright/test';

export { expect };

export const SERVER_URL = process.env.SERVER_URL as string;

/** Every test fails if the page logs an error or warning that `expectedConsoleError` does not match. */
export const test = base.extend<{ expectedConsoleError: RegExp | null; consoleCheck: void }>({
  baseURL: process.env.APP_URL,
  expectedConsoleError: [null, { option: true }],
  consoleCheck: [
    async ({ context, expectedConsoleError }, runTest) => {
      const messages: string[] = [];
      context.on('weberror', (error) => messages.push(error.error().message));
      context.on('console', (message) => {
        // Chromium itself refetches the favicon on navigation, and logs the failure when offline.
        if (
          message.text().includes('DISCONNECTED') &&
          message.location().url.endsWith('favicon.ico')
        )
          return;
        if (['error', 'warning'].includes(message.type()))
          messages.push(`${message.text()} (${message.location().url})`);
      });
      await runTest();
      expect(messages.filter((message) => !expectedConsoleError?.test(message))).toEqual([]);
    },
    { auto: true },
  ],
});
