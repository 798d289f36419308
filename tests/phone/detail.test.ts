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

const destination = () => device.storage.data('ddf.settings').destinationId;

test('Navigate opens and counts once however fast it is pressed, and sets the destination', async () => {
  const app = await open('/place/tower', tower);
  await app.press('Navigate');
  await app.wait(600);
  await app.press('Navigate');
  expect([device.opened.length, storedPlaces()[0].visitCount, destination()]).toEqual([1, 1, 'tower']);
  await app.wait(2000);
  await app.press('Navigate');
  expect(device.opened).toHaveLength(2);
});

test('a button sets the destination and clears it', async () => {
  const app = await open('/place/tower', tower);
  await app.press('Set as destination');
  expect(destination()).toBe('tower');
  await app.press('Clear destination');
  expect(destination()).toBeNull();
});

test('Mark visited can be undone, but not past a later visit, and the car has none', async () => {
  const app = await open('/place/tower', { places: [place('Tower'), place('Car', LOUVRE, { isCar: true })] });
  await app.press('Mark visited');
  await app.press('Undo visit');
  expect(storedPlaces()[0]).toMatchObject({ visitCount: 0, lastVisitedAt: null });
  await app.press('Mark visited');
  await app.press('Navigate');
  expect([storedPlaces()[0].visitCount, app.has('Undo visit')]).toEqual([2, false]);
  await app.press('Back');
  await app.visit('/place/car');
  expect([app.has('Navigate'), app.has(/visited/)]).toEqual([true, false]);
});

test('Share hands over text that the form reads back', async () => {
  const app = await open('/place/p', { places: [place(AWKWARD_NAME, EIFFEL, { id: 'p' })] });
  await app.press('Share');
  const [{ message }] = device.shared;
  expect(message).toContain(`${AWKWARD_NAME}\n48.858400, 2.294500\nhttps://`);
  await app.visit('/place/new');
  await app.tap('tab-coordinates');
  await app.type('input-lat', message);
  await app.tap('save-place');
  expect(storedPlaces()).toMatchObject(Array(2).fill({ name: AWKWARD_NAME, ...EIFFEL }));
});

test('a refused copy says so', async () => {
  const app = await open('/place/tower', tower, { isClipboardRefused: true });
  await app.press('Copy');
  expect([app.has(/^Could not copy/), app.has('Copied')]).toEqual([true, false]);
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
