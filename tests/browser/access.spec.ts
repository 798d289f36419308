import axe from 'axe-core';

import { chooseFile, gpx, wpt } from '../support/gpx';
import { AWKWARD_NAME, EIFFEL, LOUVRE, offset, place, plannedDrive, scatter } from '../support/samples';
import { expect, overflowing, test } from './support';

const places = [
  place(AWKWARD_NAME, EIFFEL, { id: 'p', note: 'x'.repeat(200), address: '1 Long Street, Paris, France' }),
  place('W'.repeat(40), { lat: -45, lon: -170 }),
  place('Parked car', offset(LOUVRE, 240), { isCar: true, category: 'car', note: 'Level 4' }),
  place('Green 1', offset(LOUVRE, -300), { category: 'golf' }),
  ...scatter(10).map((each) => ({ ...each, manualOrder: 1 })),
];
const saved = { places, ...plannedDrive('p'), settings: { destinationId: 'p', mainSort: 'manual' } };
const ROUTES = [
  '/',
  '/speedometer',
  '/compass',
  '/map',
  '/place/new',
  '/place/p',
  '/place/p/edit',
  '/place/gone',
  '/settings',
  '/settings/display',
  '/help',
  '/about',
  '/nowhere',
];
const IMPORT = 'import a file';
/** A route, and the button there that opens a dialog, in either language. */
const DIALOGS = [
  ['/', /^(Park here|駐車)$/],
  ['/', /^(Arrive by and range|到着期限と航続距離)$/],
  ['/speedometer', /^(Warn at|速度警告)$/],
  ['/speedometer', /^(Mirror|反転)$/],
  ['/speedometer', /^Bob/],
  ['/map', /^Parked car/],
  ['/settings', IMPORT],
  ['/about', '@expo/vector-icons'],
];

async function seriousFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

function smallTargets(page) {
  return page
    .locator('input, textarea, [role=button], [role=radio], [role=tab], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((targets) =>
      targets
        .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 48)
        .map((each) => each.ariaLabel),
    );
}

/** Runs the check on each screen, with a live position. Gives what it found, by screen. */
async function onEachScreen({ app, page }, screens, check) {
  const found = {};
  await app.open('/', saved);
  for (const [path, button] of screens) {
    await page.goto(path);
    await page.getByRole('heading').filter({ visible: true }).first().waitFor();
    await app.fix(LOUVRE, { speed: 20, heading: 0 });
    if (button === IMPORT)
      await chooseFile(page, gpx(wpt(48, 2, `<name>${'W'.repeat(50)}</name>`) + wpt(0, 0) + '<rte/>'));
    else if (button) await app.press(button);
    await page.waitForTimeout(400);
    const findings = await check(page);
    if (findings.length > 0) found[`${path} ${button ?? ''}`] = findings;
  }
  return found;
}

const PAGES = ROUTES.map((path) => [path]);

for (const [colorScheme, locale] of [
  ['light', 'en-GB'],
  ['dark', 'ja-JP'],
] as const) {
  test.describe(() => {
    test.use({ colorScheme, locale });

    test(`no serious axe finding: ${colorScheme}, ${locale}`, async ({ app, page }) => {
      test.slow();
      expect(await onEachScreen({ app, page }, [...PAGES, ...DIALOGS], seriousFindings)).toEqual({});
    });
  });
}

for (const [locale, textScale] of [
  ['en-US', 1],
  ['en-US', 2],
  ['ja-JP', 2],
] as const) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test(`at 320 px nothing overflows and targets are 48 px: ${locale}, text at ${textScale}x`, async ({
      app,
      page,
    }) => {
      test.slow();
      await app.setTextScale(textScale);
      const check = async () => [...(await overflowing(page)), ...(await smallTargets(page))];
      expect(await onEachScreen({ app, page }, [...PAGES, ...DIALOGS], check)).toEqual({});
    });
  });
}
