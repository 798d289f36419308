import { EIFFEL, LOUVRE, offset, place } from '../support/samples';
import { device, launch, open, storedPlaces } from './support/phoneApp';

test('check 1: a fresh install asks once, and shows Add and Park', async () => {
  const app = await open('/', {}, { permission: 'undetermined' });
  expect(app.getByText('No places yet')).toBeTruthy();
  expect(app.getByRole('button', { name: 'Add place' })).toBeTruthy();
  expect(app.getByRole('button', { name: 'Park here' })).toBeTruthy();
  expect([device.prompts, device.watches.size]).toEqual([1, 1]);
});

test('checks 2 and 3: a place by coordinates is 3.2 km W, and 2.0 mi in miles', async () => {
  const app = await open();
  await app.fix(LOUVRE);
  await app.press('Add place');
  await app.tap('tab-coordinates');
  await app.type('input-lat', '48.8584');
  await app.type('input-lon', '2.2945');
  await app.type('input-name', 'Eiffel Tower');
  await app.tap('save-place');
  expect([app.text('place-distance'), app.text('place-direction')]).toEqual(['3.2 km', 'W']);

  await app.press('Settings');
  await app.press('Miles', 'radio');
  await app.press('Back');
  expect(app.text('place-distance')).toBe('2.0 mi');
});

test('check 4: an address is saved with its text and coordinates', async () => {
  const app = await open(
    '/place/new',
    {},
    {
      geocode: async (text) => (text === '10 Main Street' ? [{ latitude: 40.1, longitude: -74.2 }] : []),
      reverseGeocode: async () => [
        { name: '10 Main Street', city: 'Lakewood', region: null, country: 'United States' },
      ],
    },
  );
  await app.type('input-address', ' 10  Main Street ');
  await app.tap('search-address');
  await app.press('10 Main Street, Lakewood, United States', 'radio');
  await app.type('input-name', 'Shop');
  await app.tap('save-place');
  expect(storedPlaces()).toMatchObject([
    {
      name: 'Shop',
      source: 'address',
      address: '10 Main Street, Lakewood, United States',
      lat: 40.1,
      lon: -74.2,
    },
  ]);
});

test('check 5: offline, the search says so and the current position still saves', async () => {
  const app = await open(
    '/place/new',
    {},
    { geocode: () => Promise.reject({ code: 'ERR_GEOCODING_NETWORK' }) },
  );
  await app.type('input-address', '10 Main Street');
  await app.tap('search-address');
  expect(app.getByText('Address search needs a connection')).toBeTruthy();

  await app.tap('tab-current');
  await app.fix(LOUVRE, { accuracy: 8 });
  await app.tap('take-position');
  expect(app.getByText('Accuracy ±8 m')).toBeTruthy();
  await app.type('input-name', 'Here');
  await app.tap('save-place');
  expect(storedPlaces()).toMatchObject([{ ...LOUVRE, source: 'current' }]);
});

test('check 6: parking again replaces the spot after a confirmation', async () => {
  const app = await open('/', { places: [place('Parked car', EIFFEL, { isCar: true })] });
  await app.fix(LOUVRE);
  await app.tap('park-here');
  expect(app.getByText('Replace saved parking spot?')).toBeTruthy();
  await app.tap('dialog-cancel');
  expect(storedPlaces()).toMatchObject([EIFFEL]);
  await app.tap('park-here');
  await app.tap('dialog-confirm');
  expect(storedPlaces()).toMatchObject([{ ...LOUVRE, isCar: true }]);
});

test('check 7: 20 m/s reads 72 km/h, and so does the maximum', async () => {
  const app = await open();
  await app.fix(LOUVRE, { speed: 20 });
  expect(app.text('header-speed')).toBe('72');
  await app.press('Speedometer');
  expect(['speed-value', 'speed-unit', 'speed-max'].map(app.text)).toEqual(['72', 'km/h', '72']);
});

test('check 9: C moved above A stays there after a restart', async () => {
  const places = ['A', 'B', 'C'].map((name, manualOrder) => place(name, EIFFEL, { manualOrder }));
  let app = await open('/settings/display', { places, settings: { mainSort: 'manual' } });
  // Nothing is laid out here, so this uses the handle's screen reader action. The browser test drags.
  for (let step = 0; step < 2; step += 1) {
    await app.perform(() =>
      app.fireEvent(app.getByLabelText('Move C'), 'accessibilityAction', {
        nativeEvent: { actionName: 'up' },
      }),
    );
  }
  app = await launch();
  expect(app.texts('place-name')).toEqual(['C', 'A', 'B']);
});

test('check 10: 2.5 km on foot takes 33 min', async () => {
  const app = await open('/', { places: [place('North', offset(LOUVRE, 2500))] });
  await app.fix(LOUVRE);
  await app.press('Walk', 'radio');
  expect(app.text('place-eta')).toBe('33 min');
});

test('check 11: with location denied, a banner leads to settings and distances read --', async () => {
  const app = await open('/', { places: [place('Tower')] }, { permission: 'denied' });
  expect(app.getByText(/Location permission is denied/)).toBeTruthy();
  expect([app.text('place-distance'), app.text('header-speed')]).toEqual(['--', '--']);
  await app.press('Location settings');
  expect([device.opened, device.prompts, device.watches.size]).toEqual([['app settings'], 0, 0]);
});

test('check 12: a deleted place leaves the list and the map', async () => {
  const app = await open('/', { places: [place('Gone'), place('Kept')] });
  await app.tap('place-row');
  await app.tap('edit-place');
  await app.tap('delete-place');
  await app.tap('dialog-confirm');
  expect([app.getPathname(), app.texts('place-name')]).toEqual(['/', ['Kept']]);
  await app.press('Map');
  expect(app.getAllByTestId('marker').map(({ props }) => props.title)).toEqual(['Kept']);
});
