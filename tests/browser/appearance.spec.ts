import { expect, test } from '@playwright/test';

import { browserApp } from '../support/browserApp';
import { place } from '../support/samples';

const DARK_INK = 'rgb(226, 232, 240)';

test('a covered page comes back wholly in the theme that the device has switched to', async ({ page }) => {
  const app = await browserApp(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await app.open('/', { places: [place('Tower')], settings: { appearance: 'system' } });
  await app.fix();
  await app.press('Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.press('Back');
  await expect(page.getByRole('heading', { name: 'Places' })).toHaveCSS('color', DARK_INK);
  await expect(app.id('place-name')).toHaveCSS('color', DARK_INK);
});

test('a cold start never shows the default theme or language', async ({ page }) => {
  const app = await browserApp(page);
  await page.addInitScript(() => {
    const seen = ((window as any).seenTitles = new Set());
    new MutationObserver(() => {
      const title = document.querySelector('[role=heading]');
      if (!title?.checkVisibility({ opacityProperty: true })) return;
      seen.add(`${/Places/.test(title.textContent) ? 'en' : 'ja'} ${getComputedStyle(title).color}`);
    }).observe(document, { childList: true, subtree: true, attributes: true, characterData: true });
  });
  await app.open('/', { settings: { appearance: 'dark', language: 'ja' } });
  await expect.poll(() => page.evaluate('[...seenTitles]')).toEqual([`ja ${DARK_INK}`]);
});
