import type { Page } from '@playwright/test';

/** Doubles all text as a phone's text size setting does, with the app's caps on banners and tabs. */
export async function doubleTextSize(page: Page) {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
        isIcon: /ionicons/i.test(fontFamily),
      };
    });
    for (const { element, fontSize, lineHeight, isIcon } of metrics) {
      const isCapped = element.closest('main h1, [role=tab]') !== null;
      if (isIcon || isCapped) continue;
      element.style.fontSize = `${fontSize * 2}px`;
      element.style.lineHeight = `${lineHeight * 2}px`;
    }
  });
}

/** Returns the text that extends past the window or its own box, outside a horizontal scroller. */
export function findClippedText(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)')]
      .filter((element) => {
        if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) return false;
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          if (getComputedStyle(ancestor).overflowX === 'auto') return false;
        }
        const { left, right } = element.getBoundingClientRect();
        const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
        return (
          left < -1 ||
          right > innerWidth + 1 ||
          (!isEllipsized && element.scrollWidth > element.clientWidth + 2)
        );
      })
      .map((element) => element.textContent),
  );
}
