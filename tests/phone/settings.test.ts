import { EIFFEL, LOUVRE, offset, place } from '../support/samples';
import { device, launch, open } from './support/phoneApp';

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

test('the language follows the device until one is chosen, and the choice outlasts a restart', async () => {
  let app = await open('/settings', {}, { language: 'ja' });
  expect(app.has('設定')).toBe(true);
  await app.press('English', 'radio');
  app = await launch();
  expect(app.has('No places yet')).toBe(true);
});

test('the list follows each of the four orders', async () => {
  const places = [
    place('Hole 10', offset(LOUVRE, 100), { manualOrder: 2 }),
    place('Hole 2', EIFFEL, { manualOrder: 1 }),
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
    'Manual order': 'Pond,Hole 2,Hole 10',
    'Nearest first': 'Hole 10,Pond,Hole 2',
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
  ['/about', 'Version 1.0.0'],
  ['/place/deleted', 'This place is not saved here'],
  ['/place/%E0%A4%A/edit', 'This place is not saved here'],
  ['/no/such/page', 'Page not found'],
])('a cold link to %s shows "%s", and Back leads to the list', async (path, text) => {
  const app = await open(path, { places: [place('Tower')] });
  expect(app.has(text)).toBe(true);
  await app.press('Back');
  expect([app.getPathname(), app.texts('place-name')]).toEqual(['/', ['Tower']]);
});
