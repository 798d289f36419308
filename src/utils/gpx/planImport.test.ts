import { describe, expect, test } from 'vitest';

import { gpx, IMPORTED_AT, previewOf, waypointsOf, wpt } from '../../../tests/support/gpx';
import { EIFFEL, LOUVRE, place, scatter } from '../../../tests/support/samples';
import { planImport } from './planImport';

const named = (name: string, more = '') => wpt(48.1, 2.2, `<name>${name}</name>${more}`);
const only = (file: string | Uint8Array) => {
  const { places } = previewOf(file);
  expect(places).toHaveLength(1);
  return places[0];
};

function problemOf(file: string | Uint8Array, saved = []) {
  try {
    return previewOf(file, saved);
  } catch (error) {
    return error.problem;
  }
}

describe('a waypoint', () => {
  test('becomes a place that is on the list and off the widget', () => {
    expect(only(gpx(named('Pond', '<cmt>Deep</cmt><desc>Carp</desc>')))).toMatchObject({
      name: 'Pond',
      note: 'Carp\nDeep',
      lat: 48.1,
      lon: 2.2,
      category: 'other',
      isCar: false,
      showOnMain: true,
      showOnWidget: false,
      createdAt: IMPORTED_AT,
    });
  });

  test.each([
    ['<name>A &amp; &lt;b&gt; &#233;&#x1F697; &amp;amp;</name>', 'A & <b> é🚗 &amp;', null],
    ['<name>A <![CDATA[&amp; <b>]]]]><![CDATA[>]]><!-- not this --></name>', 'A &amp; <b>]]>', null],
    ['<name xml:lang="fr">\r\n  Cafe\u0301\r\n  Nord\r\n</name><desc>a\r\nb</desc>', 'Café Nord', 'a\nb'],
    ['<name>Old&#160;oak\u00a0</name>', 'Old oak', null],
    ['<name>007</name><desc>007</desc><cmt>007</cmt>', '007', null],
    ['<name/><desc>Ford</desc><cmt>Shallow</cmt>', 'Ford', 'Shallow'],
    ['<link href="x"><text>Site</text><type>Geocache</type></link>', '48.100000, 2.200000', null],
    ['<extensions><name>Not this</name><style>x</style></extensions><name>Hut</name>', 'Hut', null],
  ])('%j', (inner, name, note) => {
    expect(only(gpx(wpt(48.1, 2.2, inner)))).toMatchObject({ name, note, category: 'other' });
  });

  test('is read whatever its prefix, quotes and spacing', () => {
    const file = `<g:gpx xmlns:g="x"><g:wpt\n lon = ' -2,5 ' lat='+4.81e1'><g:name>A</g:name ></g:wpt></g:gpx>`;
    expect(only(file)).toMatchObject({ name: 'A', lat: 48.1, lon: -2.5 });
  });

  test.each([
    ['GPX 1.0', (cache: string) => cache],
    ['GPX 1.1', (cache: string) => `<extensions>${cache}</extensions>`],
  ])('that is a geocache in %s takes its title, and keeps its code', (_, wrap) => {
    const cache = `<groundspeak:cache>
      <groundspeak:travelbugs><groundspeak:travelbug><groundspeak:name>Bug</groundspeak:name></groundspeak:travelbug></groundspeak:travelbugs>
      <groundspeak:name>Old oak</groundspeak:name>
      <groundspeak:logs><groundspeak:log><groundspeak:log_wpt lat="1" lon="1"/></groundspeak:log></groundspeak:logs>
    </groundspeak:cache>`;
    const found = only(gpx(named('GC123', wrap(cache))));
    expect(found).toMatchObject({ name: 'Old oak', note: 'GC123', category: 'cache', lat: 48.1 });
  });

  test('with long texts is shortened between characters, and the preview says so', () => {
    const name = '🚗'.repeat(41);
    const { places, remarks } = previewOf(gpx(named(name, `<desc>${'x'.repeat(1e6)}</desc>`)));
    expect(places[0]).toMatchObject({ name: `${'🚗'.repeat(39)}…`, note: `${name}\n${'x'.repeat(157)}…` });
    expect(Object.keys(remarks)).toEqual(['nameShortened', 'noteShortened']);
    expect(only(gpx(named('🚗'.repeat(40)))).note).toBeNull();
  });

  test.each([
    ['0', '0.0', 'noPosition'],
    ['00.000001', '00.000001', 'noPosition'],
    ['', '', 'noPosition'],
    ['48.1', '', 'badPosition'],
    ['90.1', '2', 'badPosition'],
    ['48', '181', 'badPosition'],
    ['48.1N', '2', 'badPosition'],
    ['0x10', '2', 'badPosition'],
    ['NaN', '2', 'badPosition'],
  ])('at "%s", "%s" is left out: %s', (lat, lon, reason) => {
    const { places, remarks } = previewOf(gpx(wpt(lat, lon, '<name>Stage</name>') + wpt(0, 9)));
    expect([places.length, remarks]).toEqual([1, { [reason]: { count: 1, names: ['Stage'] } }]);
  });

  test('is the same wherever a chunk of the file ends', () => {
    const body = named('é &amp; <![CDATA[<x>]]>');
    for (let shift = 0; shift < body.length; shift += 1) {
      const file = `<gpx>${' '.repeat(65_536 - 5 - shift)}${body}</gpx>`;
      expect(only(file)).toMatchObject({ name: 'é & <x>', lat: 48.1, lon: 2.2 });
    }
  });
});

test('routes and tracks are counted, and their points are not places', () => {
  const lines =
    '<rte><rtept lat="1" lon="1"/></rte><trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk><trk/>';
  expect(previewOf(gpx(lines))).toEqual({ places: [], remarks: {}, waypoints: 0, routes: 1, tracks: 2 });
});

describe('duplicates', () => {
  test('share a position, and a name unless the later has none', () => {
    const body = named('Inn') + named('INN') + named('Shop') + wpt(48.1, 2.2, '<desc>Corner</desc>');
    const { places, remarks } = previewOf(gpx(body + wpt(48.100002, 2.2, '<name>Inn</name>')));
    expect(places.map(({ name, manualOrder }) => `${manualOrder} ${name}`)).toEqual([
      '0 Inn',
      '1 Shop',
      '2 Inn',
    ]);
    expect(remarks).toEqual({ repeated: { count: 2, names: ['INN', 'Corner'] } });
  });

  test('include a place that was typed in, and one renamed and moved since its import', () => {
    const file = gpx(named('Inn') + wpt(EIFFEL.lat, EIFFEL.lon, '<name>Tower</name>'));
    const saved = [{ ...previewOf(file).places[0], name: 'Lunch', ...LOUVRE }, place('Tower')];
    expect(previewOf(file, saved)).toMatchObject({ places: [], remarks: { alreadySaved: { count: 2 } } });
  });

  test('are not found in a grid of waypoints that share a name', () => {
    const grid = Array.from({ length: 2000 }, (_, i) =>
      wpt(1 + (i % 50) / 1e6, 1 + Math.floor(i / 50) / 1e6, '<name>A</name>'),
    );
    expect(new Set(previewOf(gpx(grid.join(''))).places.map(({ id }) => id)).size).toBe(2000);
  });
});

describe('text', () => {
  const file = (encoding: string) => gpx(named('Café'), encoding);
  test.each([
    ['UTF-8 with a mark', Buffer.from(`\ufeff${file('ISO-8859-1')}`)],
    ['Latin-1', Buffer.from(file('ISO-8859-1'), 'latin1')],
    ['UTF-16LE', Buffer.from(`\ufeff${file('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${file('UTF-8')}`, 'utf16le').swap16()],
    ['UTF-8 that .NET declared as UTF-16', Buffer.from(file('utf-16'))],
  ])('is read in %s', (_, bytes) => {
    expect(only(bytes).name).toBe('Café');
  });

  test('is refused by the name of its encoding rather than garbled', () => {
    expect(problemOf(Buffer.from(file('UTF-8'), 'latin1'))).toEqual({
      kind: 'wrongEncoding',
      encoding: 'UTF-8',
    });
    for (const encoding of ['UTF-7', 'SHIFT_JIS'])
      expect(problemOf(file(encoding))).toEqual({ kind: 'unknownEncoding', encoding });
  });

  test('keeps declared entities as they are written', () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "c.txt">]>';
    expect(only(`${doctype}<gpx>${named('&b; &c;')}</gpx>`).name).toBe('&b; &c;');
  });
});

describe('a file is refused', () => {
  test.each([
    ['empty', ' \n'],
    ['zip', 'PK\x03\x04<gpx>'],
    ['zip', Uint8Array.of(0x1f, 0x8b, 8)],
    ['kml', '<?xml version="1.0"?><kml><Placemark/></kml>'],
    ['kml', '<kml><gpx/></kml>'],
    ['notGpx', 'name,lat,lon\nA,1,2'],
    ['notGpx', '<html><body><gpx></gpx></body></html>'],
    ['notGpx', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['tooLarge', new Uint8Array(25 * 1024 * 1024 + 1)],
  ])('as %s', (kind, file) => {
    expect(problemOf(file)).toEqual({ kind });
  });

  test('as cut short, at whichever byte', () => {
    const bytes = Buffer.from(gpx(named('é🚗<![CDATA[</gpx>]]>') + '<!-- </gpx> -->' + named('B')).trim());
    for (let end = bytes.indexOf('<gpx') + 4; end < bytes.length; end += 1)
      expect([end, problemOf(bytes.subarray(0, end))]).toEqual([end, { kind: 'cutShort' }]);
  });

  test.each([`<wpt lat="1" lon="1">${named('B')}`, named('A <b> C'), named('A</desc>')])(
    'with the line of tags that do not match',
    (body) => expect(problemOf(gpx(`\n${body}`))).toEqual({ kind: 'malformed', line: 4 }),
  );

  test('when its new places exceed the room, which the car spot does not take', () => {
    const saved = [...scatter(1998), place('Car', LOUVRE, { isCar: true })];
    expect(previewOf(gpx(named('A') + named('B') + named('B')), saved).places).toHaveLength(2);
    expect(problemOf(gpx(named('A') + named('B') + named('C')), saved)).toEqual({
      kind: 'tooManyPlaces',
      room: 2,
    });
  });

  test('when its text exceeds the room', () => {
    const notes = `<cmt>${'あ'.repeat(200)}</cmt>`;
    const saved = scatter(1000, 2).map((one) => ({ ...one, address: 'x'.repeat(800) }));
    expect(problemOf(gpx(waypointsOf(scatter(1000), notes)), saved)).toEqual({ kind: 'tooMuchText' });
  });

  test('without being read to its end', () => {
    const stepsTo = (file: string, kind: string) => {
      const steps = [];
      const context = { saved: [], nowIso: IMPORTED_AT, earlierPrefix: '' };
      expect(() => {
        for (const share of planImport(Buffer.from(file), context)) steps.push(share);
      }).toThrow(kind);
      return steps;
    };
    const file = gpx(waypointsOf(scatter(20_000)));
    expect(stepsTo(file, 'tooManyPlaces').at(-1)).toBeCloseTo(0.1, 1);
    expect(stepsTo(file.slice(0, -100), 'cutShort')).toEqual([]);
  });
});
