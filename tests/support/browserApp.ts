/** Drives the web build. Positions go through Chromium's own geolocation. */
import type { Page } from '@playwright/test';

import type { Place } from '../../src/types/place';
import type { Point } from '../../src/types/position';
import { LOUVRE, offset, type Saved, storageOf } from './samples';

const DOUBLE_TAP_MS = 400;

interface Motion {
  speed?: number;
  heading?: number;
  accuracy?: number;
}

export async function browserApp(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  let here: Point = LOUVRE;

  async function fix(at: Point = here, { accuracy = 5, ...motion }: Motion = {}) {
    here = at;
    await cdp.send('Emulation.setGeolocationOverride', {
      latitude: at.lat,
      longitude: at.lon,
      accuracy,
      ...motion,
    });
    // Two overrides within a millisecond would carry the same time.
    await page.waitForTimeout(30);
  }

  return {
    cdp,
    fix,
    async open(path: string, saved: Saved = {}, { isAllowed = true } = {}) {
      await page.context().grantPermissions(isAllowed ? ['geolocation'] : []);
      await page.addInitScript((items) => {
        if (window !== window.top || localStorage.getItem('seeded')) return;
        Object.entries({ ...items, seeded: 'yes' }).forEach(([key, text]) => localStorage.setItem(key, text));
      }, storageOf(saved));
      // With no override Chromium would look for a real position.
      await cdp.send('Emulation.setGeolocationOverride', {});
      await page.goto(path);
      await page
        .getByLabel(/^(Back|Map|戻る|地図)$/)
        .filter({ visible: true })
        .first()
        .waitFor();
    },
    /** One fix a second, northwards. `groundSpeed` moves the position when the reported speed is false. */
    async drive(speeds: number[], groundSpeed?: number) {
      for (const [index, speed] of speeds.entries()) {
        if (index > 0) await page.waitForTimeout(950);
        await fix(offset(here, groundSpeed ?? speed), { speed, heading: 0 });
      }
    },
    face: (degrees: number) =>
      page.evaluate((alpha) => {
        window.dispatchEvent(
          new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true }),
        );
      }, 360 - degrees),
    setTextScale: (scale: number) => cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } }),
    places: (): Promise<Place[]> =>
      page.evaluate(() => JSON.parse(localStorage.getItem('ddf.places') ?? '{"data":[]}').data),
    /** The visible element with this test id; screens lower in the stack stay in the page. */
    id: (testId: string) => page.getByTestId(testId).filter({ visible: true }),
    async tap(testId: string) {
      await page.waitForTimeout(DOUBLE_TAP_MS);
      await page.getByTestId(testId).filter({ visible: true }).first().click();
    },
    /** Like `tap`, it first lets a double tap's time pass, since the last press may have been on the same spot. */
    async press(name: string | RegExp, role: 'button' | 'radio' | 'tab' | 'checkbox' = 'button') {
      await page.waitForTimeout(DOUBLE_TAP_MS);
      await page.getByRole(role, { name, exact: true }).click();
    },
  };
}
