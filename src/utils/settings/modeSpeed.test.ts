import { expect, test } from 'vitest';

import { settingsCodec } from '../stored/settingsCodec';
import { parseModeSpeed } from './modeSpeed';

test.each([
  ['1', 'km', 1],
  [' 4,5 ', 'km', 4.5],
  ['２００', 'km', 200],
  ['50', 'mi', 80.4672],
  ['124.3', 'mi', 200],
  ['0.6', 'mi', 1],
  ...['', '0.9', '201', '1e2', '-5', '1,000', '12x'].map((typed) => [typed, 'km', null]),
])('"%s" in %s is %s km/h', (typed, unit, kmh) => {
  expect(parseModeSpeed(typed, unit)).toEqual(kmh && expect.closeTo(kmh));
});

test('the unit follows the region, and a missing or bad field takes its default', () => {
  expect(['US', 'GB', 'JP', null].map((region) => settingsCodec(region).empty.unit)).toEqual([
    'mi',
    'mi',
    'km',
    'km',
  ]);
  expect(
    settingsCodec('JP').decode({ unit: 'mi', mainSort: 7, modeSpeedsKmh: { car: 0, bike: 25 } }).value,
  ).toMatchObject({
    unit: 'mi',
    mainSort: 'nearest',
    widgetSort: 'visits',
    modeSpeedsKmh: { car: 80, bike: 25, hike: 4, walk: 5 },
  });
});
