import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseFile, gpx, wpt } from '../support/gpx';
import { AWKWARD_NAME, EIFFEL, place, scatter } from '../support/samples';
import { expect, overflowing, test } from './support';

const dialogSays = (page: Page, text: string | RegExp) =>
  expect(page.getByRole('dialog').getByText(text)).toBeVisible();

test('a download restores the places in an empty browser, and Undo takes them out', async ({ app, page }) => {
  const places = [
    place(AWKWARD_NAME, EIFFEL, { note: 'Level 4', manualOrder: 1, visitCount: 2 }),
    place('Inn'),
  ];
  await app.open('/settings', { places });
  const [download] = await Promise.all([page.waitForEvent('download'), app.id('export-file').click()]);
  expect(download.suggestedFilename()).toMatch(/^places-\d{4}-\d\d-\d\d\.gpx$/);

  await page.evaluate(() =>
    ['ddf.places', 'ddf.places.spare'].forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await chooseFile(page, await readFile(await download.path()));
  await dialogSays(page, 'Add 2 places?');
  await app.press('Add');
  await expect.poll(app.places).toEqual(places);
  await app.press('Undo');
  await expect.poll(app.places).toEqual([]);
});

test('a long file shows its progress, and can be cancelled', async ({ app, page }) => {
  const track = '<trkpt lat="1" lon="1"/>'.repeat(1e6);
  await app.open('/settings');
  await app.cdp.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await chooseFile(page, gpx(`${wpt(48, 2)}<trk>${track}</trk>`));
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await app.id('dialog-cancel').dispatchEvent('click');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await app.places()).toEqual([]);
});

test('the preview and the search fit a small screen with large text', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(2);
  await app.open('/settings', { places: scatter(20) });
  await chooseFile(page, gpx(wpt(48, 2, `<name>${'W'.repeat(50)}</name>`) + wpt(0, 0) + '<rte/>'));
  await expect(app.id('dialog-confirm')).toBeInViewport({ ratio: 1 });
  expect(await overflowing(page)).toEqual([]);
  await app.press('Add');
  await app.press('Display settings');
  await app.id('display-search').pressSequentially('www');
  await expect(app.id('checklist-row')).toHaveCount(1);
  expect(await overflowing(page)).toEqual([]);
});
