import { expect, test } from 'vitest';

import { en } from '@/i18n/en';

import { AWKWARD_NAME, EIFFEL, LOUVRE, offset, place } from '../../../tests/support/samples';
import { settingsCodec } from '../stored/settingsCodec';
import { cleanName, nameProblem, noteProblem } from './details';
import { navigationUrl } from './links';
import { measurePlace } from './metrics';

const NOW = new Date(2027, 0, 6, 14, 5).getTime();

function see(target, { from = LOUVRE, accuracyM = 5, road, now = NOW, ...settings } = {}) {
  const context = { origin: from && { ...from, accuracyM }, now, words: en, is24Hour: true };
  return measurePlace(target, road, { ...context, settings: { ...settingsCodec('FR').empty, ...settings } });
}

test('gives distance, direction, travel time and arrival', () => {
  expect(see(place('Tower'))).toMatchObject({
    distance: '3.2 km',
    direction: 'W',
    eta: '3 min',
    arrival: '14:08',
  });
  expect(see(place('Tower'), { from: null })).toMatchObject({
    distance: '--',
    direction: '--',
    eta: '--',
    arrival: null,
  });
});

test('goes the short way across the antimeridian', () => {
  const seen = see(place('East', { lat: 0, lon: -179.9 }), { from: { lat: 0, lon: 179.9 } });
  expect(seen).toMatchObject({ distance: '22.2 km', direction: 'E' });
});

test.each([
  ['car', '2 min'],
  ['bike', '10 min'],
  ['hike', '41 min'],
  ['walk', '33 min'],
])('2.5 km by %s takes %s', (travelMode, eta) => {
  expect(see(place('North', offset(LOUVRE, 2500)), { travelMode }).eta).toBe(eta);
});

test('the car spot is timed on foot in any mode', () => {
  expect(see(place('Car', offset(LOUVRE, 2500), { isCar: true })).eta).toBe('33 min');
});

test.each([
  [4, 1, 'Here'],
  [6, null, 'N'],
  [14, 15, 'Here'],
  [21, 80, 'N'],
  [21, 500, '--'],
  [600, 500, 'N'],
])('%s m away with an accuracy of %s m is %s', (metres, accuracyM, direction) => {
  expect(see(place('Cache', offset(LOUVRE, metres)), { accuracyM }).direction).toBe(direction);
});

test('a road estimate counts for the car, under 10 minutes old and within 200 m', () => {
  const road = {
    fromLat: LOUVRE.lat,
    fromLon: LOUVRE.lon,
    roadMeters: 4100,
    durationSec: 420,
    fetchedAt: new Date(NOW).toISOString(),
  };
  const isRoad = (options) => see(place('Tower'), { road, ...options }).travel.isRoad;
  expect(see(place('Tower'), { road }).eta).toBe('7 min');
  expect([isRoad({ now: NOW + 599_000 }), isRoad({ from: offset(LOUVRE, 199) })]).toEqual([true, true]);
  expect([
    isRoad({ now: NOW + 600_000 }),
    isRoad({ from: offset(LOUVRE, 201) }),
    isRoad({ travelMode: 'bike' }),
  ]).toEqual([false, false, false]);
});

test('a name stays text in the navigation link', () => {
  const url = navigationUrl({ ...EIFFEL, name: AWKWARD_NAME }, 'android');
  const [, label] = /^geo:48\.858400,2\.294500\?q=48\.858400,2\.294500\(([^()&#<> ]+)\)$/.exec(url);
  expect(decodeURIComponent(label)).toBe(AWKWARD_NAME);
  expect(navigationUrl({ lat: -1e-7, lon: 5, name: 'a\ud83d' }, 'android')).toBe(
    'geo:0.000000,5.000000?q=0.000000,5.000000(a)',
  );
});

test('names are trimmed and counted in characters', () => {
  expect(cleanName('\u3000 Cafe\u0301\r\n Nord\u200b ')).toBe('Café Nord');
  expect(['', '🚗'.repeat(40), 'a'.repeat(41)].map(nameProblem)).toEqual(['missing', null, 'tooLong']);
  expect([null, 'あ'.repeat(200), 'a'.repeat(201)].map(noteProblem)).toEqual([null, null, 'tooLong']);
});
