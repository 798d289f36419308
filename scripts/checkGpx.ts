/** Checks the import against files from real programs: `tsx scripts/checkGpx.ts FOLDER`. They are not in this repository. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { en } from '@/i18n/en';
import type { ImportPlan } from '@/types/gpx';
import { writeGpx } from '@/utils/gpx/writeGpx';

import { previewOf } from '../tests/support/gpx';

const CHECKS: Record<string, (plan: ImportPlan) => void> = {
  'garmin-basecamp': ({ places, routes, tracks }) =>
    assert.deepEqual([places.length, places[0].name, routes, tracks], [2, 'Hwy 119', 1, 1]),
  'geocaching-com': ({ places }) => {
    const [{ name, lat, lon, category, note }] = places;
    assert.deepEqual(
      [places.length, name, lat.toFixed(6), lon, category],
      [1, 'Points géodésiques du Québec', '46.133333', -73, 'cache'],
    );
    assert.match(note ?? '', /GC7FA4/);
  },
  'expertgps-latin1': ({ places, remarks }) =>
    assert.deepEqual([places.length, places[1].name, remarks.repeated?.count], [24, 'Ashland', 1]),
  'bom-no-namespace': ({ places }) => assert.equal(places.length, 1),
  'osmand-favourites': ({ places, remarks }) => {
    const { name, note } = places[1];
    assert.deepEqual([places.length, remarks.nameShortened?.count, note?.length], [2, 1, 48]);
    assert.ok(name.length <= 40 && note?.startsWith(name.slice(0, -1)));
  },
  'organic-maps': ({ places }) =>
    assert.deepEqual([places.length, places[1].name], [3, 'Point cdata name ><&"']),
  cgeo: ({ places, remarks }) => assert.deepEqual([places.length, remarks.noPosition?.count], [0, 1]),
  'track-only': ({ waypoints, routes, tracks }) =>
    assert.deepEqual(
      [waypoints, en.transfer.noWaypoints(routes, tracks)],
      [0, 'The file holds a track and no waypoints.'],
    ),
};

const [folder] = process.argv.slice(2);
assert.ok(folder, 'Usage: tsx scripts/checkGpx.ts FOLDER');

for (const [name, check] of Object.entries(CHECKS)) {
  try {
    const bytes = readFileSync(join(folder, `${name}.gpx`));
    const plan = previewOf(bytes);
    check(plan);
    assert.deepEqual(previewOf(bytes, plan.places).places, [], 'a second import adds places');
    assert.deepEqual(previewOf(writeGpx(plan.places)).places, plan.places);
    console.log(`ok     ${name}`);
  } catch (error) {
    console.error(`FAILED ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
