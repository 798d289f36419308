import { AWKWARD_NAME, EIFFEL, LOUVRE, offset, place, scatter } from '../support/samples';
import { expect, test } from './support';

/** How far an arrow is from straight up, in whole degrees. */
const turnOf = (arrow) =>
  arrow.evaluate(
    ({ style }) => Math.abs(Math.round(parseFloat(style.transform.slice('rotate('.length)))) % 360,
  );

test('a name with markup stays that text on every screen', async ({ app, page }) => {
  const shown = page.getByText(AWKWARD_NAME, { exact: true }).filter({ visible: true });
  await app.open('/place/new?lat=48.8584&lon=2.2945');
  await app.id('input-name').fill(AWKWARD_NAME);
  await app.id('save-place').click();
  await expect(app.id('place-name')).toHaveText(AWKWARD_NAME);

  const [{ id }] = await app.places();
  for (const path of [`/place/${id}`, '/settings/display']) {
    await page.goto(path);
    await expect(shown).toHaveCount(1);
  }
  await page.goto('/map');
  await app.id('map-pin').click();
  await shown.click();
  await app.press('Compass');
  await expect(app.id('place-name')).toHaveText(AWKWARD_NAME);
  await app.press('Back');
  await app.id('edit-place').click();
  await expect(app.id('input-name')).toHaveValue(AWKWARD_NAME);
  await app.id('delete-place').click();
  await expect(page.getByText(`Delete “${AWKWARD_NAME}”?`)).toBeVisible();
  await expect(page.locator('b')).toHaveCount(0);
});

test('check 5: the web says where address search works, and saves the current position offline', async ({
  app,
  page,
}) => {
  await app.open('/place/new');
  await app.fix(LOUVRE);
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await app.id('tab-address').click();
  await app.id('input-address').fill('10 Main Street');
  await app.id('search-address').click();
  await expect(page.getByText(/Address search works in the phone app/)).toBeVisible();
  await app.id('tab-current').click();
  await app.id('take-position').click();
  await app.id('input-name').fill('Here');
  await app.id('save-place').click();
  await expect.poll(app.places).toMatchObject([{ ...LOUVRE, source: 'current' }]);
});

test('Copy puts the coordinates on the clipboard', async ({ app, page }) => {
  await app.open('/place/tower', { places: [place('Tower')] });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.press('Copy');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('48.858400, 2.294500');
});

test('a refused copy says so', async ({ app, page }) => {
  await app.open('/place/tower', { places: [place('Tower')] });
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await app.press('Copy');
  await expect(page.getByText(/^Could not copy/)).toBeVisible();
  await expect(page.getByText('Copied')).toHaveCount(0);
});

test('with no share sheet, Share offers its text to copy, and the form reads that back', async ({
  app,
  page,
}) => {
  await app.open('/place/p', { places: [place(AWKWARD_NAME, EIFFEL, { id: 'p' })] });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.press('Share');
  await page.waitForTimeout(400);
  await app.id('dialog-confirm').click();
  await expect(page.getByText('Copied')).toBeVisible();
  await page.goto('/place/new');
  await app.id('input-lon').press('ControlOrMeta+v');
  await expect(app.id('input-name')).toHaveValue(AWKWARD_NAME);
  await expect(app.id('spot-preview')).toHaveText('48.858400, 2.294500');
});

test('help can be read offline', async ({ app, page }) => {
  await app.open('/settings');
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await app.press('Help & Contact');
  await expect(page.frameLocator('iframe').getByText('Finding your car')).toBeVisible();
});

test('the arrow follows the compass, and a row stays put under the pointer', async ({ app, page }) => {
  await app.open('/', { places: [place('A', offset(LOUVRE, 0, 500)), place('B', offset(LOUVRE, 0, -600))] });
  await app.fix(LOUVRE);
  await app.face(90);
  await expect.poll(() => turnOf(app.id('place-arrow').first())).toBe(0);
  await app.id('place-row').first().hover();
  await page.mouse.down();
  await page.waitForTimeout(100);
  await app.fix(offset(LOUVRE, 0, -300));
  await expect(app.id('place-distance')).toHaveText(['0.8 km', '0.3 km']);
  await page.mouse.up();
  await expect(page).toHaveURL('/place/a');
});

test('a covered list stays short, and comes back live and where it was scrolled to', async ({
  app,
  page,
}) => {
  const places = Array.from({ length: 1000 }, (_, i) => place(`Row ${i}`, offset(LOUVRE, 0, 1000)));
  const row = app.id('place-row').filter({ has: page.getByText('Row 44', { exact: true }) });
  await app.open('/settings', { places });
  await app.press('Back');
  await app.fix(LOUVRE);
  await app.id('place-row').first().hover();
  await page.mouse.wheel(0, 3000);
  await row.waitFor();
  // A tap while the list is still settling.
  await page.mouse.wheel(0, 10);
  await row.dispatchEvent('click');
  await app.fix(offset(LOUVRE, 0, 3000));
  await expect(app.id('big-distance')).toHaveText('2.0 km');
  expect(await page.getByTestId('place-row').count()).toBeLessThan(40);

  await app.press('Back');
  await expect(row).toBeInViewport();
  await expect(row.getByTestId('place-distance')).toHaveText('2.0 km');
  await app.face(270);
  await expect.poll(() => turnOf(row.getByTestId('place-arrow'))).toBe(0);
});

test('two tabs keep each other’s places', async ({ app, page }) => {
  await app.open('/place/new?lat=1&lon=1', { places: [place('Old')] });
  const other = await page.context().newPage();
  await other.goto('/place/new?lat=2&lon=2');
  const tabs = [page, other];
  for (const [index, tab] of tabs.entries()) await tab.getByTestId('input-name').fill(`Tab ${index}`);
  await Promise.all(tabs.map((tab) => tab.getByTestId('save-place').click()));
  for (const tab of tabs) await expect(tab.getByTestId('place-name')).toHaveText(['Old', 'Tab 0', 'Tab 1']);
  await expect.poll(async () => (await app.places()).length).toBe(3);
});

for (const [path, text] of [
  ['/place/%E0%A4%A', 'This place is not saved here'],
  ['/place/__proto__/edit', 'This place is not saved here'],
  ['/place/new?lat=%3Cb%3E&lon=1e999', 'This is not a coordinate'],
  ['/place/new?lat=1&lat=2&lon=3', 'This is not a coordinate'],
  ['/place/new?lat=1&lon=%', 'This is not a coordinate'],
  ['/settings/display/extra', 'Page not found'],
]) {
  test(`the malformed link ${path} gets a message and a way back`, async ({ app, page }) => {
    await app.open('/', { places: [place('Tower')] });
    // Through the history, since a static server refuses some of these before the app sees them.
    await page.addInitScript((link) => history.replaceState(null, '', link), path);
    await page.reload();
    await expect(page.getByText(text).first()).toBeVisible();
    await app.press('Back');
    await expect(app.id('place-name')).toHaveText('Tower');
  });
}

test('with 2,000 full places no screen draws more than a screenful, and the last row is reached', async ({
  app,
  page,
}) => {
  const places = scatter(1999).map((each) => ({ ...each, note: 'n'.repeat(200) }));
  places.push(place('Zulu', { ...EIFFEL, lat: 60 }, { manualOrder: 2000 }));
  await app.open('/', { places, settings: { mainSort: 'manual' } });
  await app.id('place-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1e6);
    await expect(page.getByText('Zulu')).toBeInViewport({ timeout: 500 });
  }).toPass();
  for (const [path, id] of [
    ['/', 'place-row'],
    ['/map', 'map-pin'],
    ['/settings/display', 'checklist-row'],
  ]) {
    await page.goto(path);
    await app.id(id).first().waitFor();
    expect(await app.id(id).count()).toBeLessThan(100);
  }
});

test('a render that throws gives the error page, and Retry brings the places back', async ({ app, page }) => {
  await app.open('/', { places: [place('Tower')] });
  await page.evaluate('realHours = Date.prototype.getHours; Date.prototype.getHours = null');
  await app.fix(LOUVRE);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.evaluate('Date.prototype.getHours = realHours; undefined');
  await app.press('Retry');
  await app.fix(offset(EIFFEL, 500));
  await expect(app.id('place-distance')).toHaveText('0.5 km');
});

test('no icon’s name is broken in two, at any width or text size', async ({ app, page }) => {
  await app.open('/place/new');
  const broken = [];
  for (const scale of [0.75, 1, 1.125, 1.5, 2]) {
    await app.setTextScale(scale);
    await page.reload();
    for (const width of [320, 360, 390, 430, 480]) {
      await page.setViewportSize({ width, height: 844 });
      await page.waitForTimeout(100);
      const lines = await page.getByText('Hunting').evaluate((label) => {
        const range = new Range();
        range.selectNodeContents(label);
        return range.getClientRects().length;
      });
      if (lines !== 1) broken.push({ scale, width });
    }
  }
  expect(broken).toEqual([]);
});
