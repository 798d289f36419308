import { writeGpx } from '../../src/utils/gpx/writeGpx';
import { failing, never } from '../support/fakeStorage';
import { gpx, waypointsOf, wpt } from '../support/gpx';
import { AWKWARD_NAME, EIFFEL, LOUVRE, place, scatter } from '../support/samples';
import { files, newFiles } from './support/files';
import { device, install, isIos, launch, open, storedPlaces } from './support/phoneApp';

const USERS_FILE = 'content://documents/chosen';
const TWO = gpx(wpt(48.1, 2.1, '<name>Pond</name>') + wpt(48.2, 2.2, '<name>Hut</name>'));
const storedNames = () => storedPlaces().map(({ name }) => name);

beforeEach(() => void Object.assign(files, newFiles()));

async function choose(app, file: string | Buffer) {
  files.chosen = Buffer.from(file);
  await app.press('Import a GPX file');
}

test('an export brings every field to a new phone, and leaves no copy on either', async () => {
  const places = [
    place(AWKWARD_NAME, EIFFEL, { note: 'a\n]]>', visitCount: 4, manualOrder: 7, showOnMain: false }),
    place('Car', LOUVRE, { isCar: true, category: 'car', source: 'current', widgetManualOrder: 3 }),
  ];
  let app = await open('/settings', { places });
  await app.press('Export as GPX');
  expect(files.disk.size).toBe(isIos ? 0 : 1);
  await app.wait(2 * 60_000);
  const [{ uri, mimeType, text }] = files.received;
  expect([uri, mimeType, files.disk.size]).toEqual([
    'file:///cache/export/places-2027-01-06.gpx',
    'application/gpx+xml',
    0,
  ]);

  app = await open('/settings');
  await choose(app, text);
  await app.tap('dialog-confirm');
  expect([storedPlaces(), [...files.disk.keys()]]).toEqual([places, [USERS_FILE]]);
});

test('an export that fails says so, and what a killed app left is removed', async () => {
  files.disk.set('file:///cache/export/places-2027-01-01.gpx', Buffer.from('old'));
  const app = await open('/settings', { places: [place('Tower')] });
  expect(files.disk.size).toBe(0);
  files.isDiskFull = true;
  await app.press('Export as GPX');
  expect([app.has(/could not be made or shared/), files.disk.size, files.received]).toEqual([true, 0, []]);
});

test('the preview says what is added, skipped and left out, and Cancel changes nothing', async () => {
  const app = await open('/settings', { places: [place('Tower')] });
  const body = wpt(EIFFEL.lat, EIFFEL.lon, '<name>Tower</name>') + wpt(0, 0, '<name>Final</name>');
  await choose(app, gpx(`${body}${wpt(48, 2, `<name>${'Long '.repeat(10)}</name>`)}<trk/>`));
  const lines = [
    'Add 1 place?',
    '1 place skipped as already saved',
    /no position/,
    'Final',
    /1 name shortened/,
    /a track/,
  ];
  expect(lines.filter((line) => !app.has(line))).toEqual([]);
  await app.tap('dialog-cancel');
  expect(storedNames()).toEqual(['Tower']);
});

test('an import is added once, and can be undone until the list next changes', async () => {
  const app = await open('/settings', { places: [place('Tower')] });
  await choose(app, TWO);
  await app.tap('dialog-confirm');
  expect([app.has('2 places added'), storedNames()]).toEqual([true, ['Tower', 'Pond', 'Hut']]);
  await choose(app, TWO);
  expect([app.has('Nothing to add'), app.has('2 places skipped as already saved')]).toEqual([true, true]);
  await app.tap('dialog-confirm');

  await app.press('Back');
  await app.visit('/settings');
  await app.press('Undo');
  expect([app.has('Undo'), storedNames()]).toEqual([false, ['Tower']]);

  await choose(app, TWO);
  await app.tap('dialog-confirm');
  await app.visit('/settings/display');
  await app.press('Pond', 'checkbox');
  await app.press('Back');
  expect([app.has('Undo'), storedNames()]).toEqual([false, ['Tower', 'Pond', 'Hut']]);
});

test('an app killed at any write of an import has all of it or none', async () => {
  const counts = [];
  for (let writes = 0; writes < 4; writes += 1) {
    let app = await open('/settings', { places: [place('Tower')] });
    await choose(app, TWO);
    let left = writes;
    device.storage.before = (call) => call === 'write' && left-- <= 0 && never();
    await app.tap('dialog-confirm');
    device.storage.before = () => {};
    app = await launch();
    counts.push(app.texts('place-name').length);
  }
  expect(counts).toEqual([1, 3, 3, 3]);
});

test('the fullest list is imported and undone within the storage quota', async () => {
  const places = scatter(2000).map((one) => ({ ...one, note: 'あ'.repeat(178) }));
  expect(Buffer.byteLength(JSON.stringify(places))).toBeGreaterThan(1_740_000);
  const app = await open('/settings');
  await choose(app, writeGpx(places));
  await app.wait(1000);
  await app.tap('dialog-confirm');
  expect([storedPlaces().length, app.queryByTestId('storage-notice')]).toEqual([2000, null]);
  await app.press('Undo');
  expect([storedPlaces(), app.queryByTestId('storage-notice')]).toEqual([[], null]);
});

test('a refused file gets its cause, and changes nothing', async () => {
  const app = await open('/settings', { places: [place('Tower')] });
  const causes: [string | Buffer, RegExp][] = [
    [TWO.slice(0, -20), /cut short/],
    ['<kml/>', /KML file/],
    [gpx('', 'UTF-7'), /encoding, UTF-7, cannot be read/],
    [gpx('<trk/>'), /holds a track and no waypoints/],
    [gpx(waypointsOf(scatter(2000))), /room for 1,999 more/],
  ];
  const refuse = async (file: string | Buffer, cause: RegExp) => {
    await choose(app, file);
    await app.wait(1000);
    expect([cause, app.has(cause), [...files.disk.keys()]]).toEqual([cause, true, [USERS_FILE]]);
    await app.tap('dialog-confirm');
  };
  for (const [file, cause] of causes) await refuse(file, cause);
  files.beforeRead = () => Promise.reject(new Error('offline'));
  await refuse(TWO, /could not be opened/);
  await refuse(Buffer.alloc(26 * 1024 * 1024), /over 25 MB/);
  expect(storedNames()).toEqual(['Tower']);
});

test('a slow file shows progress, and after Cancel its preview never comes', async () => {
  const app = await open('/settings');
  await app.press('Import a GPX file');
  expect(app.queryByTestId('dialog-cancel')).toBeNull();
  files.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 3000));
  await choose(app, TWO);
  expect(app.queryByRole('progressbar', { name: 'Reading the file' })).not.toBeNull();
  await app.tap('dialog-cancel');
  await app.wait(5000);
  expect([app.has('Add 2 places?'), [...files.disk.keys()]]).toEqual([false, [USERS_FILE]]);
});

test('nothing is imported or exported while the saved list is unread', async () => {
  install({ places: [place('Tower')] });
  device.storage.before = failing('read', 'ddf.places');
  const app = await launch('/settings');
  files.chosen = Buffer.from(TWO);
  for (const row of ['Import a GPX file', 'Export as GPX']) {
    await app.press(row);
    expect(app.has(/have not been read yet/)).toBe(true);
    await app.tap('dialog-confirm');
  }
  expect([files.disk.size, files.received]).toEqual([0, []]);
});
