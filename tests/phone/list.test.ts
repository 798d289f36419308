import { failing } from '../support/fakeStorage';
import { LOUVRE, offset, place, scatter, snapshotAt } from '../support/samples';
import { device, install, launch, open, NOW } from './support/phoneApp';

const pair = { places: [place('West', offset(LOUVRE, 0, -500)), place('East', offset(LOUVRE, 0, 500))] };

test('jitter swaps nothing; a real pass does, once the finger has lifted', async () => {
  const app = await open('/', pair);
  const touch = (event) => app.perform(() => app.fireEvent(app.getByTestId('place-list'), event));
  await app.fix(offset(LOUVRE, 0, -3));
  await app.fix(offset(LOUVRE, 0, 3));
  expect(app.texts('place-name')).toEqual(['West', 'East']);
  await touch('touchStart');
  await app.fix(offset(LOUVRE, 0, 100));
  expect(app.texts('place-distance')).toEqual(['0.6 km', '0.4 km']);
  await touch('touchEnd');
  expect(app.texts('place-name')).toEqual(['West', 'East']);
  await app.wait(300);
  expect(app.texts('place-name')).toEqual(['East', 'West']);
});

test('a red light leaves the ETA alone and moves the arrival on', async () => {
  const app = await open('/', { places: [place('North', offset(LOUVRE, 12_400))] });
  const times = () => ['place-eta', 'place-arrival'].map(app.text);
  await app.drive([4, 0]);
  expect(times()).toEqual(['12 min', '· 14:17']);
  await app.drive(Array(60).fill(0));
  expect(times()).toEqual(['12 min', '· 14:18']);
});

test('a fix renders only the row whose text has changed', async () => {
  const app = await open('/', { places: [place('Near', offset(LOUVRE, 80)), place('Far')] });
  // A render gives an element a new props object.
  const props = () => app.getAllByTestId('place-name').map((name) => name.props);
  await app.fix(LOUVRE);
  const before = props();
  await app.fix(offset(LOUVRE, 2));
  expect(app.texts('place-distance')).toEqual(['78 m', '3.2 km']);
  expect(props().map((now, row) => now !== before[row])).toEqual([true, false]);
});

test('inside the accuracy of the fix, Here replaces the arrow', async () => {
  const app = await open('/', { places: [place('Cache', offset(LOUVRE, 3))] });
  await app.fix(LOUVRE);
  expect([app.text('place-distance'), app.text('place-direction')]).toEqual(['3 m', 'Here']);
  expect(app.queryAllByTestId('place-arrow', { includeHiddenElements: true })).toHaveLength(0);
});

test('the stored position gives dimmed rows with its age, and no speed', async () => {
  const app = await open('/', { ...pair, position: snapshotAt(LOUVRE, NOW - 601_000) });
  expect([app.text('gps-badge'), app.text('header-speed')]).toEqual(['Position 10 min old', '--']);
  expect(app.getAllByLabelText(/0.5 km.*from an old position/)).toHaveLength(2);
  await app.fix(LOUVRE);
  expect(app.queryAllByLabelText(/from an old position/)).toHaveLength(0);
});

test('waiting for a first fix, and all places hidden, each say so', async () => {
  const app = await open('/', { places: [place('Tower')] });
  expect([app.text('gps-badge'), app.text('place-distance')]).toEqual(['Waiting for GPS', '--']);
  await app.visit('/settings/display');
  await app.press('Tower', 'checkbox');
  await app.press('Back');
  expect([app.has('All places are hidden'), app.has('No places yet')]).toEqual([true, false]);
});

test('1,000 places mount no more rows than 20 do', async () => {
  const rows = async (count) => {
    const app = await open('/', { places: scatter(count) });
    await app.drive([25, 25]);
    return app.texts('place-name').length;
  };
  expect(await rows(1000)).toBe(await rows(20));
});

test('a failed read is shown, and Retry brings the places back', async () => {
  install(pair);
  device.storage.before = failing('read');
  const app = await launch();
  expect([app.has(/could not be read/), app.has('No places yet')]).toEqual([true, false]);
  device.storage.before = () => {};
  await app.press('Retry');
  expect([app.has(/could not be read/), app.texts('place-name')]).toEqual([false, ['East', 'West']]);
});
