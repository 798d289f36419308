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
  const few = await rows(20);
  expect([few > 5, await rows(1000)]).toEqual([true, few]);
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

test('travel time and arrival agree to the minute', async () => {
  const app = await open('/', {
    places: [place('North', offset(LOUVRE, 2470))],
    settings: { travelMode: 'walk' },
  });
  await app.fix(LOUVRE);
  expect(['place-eta', 'place-arrival'].map(app.text)).toEqual(['33 min', '· 14:38']);
});

test('an old position dims every figure, gives no arrival, and in time says what to do', async () => {
  const app = await open('/', { places: [place('Tower')], position: snapshotAt(LOUVRE, NOW - 600_000) });
  const colours = () =>
    ['place-distance', 'place-eta', 'place-direction'].map(
      (id) => require('react-native').StyleSheet.flatten(app.getByTestId(id).props.style).color,
    );
  expect([new Set(colours()).size, app.texts('place-arrival'), app.texts('signal-hint')]).toEqual([
    1,
    [],
    [],
  ]);
  await app.wait(10_000);
  expect(app.text('signal-hint')).toMatch(/old position.*sky/);
  await app.fix(LOUVRE);
  expect([new Set(colours()).size, app.texts('place-arrival'), app.texts('signal-hint')]).toEqual([
    2,
    ['· 14:08'],
    [],
  ]);
});

test('one coarse fix between good ones changes nothing; coarse fixes alone are called approximate', async () => {
  const app = await open('/', pair);
  await app.fix(offset(LOUVRE, 0, -100));
  await app.fix(offset(LOUVRE, 0, 1900), { accuracy: 2000 });
  expect([app.texts('place-distance'), app.has('approximate')]).toEqual([['0.4 km', '0.6 km'], false]);
  await app.wait(31_000);
  await app.fix(offset(LOUVRE, 0, 1900), { accuracy: 2000 });
  expect([app.texts('place-direction'), app.getAllByText('approximate').length]).toEqual([['--', 'W'], 2]);
});

test('a golf place leads with yards or metres when near, on its row, card, page and compass', async () => {
  const places = [
    [72, 'Green 1'],
    [177.4, 'Green 2'],
    [1700, 'Green 3'],
  ].map(([metres, name]) => place(name, offset(LOUVRE, metres), { category: 'golf' }));
  const app = await open('/', { places, settings: { unit: 'mi', destinationId: 'green-2' } });
  await app.fix(LOUVRE);
  expect([app.texts('place-exact'), app.texts('place-distance')]).toEqual([
    ['79 yd', '194 yd'],
    ['236 ft', '0.1 mi', '1.1 mi'],
  ]);
  expect(app.text('destination-distance')).toBe('194 yd');
  for (const path of ['/place/green-2', '/compass']) {
    await app.visit(path);
    expect(['big-distance', 'exact-distance'].map(app.text)).toEqual(['194 yd', '0.1 mi']);
  }
});

test('the speed opens the speedometer, and the order label steps to the next order', async () => {
  const app = await open('/', pair);
  await app.fix(offset(LOUVRE, 0, -100));
  await app.tap('list-order');
  expect([app.has('Alphabetical'), app.texts('place-name')]).toEqual([true, ['East', 'West']]);
  await app.tap('header-speed');
  expect(app.getPathname()).toBe('/speedometer');
});

test('with more than a dozen places the list has a search, whose matches stay in order', async () => {
  const few = await open('/', { places: scatter(12) });
  expect(few.queryByTestId('list-search')).toBeNull();
  const app = await open('/', {
    places: [
      ...scatter(12),
      place('Étang est', offset(LOUVRE, 0, 500)),
      place('Etang ouest', offset(LOUVRE, 0, -500)),
    ],
  });
  await app.type('list-search', 'etang');
  await app.fix(offset(LOUVRE, 0, -100));
  expect(app.texts('place-name')).toEqual(['Etang ouest', 'Étang est']);
  await app.type('list-search', 'nothing');
  expect([app.texts('place-name'), app.has('All places are hidden')]).toEqual([[], false]);
});

test('damaged data is told until it is kept, and can then be erased in Settings', async () => {
  let app = await open('/', { places: [{ name: 'Bad' }, place('Tower')] });
  await app.press('Keep it');
  app = await launch('/settings');
  expect(app.has(/was damaged/)).toBe(false);
  await app.press('Erase damaged data');
  await app.tap('dialog-confirm');
  expect([app.has('Erase damaged data'), [...device.storage.items.values()].join().includes('Bad')]).toEqual([
    false,
    false,
  ]);
});
