import { array, assert, boolean, constantFrom, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { parseCoordinates, parsePair } from './parseCoordinates';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });

test.each([
  ['48.8584', '2.2945', 48.8584, 2.2945],
  [' +48.8584° ', '2.2945°', 48.8584, 2.2945],
  ['48,8584', '2,2945', 48.8584, 2.2945],
  ['40.30', '-74.15', 40.3, -74.15],
  ['−33.9249', '– 18.4241', -33.9249, -18.4241],
  ['33.9506° S', '151.1817° E', -33.9506, 151.1817],
  ['s33.9506', 'w70.5', -33.9506, -70.5],
  ['-33.9 S', '.5', -33.9, 0.5],
  [`48°51'30"N`, `2°17'42"E`, 48.858333, 2.295],
  ['48°51′30″N', '2°17′42″E', 48.858333, 2.295],
  ['48°51’30”N', '2°17’42”E', 48.858333, 2.295],
  ['48º 51´ 30´´ north', '2˚17`42" East', 48.858333, 2.295],
  ['48d51m30s', '2 deg 17 min 42 sec W', 48.858333, -2.295],
  ['48 51 30', '2:17:42', 48.858333, 2.295],
  ['N 48° 51.504', 'E 002° 17.670', 48.8584, 2.2945],
  ['-0 30', `-0°30'0"`, -0.5, -0.5],
  ['４８．８５８４', '２．２９４５', 48.8584, 2.2945],
  ['\u200e48.8584\u00a0', '\ufeff2.2945\n', 48.8584, 2.2945],
  ['北緯35度39分31秒', '東経139度44分44秒', 35.658611, 139.745556],
  ['0', '0', 0, 0],
  ['-90', '180', -90, 180],
])('reads %s and %s', (latText, lonText, lat, lon) => {
  expect(parseCoordinates(latText, lonText)).toEqual({ point: near(lat, lon), issues: {} });
});

test.each([
  ['48.8584, 2.2945', 48.8584, 2.2945],
  ['(48.8584,2.2945)', 48.8584, 2.2945],
  ['"48.8584 2.2945"', 48.8584, 2.2945],
  ['48.8584\t-2.2945', 48.8584, -2.2945],
  ['48,8584; 2,2945', 48.8584, 2.2945],
  ['48,5 2,5', 48.5, 2.5],
  ['48,8584,2,2945', 48.8584, 2.2945],
  ['41,1496, -8,6109', 41.1496, -8.6109],
  ['48, 2', 48, 2],
  ['48° 2°', 48, 2],
  ['N 48° 51.504 E 002° 17.670', 48.8584, 2.2945],
  ['N48 51.504E2 17.670', 48.8584, 2.2945],
  ['2.2945 E 48.8584 N', 48.8584, 2.2945],
  [`48°51'30"N 2°17'42"E`, 48.858333, 2.295],
  ['48.8584°N / 2.2945°E', 48.8584, 2.2945],
  ['Lon: 2.2945 Lat: 48.8584', 48.8584, 2.2945],
  ['{"lat": 48.8584, "lng": 2.2945}', 48.8584, 2.2945],
  ['35.6586、139.7454', 35.6586, 139.7454],
  ['geo:48.8584,2.2945;u=35', 48.8584, 2.2945],
  ['geo:0,0?q=48.8584,2.2945(Tower)', 48.8584, 2.2945],
])('reads the pair %s in either field', (text, lat, lon) => {
  expect(parseCoordinates(text, '').point).toEqual(near(lat, lon));
  expect(parseCoordinates('', text).point).toEqual(near(lat, lon));
});

test.each([
  ['', '2.2945', 'lat', 'missing'],
  ['48,8584', '', 'lon', 'missing'],
  ['90.0001', '0', 'lat', 'range'],
  ['0', '-180.5', 'lon', 'range'],
  ["48°61'", '2', 'lat', 'sixty'],
  ['-33.9 N', '18', 'lat', 'signClash'],
  ['48.8 E', '2.2 E', 'lat', 'wrongAxis'],
  ['48.8 N 2.2 N', '', 'lat', 'wrongAxis'],
  ['48.8abc', '2', 'lat', 'unreadable'],
  ['1e1', '0x10', 'lat', 'unreadable'],
  ['1e1', '0x10', 'lon', 'unreadable'],
  ['48.51.30', '2', 'lat', 'unreadable'],
  ['48° 30"', '2', 'lat', 'unreadable'],
  ['48.8584, 2.2945, 35', '', 'lat', 'unreadable'],
  ['4²', '2', 'lat', 'unreadable'],
  ['1'.repeat(100_000), '2', 'lat', 'unreadable'],
  ['geo:0,0?q=Eiffel Tower', '', 'lat', 'unreadable'],
  ['151.2, -33.9', '', 'lat', 'range'],
  ['1,2,3', '', 'lat', 'ambiguous'],
  ['48.8 E 2.2', '', 'lat', 'ambiguous'],
  ['48.8, 2.2', '3', 'lat', 'twoPositions'],
  ['https://maps.example/@48.8,2.2,17z', '', 'lat', 'link'],
])('refuses case %#, naming the cause at its field', (latText, lonText, field, problem) => {
  const { point, issues } = parseCoordinates(latText, lonText);
  expect([point, issues[field]?.problem]).toEqual([null, problem]);
});

const two = (number) => String(number).padStart(2, '0');
const sizes = [
  (s) => (s / 3600).toFixed(7),
  (s) => `${(s / 3600).toFixed(7).replace('.', ',')}°`,
  (s) => `${Math.floor(s / 3600)}° ${((s % 3600) / 60).toFixed(5)}′`,
  (s) => `${Math.floor(s / 3600)}°${two(Math.floor(s / 60) % 60)}'${two(s % 60)}"`,
  (s) => `${Math.floor(s / 3600)} ${Math.floor(s / 60) % 60} ${s % 60}`,
];
const signs = [
  (size, isNegative) => (isNegative ? '-' : '') + size,
  (size, isNegative, letters) => `${letters[Number(isNegative)]} ${size}`,
  (size, isNegative, letters) => size + letters[Number(isNegative)].toLowerCase(),
];

test('any position comes back from any way of writing it', () =>
  assert(
    property(
      integer({ min: -324_000, max: 324_000 }),
      integer({ min: -648_000, max: 648_000 }),
      constantFrom(...sizes),
      constantFrom(...signs),
      constantFrom(', ', ' ', '; ', '\t', ' / '),
      (latS, lonS, size, sign, separator) => {
        const lat = sign(size(Math.abs(latS)), latS < 0, 'NS');
        const lon = sign(size(Math.abs(lonS)), lonS < 0, 'EW');
        expect(parseCoordinates(lat, lon).point).toEqual(near(latS / 3600, lonS / 3600));
        expect(parsePair(lat + separator + lon)).toEqual(near(latS / 3600, lonS / 3600));
      },
    ),
    { numRuns: 2000 },
  ));

test('random text never throws, and gives either a position on Earth or a cause', () => {
  const pieces = array(constantFrom(...`0123456789..,,  °'"-+NSEWx:;`), { maxLength: 14 }).map((list) =>
    list.join(''),
  );
  assert(
    property(pieces, pieces, string({ unit: 'binary' }), boolean(), (lat, lon, noise, isNoisy) => {
      const { point, issues } = parseCoordinates(lat, isNoisy ? noise : lon);
      expect(point === null).toBe(Object.keys(issues).length > 0);
      if (point) expect(Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180).toBe(true);
    }),
    { numRuns: 3000 },
  );
});

test('a stray letter or symbol inside a number is never skipped', () =>
  assert(
    property(constantFrom(...'abcfghijklmopqrtuvxyz_#%&=?!@~^'), integer({ min: 1, max: 6 }), (stray, at) => {
      expect(parseCoordinates('48.8584'.slice(0, at) + stray + '48.8584'.slice(at), '2').point).toBeNull();
    }),
  ));
