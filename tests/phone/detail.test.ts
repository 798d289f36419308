import { AWKWARD_NAME, EIFFEL, LOUVRE, offset, place } from '../support/samples';
import { device, isIos, open, storedPlaces } from './support/phoneApp';

const tower = { places: [place('Tower', EIFFEL, { note: 'South pillar' })] };
const ROAD = 'Driving route estimate';

test('detail gives the figures of the list, the travel distance and the saved facts', async () => {
  const app = await open('/place/tower', tower);
  await app.fix(LOUVRE);
  const figures = ['big-distance', 'detail-bearing', 'detail-eta', 'detail-travel'].map(app.text);
  expect(figures).toEqual(['3.2 km', '266° W', '3 min', '4.1 km']);
  expect(['South pillar', '48.858400, 2.294500', ROAD].map(app.has)).toEqual([true, true, false]);
  await app.fix(offset(EIFFEL, 240));
  expect([app.text('big-distance'), app.text('exact-distance')]).toEqual(['0.2 km', '240 m']);
});

test('Navigate hands over the place with its name as text; it and Mark visited each count', async () => {
  const app = await open('/place/p', { places: [place(AWKWARD_NAME, EIFFEL, { id: 'p' })] });
  await app.press('Navigate');
  const label = "Bob's%20%28old%29%20caf%C3%A9%20%26%20%3Cb%3Ebar%3C%2Fb%3E%20%232%20%F0%9F%9A%97";
  expect(device.opened).toEqual([
    isIos
      ? 'http://maps.apple.com/?daddr=48.858400,2.294500'
      : `geo:48.858400,2.294500?q=48.858400,2.294500(${label})`,
  ]);
  await app.press(/^Mark visited/);
  expect(storedPlaces()).toMatchObject([{ visitCount: 2, lastVisitedAt: expect.any(String) }]);
  expect(app.text('detail-visits')).toMatch(/^2 · last on /);
});

test('with no navigation app the coordinates are offered for copying, and no visit is counted', async () => {
  const app = await open('/place/tower', tower, { hasNavigationApp: false });
  await app.press('Navigate');
  expect(app.has('No navigation app could open this place')).toBe(true);
  await app.tap('dialog-confirm');
  expect([device.clipboard, storedPlaces()[0].visitCount]).toEqual(['48.858400, 2.294500', 0]);
});

test('Compass opens with this place as its target', async () => {
  const app = await open('/place/tower', tower);
  await app.fix(LOUVRE);
  await app.press('Compass');
  expect([app.getPathname(), app.text('big-distance')]).toEqual(['/compass', '3.2 km']);
});

describe('with the routing stand-in', () => {
  const eta = (app) => [app.text('place-eta'), app.has('road')];

  async function withRoad() {
    const app = await open('/place/tower', tower, { hasRouting: true });
    await app.fix(LOUVRE);
    expect([app.text('detail-eta'), app.has(ROAD)]).toEqual(['7 min', true]);
    return app;
  }

  test('the estimate holds for the car alone, within 200 m', async () => {
    const app = await withRoad();
    await app.press('Back');
    await app.fix(offset(LOUVRE, 199));
    expect(eta(app)).toEqual(['7 min', true]);
    await app.press('Bike', 'radio');
    expect(eta(app)).toEqual(['13 min', false]);
    await app.press('Car', 'radio');
    await app.fix(offset(LOUVRE, 201));
    expect(eta(app)).toEqual(['3 min', false]);
  });

  test('it lapses after 10 minutes, and the button fetches another', async () => {
    const app = await withRoad();
    await app.wait(598_000);
    expect(app.text('detail-eta')).toBe('7 min');
    await app.wait(3000);
    expect(app.text('detail-eta')).toBe('3 min');
    await app.press(ROAD);
    expect(app.text('detail-eta')).toBe('7 min');
  });

  test('it is dropped when the place moves', async () => {
    const app = await withRoad();
    await app.press('Back');
    await app.visit('/place/tower/edit');
    await app.type('input-lon', '2.2');
    await app.tap('save-place');
    expect(eta(app)).toEqual(['10 min', false]);
  });
});
