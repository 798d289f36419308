import { EIFFEL, LOUVRE, offset, place, scatter } from '../support/samples';
import { device, launch, open, storedPlaces } from './support/phoneApp';

test('a mode speed is edited in the chosen unit, refused outside its range, and changes the ETA', async () => {
  const saved = { places: [place('North', offset(LOUVRE, 16_093))], settings: { unit: 'mi' } };
  const app = await open('/settings', saved);
  const field = app.getByLabelText('Car (mph)');
  await app.perform(() => app.fireEvent.changeText(field, '125'));
  await app.perform(() => app.fireEvent(field, 'blur'));
  expect(app.has('Enter a speed from 0.6 to 124.3 mph.')).toBe(true);
  await app.perform(() => app.fireEvent.changeText(field, '32,5'));
  await app.press('Back');
  await app.fix(LOUVRE);
  expect(app.text('place-eta')).toBe('24 min');
  expect(device.storage.data('ddf.settings').modeSpeedsKmh.car).toBeCloseTo(52.3, 1);
});

test('a mode speed is stored while its field still has the focus, and a refused one leaves the old', async () => {
  const app = await open('/settings');
  const typeInto = async (label: string, texts: string[]) => {
    for (const text of texts)
      await app.perform(() => app.fireEvent.changeText(app.getByLabelText(label), text));
  };
  await typeInto('Car (km/h)', ['2', '25', '250']);
  await typeInto('Bike (km/h)', ['2', '22']);
  await launch();
  expect(device.storage.data('ddf.settings').modeSpeedsKmh).toMatchObject({ car: 80, bike: 22 });
});

test('the language follows the device until one is chosen, and the choice outlasts a restart', async () => {
  let app = await open('/settings', {}, { language: 'ja' });
  expect(app.has('設定')).toBe(true);
  await app.press('English', 'radio');
  app = await launch();
  expect(app.has('No places yet')).toBe(true);
});

test('the list follows each of the four orders', async () => {
  const places = [
    place('Hole 10', offset(LOUVRE, 100), { manualOrder: 1 }),
    place('Hole 2', EIFFEL, { manualOrder: 2 }),
    place('Pond', offset(LOUVRE, 500), { manualOrder: 0, visitCount: 1 }),
  ];
  const app = await open('/', { places });
  await app.fix(LOUVRE);
  const orders = {};
  for (const order of ['Alphabetical', 'Most visited', 'Manual order', 'Nearest first']) {
    await app.visit('/settings/display');
    await app.press(order, 'radio');
    await app.press('Back');
    orders[order] = app.texts('place-name').join();
  }
  expect(orders).toEqual({
    Alphabetical: 'Hole 2,Hole 10,Pond',
    'Most visited': 'Pond,Hole 2,Hole 10',
    'Manual order': 'Pond,Hole 10,Hole 2',
    'Nearest first': 'Hole 10,Pond,Hole 2',
  });
});

describe('Display settings', () => {
  const ponds = [place('Étang'), place('Pier', EIFFEL, { note: 'by the etang' })];
  const rows = (app) => app.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
  const storedNames = (isWanted) =>
    storedPlaces()
      .filter(isWanted)
      .map(({ name }) => name);

  test('offers search for more than a dozen places, and keeps it while it holds text', async () => {
    let app = await open('/settings/display', { places: scatter(12) });
    expect(app.queryByTestId('display-search')).toBeNull();
    app = await open('/settings/display', { places: [...scatter(11), ...ponds] });
    await app.type('display-search', 'ETANG');
    expect(rows(app)).toEqual(['Étang', 'Pier']);
    await app.press('Delete these');
    await app.tap('dialog-cancel');
    expect(storedPlaces()).toHaveLength(13);
    await app.press('Delete these');
    expect(app.has('Delete 2 places?')).toBe(true);
    await app.tap('dialog-confirm');
    expect([storedPlaces(), app.has('No matches'), app.has('Delete these')]).toEqual([
      scatter(11),
      true,
      false,
    ]);
    await app.press('Clear the search');
    expect([rows(app).length > 0, app.queryByTestId('display-search')]).toEqual([true, null]);
  });

  test('hides and shows the matches on the chosen surface only', async () => {
    const app = await open('/settings/display', { places: [...scatter(20), ...ponds] });
    const hidden = () => ['showOnMain', 'showOnWidget'].map((flag) => storedNames((one) => !one[flag]));
    await app.type('display-search', 'etang');
    await app.press('Hide these');
    expect(hidden()).toEqual([['Étang', 'Pier'], []]);
    await app.press('Widget', 'tab');
    await app.press('Hide these');
    await app.type('display-search', 'pier');
    await app.press('Show these');
    expect(hidden()).toEqual([['Étang', 'Pier'], ['Étang']]);
  });

  test('says at the end of a manual page that more follow, and moves a found place to the top', async () => {
    const places = [...scatter(29), place('Pier', EIFFEL, { manualOrder: 29 })];
    const app = await open('/settings/display', { places, settings: { mainSort: 'manual' } });
    await app.press('6 more places');
    expect([app.has('21–30 of 30'), app.has(/more place/)]).toEqual([true, false]);
    await app.type('display-search', 'pier');
    await app.press('Move Pier to the top');
    await app.press('Clear the search');
    expect(rows(app)).toEqual(['Pier', ...places.slice(0, 23).map(({ name }) => name)]);
  });
});

test('help is built in and runs no script, and its links open outside', async () => {
  const app = await open('/help');
  const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = app.getByTestId('help-page').props;
  expect([source.html.includes('<h2>Finding your car</h2>'), javaScriptEnabled]).toEqual([true, false]);
  const loads = ['about:blank', 'https://example.org/'].map((url) => onShouldStartLoadWithRequest({ url }));
  expect([loads, device.opened]).toEqual([[true, false], ['https://example.org/']]);
});

test.each([
  ['/speedometer', 'Speedometer'],
  ['/compass', 'Compass'],
  ['/map', 'Map'],
  ['/place/new', 'Add place'],
  ['/place/tower', 'Tower'],
  ['/place/tower/edit', 'Edit place'],
  ['/settings/display', 'Display settings'],
  ['/about', `Version ${require('expo-constants').default.expoConfig.version}`],
  ['/place/deleted', 'This place is not saved here'],
  ['/place/%E0%A4%A/edit', 'This place is not saved here'],
  ['/no/such/page', 'Page not found'],
])('a cold link to %s shows "%s", and Back leads to the list', async (path, text) => {
  const app = await open(path, { places: [place('Tower')] });
  expect([app.has(text), app.texts('place-name')]).toEqual([true, []]);
  await app.press('Back');
  expect([app.getPathname(), app.texts('place-name')]).toEqual(['/', ['Tower']]);
});
