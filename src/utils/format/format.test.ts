import { expect, test } from 'vitest';

import { stringsFor } from '@/i18n';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

import { formatDegrees, formatDegreesBriefly } from './coordinates';
import { formatDistance, formatExact } from './distance';
import { formatSpeed } from './speed';
import { formatAge, formatClock, formatDuration } from './time';

test.each([
  [0, 'km', '0 m'],
  [99.4, 'km', '99 m'],
  [99.6, 'km', '0.1 km'],
  [3162, 'km', '3.2 km'],
  [99_940, 'km', '99.9 km'],
  [99_960, 'km', '100 km'],
  [20_015_000, 'km', '20015 km'],
  [160.7, 'mi', '527 ft'],
  [160.9, 'mi', '0.1 mi'],
  [1.965 * 1609.344, 'mi', '2.0 mi'],
  [99.96 * 1609.344, 'mi', '100 mi'],
])('%s m in %s is %s', (metres, unit, text) => expect(formatDistance(metres, unit)).toBe(text));

test.each([
  [87, 'km', null],
  [263, 'km', '263 m'],
  [1000, 'km', null],
  [3, 'mi', '3 yd'],
  [240.5, 'mi', '263 yd · 789 ft'],
  [1700, 'mi', null],
])('the exact form of %s m in %s is %s', (metres, unit, text) =>
  expect(formatExact(metres, unit)).toBe(text),
);

test.each([
  [20, 'km', 'car', '72'],
  [20, 'mi', 'car', '45'],
  [1.4, 'km', 'car', '5'],
  [1.4, 'km', 'walk', '5.0'],
  [9.96 / 3.6, 'km', 'bike', '10'],
  [null, 'km', 'hike', '--'],
])('%s m/s in %s by %s is %s', (speed, unit, mode, text) =>
  expect(formatSpeed(speed, unit, mode)).toBe(text),
);

test.each([
  [59.9, '< 1 min'],
  [60, '1 min'],
  [1980, '33 min'],
  [59.6 * 60, '1 h 0 min'],
  [10_680, '2 h 58 min'],
])('%s s takes %s', (seconds, text) => expect(formatDuration(seconds, en.time)).toBe(text));

test('an age is in its largest whole unit', () => {
  const ages = [-5, 45, 659, 7300, 47 * 3600, 49 * 3600].map((seconds) => formatAge(seconds * 1000, en.time));
  expect(ages).toEqual(['--', '45 s', '10 min', '2 h', '47 h', '2 days']);
});

test('a clock time has its day when that is not today', () => {
  const now = new Date(2027, 0, 6, 23, 50).getTime();
  const at = (...parts) => new Date(...parts).getTime();
  expect(formatClock(at(2027, 0, 6, 23, 59), now, true, en.time)).toBe('23:59');
  expect(formatClock(at(2027, 0, 7, 0, 5), now, false, en.time)).toBe('Thu 12:05 AM');
  expect(formatClock(at(2027, 0, 7, 12, 5), now, false, ja.time)).toBe('木曜 午後0:05');
});

test.each([
  ['system', ['en-GB'], '13 Jan 09:00', '2 Feb 2028 09:00'],
  ['system', ['fr-FR', 'en-US'], 'Jan 13 09:00', 'Feb 2, 2028 09:00'],
  ['ja', ['en-US'], '1月13日 09:00', '2028年2月2日 09:00'],
])('with the language %s on a device set to %j, a date reads %s', (choice, tags, thisYear, nextYear) => {
  const now = new Date(2027, 0, 6, 23, 50).getTime();
  const dates = [new Date(2027, 0, 13, 9), new Date(2028, 1, 2, 9)];
  const { time } = stringsFor(choice, tags);
  expect(dates.map((date) => formatClock(+date, now, true, time))).toEqual([thisYear, nextYear]);
});

test('degrees have no exponent and no negative zero', () => {
  expect([1e-7, -1e-7, -74.15].map(formatDegrees)).toEqual(['0.000000', '0.000000', '-74.150000']);
  expect([0, 100, -74.15].map(formatDegreesBriefly)).toEqual(['0', '100', '-74.15']);
});
