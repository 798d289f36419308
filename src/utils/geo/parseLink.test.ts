import { assert, constantFrom, integer, oneof, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { AWKWARD_NAME } from '../../../tests/support/samples';
import { cleanName } from '../places/details';
import { navigationUrl, shareText } from '../places/links';
import { parseCoordinates, parsePosition } from './parseCoordinates';

const point = { lat: expect.closeTo(-12.51, 5), lon: expect.closeTo(45.25, 5) };
const GOOGLE = 'https://www.google.com/maps';

test.each([
  ['geo:-12.51,45.25,80;crs=wgs84;u=5', undefined],
  ['GEO:-12.51,45.25?z=15', undefined],
  ['geo:-12.51, 45.25', undefined],
  ['geo:1,2?q=-12.51%2C45.25(Old Pier)', 'Old Pier'],
  ['geo:-12.51,45.25?q=(Pier)', 'Pier'],
  ['geo:0,0?q=Pier@-12.51,45.25', 'Pier'],
  ['google.navigation:q=-12.51,45.25', undefined],
  ['maps.google.co.uk/?ll=1,2&q=loc:-12.51+45.25', undefined],
  ['https://maps.google.com/?saddr=1,2&daddr=3,4+to:-12.51,45.25', undefined],
  [`${GOOGLE}/search/?api=1&query=-12.51%2C45.25`, undefined],
  [`${GOOGLE}/search/-12.51,+45.25?entry=tts`, undefined],
  [`${GOOGLE}/place/12%C2%B030'36.0%22S+45%C2%B015'00.0%22E/@1,2,17z`, undefined],
  [`${GOOGLE}/place/Caf%C3%A9+Sud/@1,2,17z/data=!8m2!3d3!4d4!3m5!8m2!3d-12.51!4d45.25!16s`, 'Café Sud'],
  [`${GOOGLE}/dir/?api=1&origin=1,2&destination=-12.51,45.25`, undefined],
  [`${GOOGLE}/dir/1,2/-12.51,45.25/@3,4,9z`, undefined],
  [`${GOOGLE}/dir//-12.51,45.25`, undefined],
  [`${GOOGLE}/dir/A/Pier/@3,4,9z/data=!1m5!2m2!1d2!2d1!1m5!1m1!2m2!1d45.25!2d-12.51!3e0`, 'Pier'],
  ['https://maps.apple.com/?address=1%20Quay&ll=-12.51,45.25&q=Pier%20%2B%20bar', 'Pier + bar'],
  ['https://maps.apple.com/place?address=1%20Quay&coordinate=-12.51%2C45.25&name=Pier', 'Pier'],
  ['maps://?saddr=1,2&daddr=-12.51,45.25', undefined],
  ['https://osm.org/?mlon=45.25&amp;mlat=-12.51#map=9/1/2', undefined],
  ['https://www.openstreetmap.org/directions?route=1%2C2%3B-12.51%2C45.25#map=9/3/4', undefined],
  ['Meet at 5 (https://maps.google.com/?q=-12.51,45.25).', undefined],
  ['-12.51, 45.25 https://maps.app.goo.gl/x1', undefined],
  [`-12.51, 45.25 ${GOOGLE}/@1,2,9z`, undefined],
])('%s gives its pin', (link, name) => expect(parsePosition(link)).toEqual({ point, name }));

test.each([
  `${GOOGLE}/@-12.51,45.25,15z`,
  `${GOOGLE}/place/Pier/@-12.51,45.25,15z`,
  'https://maps.apple.com/?ll=-12.51,45.25',
  'https://maps.apple.com/?q=Pier&sll=-12.51,45.25',
  'https://www.openstreetmap.org/node/1#map=15/-12.51/45.25&layers=C',
  'geo:-12.51,45.25?q=restaurants',
])('%s gives only the centre of its view', (link) => {
  expect(parsePosition(link)).toMatchObject({ point, remark: 'centre' });
});

test('a link may hold a plus code', () => {
  const links = ['https://plus.codes/6GCRPR6C+24', `${GOOGLE}/place/6GCRPR6C%2B24`];
  const nairobi = { lat: expect.closeTo(-1.28994, 4), lon: expect.closeTo(36.82031, 4) };
  expect(links.map(parsePosition)).toEqual([{ point: nairobi }, { point: nairobi }]);
});

test.each([
  ['Pier https://goo.gl/maps/x1', 'shortLink'],
  ['https://maps.apple/p/x1', 'shortLink'],
  ['https://yandex.com/maps/?ll=45.25,-12.51', 'link'],
  ['https://maps.google.com/?saddr=1.25,2.25&daddr=Pier', 'link'],
  [`${GOOGLE}/dir/1.25,2.25/Pier/@3,4,9z`, 'link'],
  [`${GOOGLE}/dir/1.25,2.25//@3,4,9z`, 'link'],
  [`${GOOGLE}/place/%E0%A4%A`, 'link'],
  ['geo:1,2;crs=moon-2011', 'link'],
  ['https://maps.google.com/?q=95,200&ll=1,2', 'range'],
  ['geo:1,2 geo:3,4', 'several'],
  ['Park at 1.25, 2.25 and walk to geo:3,4', 'several'],
])('%s is refused as %s', (link, problem) => {
  expect(parseCoordinates(link, '')).toMatchObject({ point: null, issues: { lat: { problem } } });
});

test('what Share and Navigate write is read back, whatever the name and the line breaks', () => {
  const degrees = (limit) => integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
  const names = oneof(
    constantFrom(AWKWARD_NAME, 'Green 1', 'South', '1.25, 2.25', 'geo:1,2', '100% (old', 'A -'),
    string({ unit: 'grapheme' }).map(cleanName).filter(Boolean),
  );
  const breaks = constantFrom('\n', '\r\n', ' ');
  assert(
    property(
      degrees(90),
      degrees(180),
      names,
      constantFrom('ios', 'android'),
      breaks,
      (lat, lon, name, os, by) => {
        const place = { lat, lon, name };
        expect(parsePosition(shareText(place, os).replaceAll('\n', by))).toEqual({
          point: { lat, lon },
          name,
        });
        expect(parsePosition(navigationUrl(place, os))?.point).toEqual({ lat, lon });
      },
    ),
    { numRuns: 1000 },
  );
});
