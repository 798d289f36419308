import { EIFFEL, LOUVRE, place } from '../support/samples';
import { device, isIos, open, storedPlaces } from './support/phoneApp';

const saved = { places: [place('Tower'), place('Parked car', LOUVRE, { isCar: true, showOnMain: false })] };

test('every place has a pin, the car its own, and a callout leads to detail', async () => {
  const app = await open('/map', saved);
  const [tower, car] = app.getAllByTestId('marker');
  expect(tower.props.coordinate).toEqual({ latitude: EIFFEL.lat, longitude: EIFFEL.lon });
  expect(car.props.pinColor).not.toBe(tower.props.pinColor);
  await app.perform(() => app.fireEvent(tower, 'calloutPress'));
  expect(app.getPathname()).toBe('/place/tower');
});

test('the user is shown, and a fix does not redraw the pins', async () => {
  const app = await open('/map', saved);
  const renders = device.mapRenders;
  await app.drive([20, 21, 22]);
  expect([device.mapRenders, app.getByTestId('tile-map').props.showsUserLocation]).toEqual([renders, true]);
});

test('the first region is one that the platforms accept, even with places all round the globe', async () => {
  const places = [-140, -70, 0, 75, 150].map((lon) => place(`At ${lon}`, { lat: lon ? 89 : 1, lon }));
  const app = await open('/map', { places });
  expect(app.getByTestId('tile-map').props.initialRegion).toMatchObject({
    latitude: 45,
    latitudeDelta: 90,
    longitudeDelta: 359,
  });
});

test('a long press starts Add place with the coordinates filled in', async () => {
  const app = await open('/map');
  const nativeEvent = { coordinate: { latitude: -33.9249, longitude: 1e-7 } };
  await app.perform(() => app.fireEvent(app.getByTestId('tile-map'), 'longPress', { nativeEvent }));
  await app.type('input-name', 'Pressed');
  await app.tap('save-place');
  expect(storedPlaces()).toMatchObject([{ lat: -33.9249, lon: 0, source: 'map' }]);
});

test('with no Maps key, Android mounts no map on either screen and plots the pins', async () => {
  const app = await open('/map', saved, { hasMapsKey: false });
  expect(app.queryAllByTestId('pin-plot')).toHaveLength(isIos ? 0 : 1);
  await app.visit('/place/tower');
  expect(device.mapRenders > 0).toBe(isIos);
});
