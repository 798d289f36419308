import { gpx as toGeoJson } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { previewOf } from '../../../tests/support/gpx';
import { AWKWARD_NAME, EIFFEL, LOUVRE, place } from '../../../tests/support/samples';
import { CATEGORIES, type Place } from '../../types/place';
import { applyPlaceChange } from '../places/changes';
import { writeGpx } from './writeGpx';

const awkward = fc.constantFrom(...'<>&"\' \n\r\t]\0\x1b\ufffe\u200e\u0301a🚗', '\ud83d');
const text = (maxLength: number) =>
  fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
    minLength: 1,
    maxLength,
  });
const degrees = (max: number) =>
  fc
    .oneof(fc.double({ min: -max, max, noNaN: true }), fc.constantFrom(0, max, -max))
    .map((value) => value + 0);
const moment = fc
  .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
  .map((date) => date.toISOString());

const anyPlace = fc.record<Place>({
  id: fc.uuid(),
  name: text(40),
  lat: degrees(90),
  lon: degrees(180),
  source: fc.constantFrom('address', 'coords', 'current', 'map'),
  address: fc.option(text(80)),
  note: fc.option(text(200)),
  category: fc.constantFrom(...CATEGORIES),
  isCar: fc.constant(false),
  showOnMain: fc.boolean(),
  showOnWidget: fc.boolean(),
  manualOrder: fc.nat(),
  widgetManualOrder: fc.nat(),
  visitCount: fc.nat(),
  lastVisitedAt: fc.option(moment),
  createdAt: moment,
  updatedAt: moment,
});

const parseStrictly = (file: string) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(file, 'text/xml');

test('an export restores every field on an empty list, and adds nothing to its own', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyPlace, { selector: ({ id }) => id }), (places) => {
      const file = writeGpx(places);
      const plan = previewOf(file);
      expect(plan.remarks).toEqual({});
      expect(applyPlaceChange([], { kind: 'addMany', places: plan.places })).toEqual(places);
      expect(previewOf(file, places).places).toEqual([]);
    }),
  );
});

test('another program reads the names, notes and positions', () => {
  const places = [
    place(AWKWARD_NAME, EIFFEL, { note: 'a ]]> b\n</desc>', address: ']]><wpt>', category: 'fishing' }),
    place('Bell\x07', { lat: 1e-7, lon: 180 }),
  ];
  const file = writeGpx(places);
  const read = toGeoJson(parseStrictly(file)).features.map(({ properties: { name, desc, sym } }) => [
    name,
    desc,
    sym,
  ]);
  expect(read).toEqual([
    [AWKWARD_NAME, 'a ]]> b\n</desc>', 'Fishing Area'],
    ['Bell', undefined, 'Waypoint'],
  ]);
  expect(file).toContain('<wpt lat="48.8584" lon="2.2945">');
  expect(file).toContain('<wpt lat="0.000000100" lon="-180">');
});

test('two places that differ only by id both come back', () => {
  const twins = [place('Inn'), place('Inn', EIFFEL, { id: 'other' })];
  expect(previewOf(writeGpx(twins)).places).toEqual(twins);
});

test('what another program edits or copies is kept', () => {
  const file = writeGpx([place('Inn', EIFFEL, { visitCount: 3 })]);
  const copy = /<wpt[^]*<\/wpt>/.exec(file)[0].replace('>Inn<', '>Hut<').replace('48.8584', '47');
  const edited = file.replace('</gpx>', `${copy}</gpx>`);
  const { places } = previewOf(edited);
  expect(places).toMatchObject([{ id: 'inn' }, { name: 'Hut', lat: 47, visitCount: 3 }]);
  expect([places[1].id === 'inn', previewOf(edited, places).places]).toEqual([false, []]);
});

test('a field that cannot be read takes its default, and the preview says so', () => {
  const file = writeGpx([place('Inn', EIFFEL, { category: 'golf', visitCount: 3 })]);
  const remarks = { detailsLost: { count: 1, names: ['Inn'] } };
  expect(previewOf(file.replace('"golf"', '"sailing"'))).toMatchObject({
    places: [{ id: 'inn', category: 'other', visitCount: 3 }],
    remarks,
  });
  for (const json of ['{"id"', 'null', '7'])
    expect(previewOf(file.replace(/\{.*\}/, json))).toMatchObject({
      places: [{ name: 'Inn', visitCount: 0 }],
      remarks,
    });
});

test('the car spot comes back as the car, or as an ordinary place beside another', () => {
  const car = place('Car', EIFFEL, { isCar: true });
  const file = writeGpx([car]);
  expect(previewOf(file).places).toEqual([car]);
  const saved = [place('Van', LOUVRE, { isCar: true })];
  const { places, remarks } = previewOf(file, saved);
  expect([places, Object.keys(remarks)]).toEqual([
    [{ ...car, isCar: false, name: 'Earlier: Car' }],
    ['secondCar'],
  ]);
  expect(previewOf(file, [...saved, ...places]).places).toEqual([]);
});
