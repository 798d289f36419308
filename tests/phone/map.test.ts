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
  await app.fix(LOUVRE);
  const renders = device.mapRenders;
  await app.drive([20, 21, 22]);
  expect([device.mapRenders, app.getByTestId('tile-map').props.showsUserLocation]).toEqual([renders, true]);
});

test.each(['/map', '/place/tower'])(
  '%s frames the user with the place, and only the small map is lite',
  async (path) => {
    const app = await open(path, { places: [place('Tower')] });
    await app.fix(LOUVRE);
    const { props } = app.getByTestId('tile-map');
    const { longitude, longitudeDelta } = props.initialRegion;
    for (const { lon } of [EIFFEL, LOUVRE])
      expect(Math.abs(lon - longitude)).toBeLessThan(longitudeDelta / 2);
    expect([props.showsUserLocation, 'liteMode' in props]).toEqual([true, path !== '/map']);
  },
);

test('with location denied the map has the banner', async () => {
  const app = await open('/map', {}, { permission: 'denied' });
  expect(app.text('access-notice')).toMatch(/Location permission is denied/);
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

(isIos ? test.skip : test)(
  'the plot shows the user, follows a drag and a pinch, and finds the user again',
  async () => {
    const app = await open('/map', { places: [place('Tower')] }, { hasMapsKey: false });
    const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
    const layout = { width: 400, height: 600 };
    await app.fix(LOUVRE);
    await app.perform(() =>
      app.fireEvent(app.getByTestId('pin-plot'), 'layout', { nativeEvent: { layout } }),
    );
    const userX = () =>
      Math.round(
        require('react-native').StyleSheet.flatten(app.getByTestId('map-user').props.style).left + 24,
      );
    expect([userX(), app.text('map-scale')]).toEqual([360, '500 m']);

    await app.perform(() =>
      fireGestureHandler(getByGestureTestId('plot-drag'), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: -100 },
      ]),
    );
    expect(userX()).toBe(260);
    const focus = { focalX: 210, focalY: 300 };
    await app.perform(() =>
      fireGestureHandler(
        getByGestureTestId('plot-pinch'),
        [1, 1, 3].map((scale) => ({ ...focus, scale })),
      ),
    );
    expect([userX(), app.text('map-scale')]).toEqual([360, '200 m']);
    await app.press('Show my position');
    expect(userX()).toBe(200);
  },
);
