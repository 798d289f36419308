import { failing } from '../support/fakeStorage';
import { LOUVRE, offset, place, scatter } from '../support/samples';
import { device, install, launch, open } from './support/phoneApp';

const east = { places: [place('East', offset(LOUVRE, 0, 5000))] };

test('the arrow follows the compass at rest, without a render, and the course when driving', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  expect([await app.rotation(), app.queryByText('Arrows: north is up') !== null]).toEqual([90, true]);
  await app.face(359);
  const [before, commits] = [await app.rotation(), app.commits()];
  await app.face(1);
  expect([(await app.rotation()) - before, app.commits()]).toEqual([-2, commits]);
  await app.face(200);
  await app.fix(LOUVRE, { speed: 20, course: 90 });
  expect([Math.abs((await app.rotation()) % 360), app.text('place-direction')]).toEqual([0, 'E']);
});

test('no sensor runs in the background, and the position is old on return', async () => {
  const app = await open('/', east);
  await app.drive([20]);
  await app.setAppState('background');
  expect([device.watches.size, device.headingWatches.size, device.awakeTags.size]).toEqual([0, 0, 0]);
  await app.wait(601_000);
  await app.setAppState('active');
  expect([app.text('gps-badge'), app.text('header-speed'), device.watches.size]).toEqual([
    'Position 10 min old',
    '--',
    1,
  ]);
});

test('the warning vibrates once, and driving writes to storage once in 30 s', async () => {
  const app = await open('/speedometer', { settings: { warnAboveKmh: 50 } });
  await app.drive([49, 51, 50, ...Array(26).fill(51)].map((kmh) => kmh / 3.6));
  expect([device.vibrations, device.storage.writes]).toEqual([1, ['ddf.position']]);
});

test('a failed read is shown, and Retry brings the places back', async () => {
  install({ places: scatter(20) });
  device.storage.before = failing('read');
  const app = await launch();
  expect(app.getByText(/could not be read/)).toBeTruthy();
  expect(app.queryByText('No places yet')).toBeNull();
  device.storage.before = () => {};
  await app.press('Retry');
  expect([app.queryByTestId('storage-notice') === null, app.texts('place-name').length > 0]).toEqual([
    true,
    true,
  ]);
});
