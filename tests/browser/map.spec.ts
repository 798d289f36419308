import { LOUVRE, offset, place } from '../support/samples';
import { expect, test } from './support';

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a long press on the plot starts Add place at that spot', async ({ app, page }) => {
  const places = [place('West', { lat: -17, lon: 179 }), place('East', { lat: -17, lon: -179 })];
  await app.open('/map', { places });
  const [west, east] = await Promise.all(
    ['West', 'East'].map((name) => page.getByRole('button', { name }).boundingBox()),
  );
  const quarterWay = west.x + west.width / 2 + (east.x - west.x) / 4;
  await page.mouse.click(quarterWay, west.y + west.height / 2, { delay: 900 });
  expect(Number(await app.id('input-lat').inputValue())).toBeCloseTo(-17, 1);
  expect(Number(await app.id('input-lon').inputValue())).toBeCloseTo(179.5, 1);
});

for (const path of ['/map', '/place/tower']) {
  test(`${path} shows the user with the pin, also after a long way`, async ({ app }) => {
    await app.open(path, { places: [place('Tower')] });
    await app.id('pin-plot').scrollIntoViewIfNeeded();
    for (const at of [LOUVRE, offset(LOUVRE, 100, 4000)]) {
      await app.fix(at, { accuracy: 4 });
      await expect(app.id('map-user')).toBeInViewport({ ratio: 1 });
    }
  });
}

test('a drag from a pin moves the plot and opens nothing, and a button leads back to the user', async ({
  app,
  page,
}) => {
  await app.open('/map', { places: [place('Tower')] });
  await app.fix(LOUVRE);
  await app.id('map-user').waitFor();
  await expect(app.id('map-name')).toHaveText('Tower');
  const from = await middleOf(app.id('map-pin'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + 200, from.y + 100, { steps: 20 });
  await page.waitForTimeout(700);
  await page.mouse.up();
  expect((await middleOf(app.id('map-pin'))).x - from.x).toBeGreaterThan(180);
  await expect(app.id('map-user')).not.toBeInViewport();
  await app.press('Show my position');
  await expect(app.id('map-user')).toBeInViewport();
  await expect(app.id('map-callout')).toHaveCount(0);
});

test('a pinch zooms, and a finger that rests meanwhile adds no place', async ({ app, page }) => {
  await app.open('/map', { places: [place('A', LOUVRE), place('B', offset(LOUVRE, 0, 3000))] });
  await expect(app.id('map-scale')).toHaveText('500 m');
  const touch = (type, xs) =>
    app.cdp.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 250, id })) });
  await touch('touchStart', [60, 110]);
  for (let x = 120; x <= 380; x += 20) await touch('touchMove', [60, x]);
  await page.waitForTimeout(700);
  await touch('touchEnd', []);
  await expect(app.id('map-scale')).toHaveText(/^[12]00 m$/);
  await expect(page).toHaveURL('/map');
});

test('close places part, by their group’s button or by zooming in', async ({ app, page }) => {
  const places = [0, 1, 2, 3, 4, 5].map((i) => place(`Peg ${i}`, offset(LOUVRE, 0, 32 * i)));
  await app.open('/map', { places });
  await app.press('Zoom out');
  await app.press('Zoom out');
  await expect(app.id('map-pin')).toHaveCount(2);
  await page.getByRole('button', { name: 'Zoom in' }).dblclick();
  await expect(app.id('map-pin')).toHaveCount(6);

  await app.fix(offset(LOUVRE, 9000));
  await app.press('Show all');
  await app.press('Peg 0 and 5 more');
  await app.press('Zoom in');
  await expect(app.id('map-name')).toHaveText(places.map(({ name }) => name));
});

test('with no places and no location there is the banner, and nothing to press', async ({ app }) => {
  await app.open('/map', {}, { isAllowed: false });
  await expect(app.id('access-notice')).toBeVisible();
  await expect(app.id('plot-ground')).toHaveCount(0);
});

test.describe('at 320 px with large text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a callout shows the whole of a long name', async ({ app, page }) => {
    const name = 'The old boathouse beyond the second weir';
    await app.setTextScale(1.5);
    await app.open('/map', { places: [place(name)] });
    await app.id('map-pin').click();
    await expect(page.getByText(name)).toBeInViewport({ ratio: 1 });
  });
});

test('Zoom in closes in on far pins, not on the empty ground between them and the user', async ({ app }) => {
  const places = [0, 1, 2, 3, 4, 5].map((i) => place(`Stand ${i}`, offset(LOUVRE, 3000, 32 * i)));
  await app.open('/map', { places });
  await app.fix(LOUVRE);
  await expect(app.id('map-user')).toBeInViewport();
  await expect(app.id('map-pin')).toHaveCount(1);
  for (let step = 0; step < 3; step += 1) await app.press('Zoom in');
  await expect.poll(() => app.id('map-pin').count()).toBeGreaterThan(2);
});
