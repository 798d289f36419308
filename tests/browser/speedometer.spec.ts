import { LOUVRE, offset, place } from '../support/samples';
import { expect, overflowing, recordTexts, test } from './support';

test('the badge goes from waiting to its accuracy, to weak, to lost', async ({ app }) => {
  await app.open('/speedometer');
  await expect(app.id('gps-badge')).toHaveText('Waiting for GPS');
  await expect(app.id('speed-value')).toHaveText('--');
  await app.drive([25]);
  await expect(app.id('gps-badge')).toHaveText('GPS ±5 m');
  await app.fix(undefined, { speed: 25, accuracy: 45 });
  await expect(app.id('gps-badge')).toHaveText('Weak GPS ±45 m');
  await expect(app.id('gps-badge')).toHaveText('Signal lost');
  await expect(app.id('speed-value')).toHaveText('--');
  await expect(app.id('speed-max')).toHaveText('90');
});

test('a stop reads 0 on its own fix, and a fix without a speed reads --', async ({ app, page }) => {
  await app.open('/speedometer');
  const shown = await recordTexts(page, 'speed-value');
  await app.drive([8, 4, 0, 1, 0.49]);
  await app.fix();
  await expect.poll(shown).toEqual(['--', '29', '14', '0', '4', '0', '--']);
});

test('a false zero is held, then reads --, and never 0', async ({ app, page }) => {
  await app.open('/speedometer');
  const shown = await recordTexts(page, 'speed-value');
  await app.drive([27, 0, 28, 0, 0, 0, 0], 27);
  await expect.poll(shown).toEqual(['--', '97', '101', '--']);
});

test('a spike leaves the maximum', async ({ app }) => {
  await app.open('/speedometer');
  await app.drive([1.4, 1.4, 97, 1.4], 1.4);
  await expect(app.id('speed-value')).toHaveText('5');
  await expect(app.id('speed-max')).toHaveText('5');
});

test('the maximum counts on every screen, and follows a unit switch', async ({ app }) => {
  await app.open('/settings');
  await app.drive([10, 12, 14, 12]);
  await app.press('Miles', 'radio');
  await app.press('Back');
  await app.press('Speedometer');
  await expect(app.id('speed-max')).toHaveText('31');
  await expect(app.id('speed-unit')).toHaveText('mph');
});

test('on foot there is a decimal, and a scale that grows', async ({ app, page }) => {
  await app.open('/speedometer', { settings: { travelMode: 'walk' } });
  const top = page.locator('svg text').filter({ visible: true }).last();
  await app.drive([1.4]);
  await expect(app.id('speed-value')).toHaveText('5.0');
  await expect(top).toHaveText('8');
  await app.drive([3]);
  await expect(app.id('speed-value')).toHaveText('11');
  await expect(top).toHaveText('16');
});

test('Reset clears the figures, and Undo brings them back for a few seconds', async ({ app, page }) => {
  await app.open('/speedometer');
  await app.drive([20, 20, 20]);
  await expect(app.id('speed-average')).toHaveText('72');
  await expect(app.id('speed-value')).toHaveText('--');
  const distance = await app.id('speed-distance').textContent();
  await app.id('speed-reset').dblclick();
  await expect(app.id('speed-max')).toHaveText('0');
  await expect(app.id('speed-distance')).toHaveText('0');
  await app.press('Undo reset');
  await expect(app.id('speed-max')).toHaveText('72');
  await expect(app.id('speed-distance')).toHaveText(distance);
  await app.id('speed-reset').click();
  await expect(page.getByLabel('Undo reset')).toBeHidden({ timeout: 15_000 });
});

test('the warning is set by tapping, and shows as a symbol and in words', async ({ app, page }) => {
  await app.open('/speedometer');
  await app.drive([20]);
  await expect(page.getByRole('img', { name: '72 kilometres per hour', exact: true })).toBeVisible();
  await app.press('Warn at');
  await app.press('10 higher');
  await app.id('dialog-confirm').click();
  await app.drive([20]);
  await expect(app.id('speed-over')).toBeVisible();
  await expect(page.getByRole('img', { name: '72 kilometres per hour, Over the limit' })).toBeVisible();
  await app.press('Warn at 60');
  await app.press('Turn off');
  await expect(app.id('speed-over')).toBeHidden();
});

test('a destination is picked by tapping, and is still chosen after a restart', async ({ app, page }) => {
  await app.open('/speedometer', { places: [place('Home', offset(LOUVRE, 12_400)), place('Tower')] });
  await app.press('Choose a destination');
  await app.press('Home', 'radio');
  await page.reload();
  await app.id('destination-card').waitFor();
  await app.fix(LOUVRE);
  await expect(app.id('destination-name')).toHaveText('Home');
  await expect(app.id('destination-distance')).toHaveText('12.4 km');
});

test('the mirror is flipped digits on black, and a tap leaves it', async ({ app, page }) => {
  await app.open('/speedometer');
  await app.press('Mirror');
  await app.drive([10]);
  await expect(app.id('mirror')).toHaveText('36');
  await expect(app.id('mirror')).toHaveCSS('transform', 'matrix(1, 0, 0, -1, 0, 0)');
  await expect(page.getByLabel('Leave the mirrored view')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await page.mouse.click(20, 20);
  await expect(app.id('mirror')).toBeHidden();
});

test('with reduced motion the arc jumps to its place', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/speedometer');
  const offsets = await page.locator('path[stroke-dasharray]').evaluateHandle((arc) => {
    const seen = new Set<string>();
    const observer = new MutationObserver(() => seen.add(arc.getAttribute('stroke-dashoffset')));
    observer.observe(arc, { attributeFilter: ['stroke-dashoffset'] });
    return seen;
  });
  await app.drive([20, 20]);
  // An eased arc takes some twenty steps; this allows for the one at rest.
  expect([1, 2]).toContain(await offsets.evaluate((seen) => seen.size));
});

for (const [width, height, textScale] of [
  [320, 568, 1],
  [320, 568, 2],
  [568, 320, 1],
  [844, 390, 2],
  [1024, 1366, 1],
]) {
  test(`an aircraft's 860 fits at ${width} by ${height}, text at ${textScale}x`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.setTextScale(textScale);
    await app.open('/speedometer', { places: [place('Tower')], settings: { destinationId: 'tower' } });
    await app.drive([239, 239]);
    await expect(app.id('speed-value')).toHaveText('860');
    await expect(app.id('speed-value')).toBeInViewport({ ratio: 1 });
    expect(await overflowing(page)).toEqual([]);
  });
}
