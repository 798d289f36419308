import { LOUVRE, offset, place, plannedDrive, scatter } from '../support/samples';
import { expect, test } from './support';

const cabin = place('Lake cabin', offset(LOUVRE, 70_000));

test('a deadline and a range are set by tapping, and are there after a restart', async ({ app, page }) => {
  await app.open('/place/lake-cabin', { places: [cabin] });
  await app.press(/destination/i);
  await app.press('Back');
  await app.fix(LOUVRE);
  for (const name of ['Arrive by and range', 'Set a time', '1 h later', 'Set the range', 'Set'])
    await app.press(name);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('ddf.journey')))
    .toContain('"leftM":100000');
  await page.reload();
  await app.id('destination-card').waitFor();
  await app.fix(LOUVRE);
  await expect(app.id('destination-verdict')).toHaveText(/^1 h \d min early for .*Leave by/s);
  await expect(app.id('destination-range')).toHaveText('Range: Tight');
  await expect(app.id('place-range')).toHaveText('Tight');
});

for (const count of [3, 30]) {
  test(`with ${count} places, rows start by 190 px, and losing the signal moves none`, async ({ app }) => {
    await app.open('/', { places: scatter(count) });
    await app.drive([29]);
    await expect(app.id('header-speed')).toHaveText('104');
    const top = async () => (await app.id('place-row').first().boundingBox()).y;
    const before = await top();
    await expect(app.id('signal-hint')).toBeInViewport({ timeout: 20_000 });
    expect([before <= 190, await top()]).toEqual([true, before]);
  });
}

test('two long names that differ at the end can be told apart at 360 px', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open('/', {
    places: ['east', 'west'].map((side) => place(`Northern trailhead car park, gate ${side}`)),
  });
  await app.fix(LOUVRE);
  await expect(app.id('place-distance')).toHaveText(['3.2 km', '3.2 km']);
  const isCut = (names) =>
    names.map((name) => name.scrollWidth > name.clientWidth || name.scrollHeight > name.clientHeight + 1);
  expect(await app.id('place-name').evaluateAll(isCut)).toEqual([false, false]);
});

for (const [path, speedId, width, height] of [
  ['/speedometer', 'speed-value', 320, 568],
  ['/speedometer', 'speed-value', 844, 390],
  ['/', 'header-speed', 320, 568],
  ['/', 'header-speed', 844, 390],
]) {
  test(`the speed and the whole card fit on ${path} at ${width} by ${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.open(path, { places: [cabin], ...plannedDrive(cabin.id) });
    await app.drive([29]);
    await expect(app.id('destination-range')).toHaveText('Range: Tight');
    for (const id of [speedId, 'destination-card']) await expect(app.id(id)).toBeInViewport({ ratio: 0.99 });
  });
}

test.describe('a double tap', () => {
  async function doubleTap(page, target) {
    await page.waitForTimeout(500);
    const { x, y, width, height } = await target.boundingBox();
    // Stamped, so that a busy machine cannot stretch the time between the two.
    const cdp = await page.context().newCDPSession(page);
    const startS = Date.now() / 1000;
    for (const afterS of [0, 0.2]) {
      for (const type of ['mousePressed', 'mouseReleased']) {
        const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
        await cdp.send('Input.dispatchMouseEvent', { type, ...spot, timestamp: startS + afterS });
      }
      await page.waitForTimeout(200);
    }
  }

  test('on Save does not park', async ({ app, page }) => {
    await app.open('/place/new?lat=48.8&lon=2.3');
    await app.fix(LOUVRE);
    await app.id('input-name').fill('Shop');
    await doubleTap(page, app.id('save-place'));
    await expect(app.id('place-name')).toHaveText(['Shop']);
  });

  test('on Find car does not navigate', async ({ app, page }) => {
    await app.open('/', { places: [place('Car', LOUVRE, { isCar: true })] });
    await doubleTap(page, app.id('find-car'));
    await expect(page).toHaveURL('/place/car');
    expect([page.context().pages().length, (await app.places())[0].visitCount]).toEqual([1, 0]);
  });

  test('on + raises no errors', async ({ app, page }) => {
    await app.open('/', { places: [cabin] });
    await doubleTap(page, app.id('add-place'));
    await expect(app.id('save-place')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});
