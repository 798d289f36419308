import { array, assert, boolean, constantFrom, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { parseCoordinates, parsePosition } from './parseCoordinates';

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
  ['12d30m36S', '45d15m00E', -12.51, 45.25],
  ['12D30M36S', '45D15M00W', -12.51, -45.25],
  ['12D30M36S', '45D15M00S', 12.51, 45.25],
  ['12d30m36sS', '45d15m00sW', -12.51, -45.25],
  ['12 deg 30 minS', '45 deg 15 minW', -12.5, -45.25],
  ['12 degs 30 mins', '45 degs 15 mins', 12.5, 45.25],
  ['12 degrees 30 minutes', '45 degrees 15 minutes west', 12.5, -45.25],
  ["12o 30'N", '45°.25 E', 12.5, 45.25],
  ['12-30-36', '45-15-00W', 12.51, -45.25],
  ['12°, 30.6', '45°, 15.0', 12.51, 45.25],
  ['-,5', ',25', -0.5, 0.25],
  ['12.5,', ',45.25', 12.5, 45.25],
  ['Latitude: -12.5', 'Long. 45.25', -12.5, 45.25],
  ['0', '0', 0, 0],
  ['-90', '180', -90, 180],
])('reads %s and %s', (latText, lonText, lat, lon) => {
  expect(parseCoordinates(latText, lonText)).toMatchObject({ point: near(lat, lon), issues: {} });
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
  [`12°30'36"S - 45°15'00"E`, -12.51, 45.25],
  ['N12.5-E45.25', 12.5, 45.25],
  ['12.5 -45.25', 12.5, -45.25],
  ['12.5,-45.25', 12.5, -45.25],
  ['12.5, - 45.25', 12.5, -45.25],
  ['+12.5+045.25/', 12.5, 45.25],
  ['12d30m36s 45d15m00e', -12.51, 45.25],
  ['S12 30. 600 W045 15.000', -12.51, -45.25],
  ['12-30.600S 045-15.000E', -12.51, 45.25],
  ['N: 12.5 W: 45.25', 12.5, -45.25],
  ['"12,5","45,25"', 12.5, 45.25],
  [`"12°30'36"N 45°15'00"E"`, 12.51, 45.25],
  [`<wpt lon='45.25' lat='-12.5'>`, -12.5, 45.25],
  ['lng=45.25&lat=-12.5', -12.5, 45.25],
  ['場所は-12.51, 45.25', -12.51, 45.25],
  ['45.25 lon 12.5 lat', 12.5, 45.25],
  ['Latitude: 12.5\nLongitude: -45.25\nAltitude: 35.5 m', 12.5, -45.25],
  ['Lat/Long: 12.51, 45.25', 12.51, 45.25],
  ['The latitude is -12.5 and longitude is 45.25.', -12.5, 45.25],
  ["It's 12.5100, 45.2500, see you at 10:30!", 12.51, 45.25],
  ['Meet at gate 5 (-12.5100, -45.2500) by 6 pm', -12.51, -45.25],
  ['Hole 7: 12.5100,45.2500 ±5 m', 12.51, 45.25],
  ['Stage 2 N 12° 30.600 W 045° 15.000', 12.51, -45.25],
  [`Tower - 12°30'36"S 45°15'00"E`, -12.51, 45.25],
  ['Treffpunkt 12,5100 45,2500 um 8', 12.51, 45.25],
  ['@-12.51,45.25,17z', -12.51, 45.25],
  ['東京タワーは35.6586,139.7454です。', 35.6586, 139.7454],
  ['北緯12度30分36秒9 西経45度15分0秒', 12.51025, -45.25],
  ['12°31′N 45°15′E\ufeff / \ufeff12.512°N 45.251°E\ufeff / 12.512; 45.251', 12.512, 45.251],
  ['Our tent: 6gcrpr6c+24', -1.289938, 36.820313],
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
  ['48.8584, 2.2945, 35', '', 'lat', 'ambiguous'],
  ['4²', '2', 'lat', 'unreadable'],
  ['1'.repeat(100_000), '2', 'lat', 'tooLong'],
  ['geo:0,0?q=Eiffel Tower', '', 'lat', 'link'],
  ['151.2, -33.9', '', 'lat', 'swapped'],
  ['1,2,3', '', 'lat', 'ambiguous'],
  ['48.8 E 2.2', '', 'lat', 'ambiguous'],
  ['48.8, 2.2', '3', 'lat', 'twoPositions'],
  ['https://maps.example/@48.8,2.2,17z', '', 'lat', 'link'],
  ...[
    ['12.51 - 45.25', 'dash'],
    ['12.51-45.25', 'dash'],
    ['12.51 – 45.25', 'dash'],
    ['- 12.51, 45.25', 'dash'],
    ['Lat-12.51 Lon-45.25', 'dash'],
    ['Tower - 12.51, 45.25', 'dash'],
    ['N 12 30 045 E 045 15 010', 'secondsOrDecimals'],
    ['12.51 N 45.25 O', 'foreignLetter'],
    ['12.51°S, 45.25°Z', 'foreignLetter'],
    ['12.51, 45.25 oeste', 'foreignLetter'],
    ['Süd 12.51, 45.25', 'foreignLetter'],
    ['Gate E 12.51, 45.25', 'ambiguous'],
    ['At 12.51, 45.25 west gate', 'ambiguous'],
    ['At 12.51, 45.25 (W)', 'ambiguous'],
    ['Hole 7 12.51, 45.25', 'ambiguous'],
    ['At 12.51, 45.25 35.125', 'ambiguous'],
    ['51.5 ,12', 'ambiguous'],
    ['12.51 45.25 S', 'ambiguous'],
    ['12.51, 45.25x1', 'unreadable'],
    ['12.51, 45.25_1', 'unreadable'],
    ['Rooms 12, 45', 'unreadable'],
    ['From 12.51, 45.25 to 12.52, 45.25', 'several'],
    ['POINT(45.25 12.51)', 'lonFirst'],
    ['{"type":"Point","coordinates":[45.25,12.51]}', 'lonFirst'],
    ['lng,lat: 45.25, 12.51', 'lonFirst'],
    ['PR6C+24 Nairobi', 'shortPlusCode'],
    ['6GCRPR6A+24', 'badPlusCode'],
    ['9XCRPR6C+24', 'badPlusCode'],
    ['33T 500000 4649776', 'grid'],
    ['33 N 500000 4649776', 'grid'],
    ['33TWG0000049776', 'grid'],
    ['TQ 30080 80370', 'grid'],
  ].map(([text, problem]) => [text, '', 'lat', problem]),
  ['S 12°, 30.600', '', 'lon', 'missing'],
  ['12D30M36S', '45.25', 'lat', 'secondsOrSouth'],
  ['52 13.4', '2.2945', 'lat', 'pairOrMinutes'],
  ['48.8584', '52 13.4', 'lon', 'pairOrMinutes'],
])('refuses case %#, naming the cause at its field', (latText, lonText, field, problem) => {
  const { point, issues } = parseCoordinates(latText, lonText);
  expect([point, issues[field]?.problem]).toEqual([null, problem]);
});

test.each([
  ['52 13.4', '2 17.67', 'minutes'],
  ['52,13', '2.2945', 'decimalComma'],
  ['52,13', '2,29', undefined],
  ['52° 13.4', '2.2945', undefined],
  ['6GCRPR00+', '', 'centre'],
])('%s beside %s passes with the remark %s', (latText, lonText, remark) => {
  const parsed = parseCoordinates(latText, lonText);
  expect([parsed.issues, parsed.remark]).toEqual([{}, remark]);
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
        if (!/^-?\d+ \d+ \d+$/.test(lat)) {
          const sentence = `We're at ${lat}${separator}${lon}, come by 6 pm.`;
          expect(parsePosition(sentence)?.point).toEqual(near(latS / 3600, lonS / 3600));
        }
        expect(parsePosition(lat + separator + lon)?.point).toEqual(near(latS / 3600, lonS / 3600));
      },
    ),
    { numRuns: 2000 },
  ));

test('random text never throws, and gives either a position on Earth or a cause', () => {
  const pieces = array(constantFrom(...`0123456789..,,  °'"-+NSEWxdms:;(@`), { maxLength: 14 }).map((list) =>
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
