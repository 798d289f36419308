/** Playwright's `test` with the app's driver. An uncaught error in the page fails the test. */
import { test as base, expect, type Page } from '@playwright/test';

import { browserApp } from '../support/browserApp';

export const test = base.extend<{ app: Awaited<ReturnType<typeof browserApp>> }>({
  app: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', ({ message }) => errors.push(message));
    await run(await browserApp(page));
    expect(errors).toEqual([]);
  },
});

export { expect };

/** The text that sticks out of the window sideways, or out of a box that clips it. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const found: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const holder = texts.currentNode.parentElement;
      // A name that ends in an ellipsis is cut on purpose, and a field scrolls its own text.
      const isCut = getComputedStyle(holder).textOverflow === 'ellipsis' || holder.matches('textarea');
      if (isCut || !holder.checkVisibility()) continue;
      // Word by word, since the space at the end of a line hangs outside it.
      for (const { 0: word, index } of texts.currentNode.textContent.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const text = range.getBoundingClientRect();
        for (let box = holder; box; box = box.parentElement) {
          if (box !== document.body && getComputedStyle(box).overflowX === 'visible') continue;
          const { left, right } = box.getBoundingClientRect();
          if (text.left < left - 1 || text.right > right + 1) found.push(word);
        }
      }
    }
    return [...new Set(found)];
  });
}

/** Records each text that an element shows, however briefly. */
export async function recordTexts(page: Page, testId: string): Promise<() => Promise<string[]>> {
  const seen = await page.getByTestId(testId).evaluateHandle((element) => {
    const texts = [element.textContent];
    const observer = new MutationObserver(() => texts.push(element.textContent));
    observer.observe(element, { characterData: true, childList: true, subtree: true });
    return texts;
  });
  return () => seen.jsonValue();
}
