/** GPX files and their previews, for the tests, the benchmark and the check of other programs' files. */
import { mkdirSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { ImportPlan } from '../../src/types/gpx';
import type { Place } from '../../src/types/place';
import { planImport } from '../../src/utils/gpx/planImport';

export const IMPORTED_AT = '2027-02-01T09:00:00.000Z';

export function gpx(body: string, encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:groundspeak="http://www.groundspeak.com/cache/1/0/1">
${body}
</gpx>
`;
}

export function wpt(lat: number | string, lon: number | string, inner = ''): string {
  return `<wpt lat="${lat}" lon="${lon}">${inner}</wpt>\n`;
}

/** As a handheld receiver writes them. `extra` goes into each. */
export function waypointsOf(places: Place[], extra = ''): string {
  const elements = ({ name }: Place): string =>
    `\n  <ele>35.2</ele>\n  <time>2026-05-01T10:00:00Z</time>\n  <name>${name}</name>\n  <desc>Near ${name} &amp; the path</desc>\n  <sym>Flag, Blue</sym>\n${extra}`;
  return places.map((place) => wpt(place.lat.toFixed(6), place.lon.toFixed(6), elements(place))).join('');
}

/** Runs an import's plan to its end. */
export function previewOf(file: string | Uint8Array, saved: Place[] = []): ImportPlan {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  const work = planImport(bytes, { saved, nowIso: IMPORTED_AT, earlierPrefix: 'Earlier: ' });
  for (;;) {
    const next = work.next();
    if (next.done) return next.value;
  }
}

/** Gives a file to the import row of the web build's Settings. From disk, since the page would have to decode a buffer. */
export async function chooseFile(page: Page, file: string | Buffer): Promise<void> {
  const folder = `test-results/gpx-${process.pid}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/places.gpx`, file);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-file').click(),
  ]);
  await chooser.setFiles(`${folder}/places.gpx`);
}
