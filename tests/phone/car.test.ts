import { EIFFEL, LOUVRE, offset, place, snapshotAt } from '../support/samples';
import { open, storedPlaces, NOW } from './support/phoneApp';

test('one touch parks, and Find car shows the time since and the time on foot', async () => {
  const app = await open();
  await app.fix(LOUVRE);
  await app.tap('park-here');
  expect(storedPlaces()).toMatchObject([{ ...LOUVRE, isCar: true }]);
  await app.wait(20 * 60_000);
  await app.fix(offset(LOUVRE, 2500));
  await app.tap('find-car');
  expect([app.has('Parked 20 min ago'), app.has('on foot')]).toEqual([true, true]);
  expect([app.text('detail-eta'), app.text('detail-bearing')]).toEqual(['33 min', '180° S']);
});

test('a double tap parks once, asks nothing and opens nothing', async () => {
  const app = await open();
  await app.fix(LOUVRE);
  const park = app.getByTestId('park-here');
  await app.perform(() => [park, park].forEach((button) => app.fireEvent.press(button)));
  await app.tap('find-car');
  expect([storedPlaces().length, app.has(/Replace saved/), app.getPathname()]).toEqual([1, false, '/']);
});

test('one dialog covers replacing and poor accuracy, and the spot can still be saved', async () => {
  const app = await open('/', { places: [place('Parked car', EIFFEL, { isCar: true })] });
  await app.fix(LOUVRE, { accuracy: 80 });
  await app.tap('park-here');
  expect([app.has('Replace saved parking spot?'), app.has(/±80 m\./)]).toEqual([true, true]);
  await app.tap('dialog-confirm');
  expect(storedPlaces()).toMatchObject([{ ...LOUVRE, isCar: true }]);
});

test('in a garage it waits 15 s, then offers the last position with its age', async () => {
  const app = await open('/', { position: snapshotAt(EIFFEL, NOW - 120_000) });
  await app.tap('park-here');
  await app.wait(14_000);
  expect([app.has('Waiting for GPS…'), storedPlaces()]).toEqual([true, []]);
  await app.wait(1000);
  expect(app.has(/The last position is 2 min old/)).toBe(true);
  await app.tap('dialog-confirm');
  expect(storedPlaces()).toMatchObject([{ ...EIFFEL, isCar: true }]);
});

test('a cached fix does not end the wait, a live one does, and Cancel saves nothing', async () => {
  const app = await open();
  await app.tap('park-here');
  await app.press('Cancel');
  await app.tap('park-here');
  await app.fix(EIFFEL, { ageMs: 60_000 });
  expect(storedPlaces()).toEqual([]);
  await app.fix(LOUVRE);
  expect(storedPlaces()).toMatchObject([LOUVRE]);
});

test('with no position at all it says so', async () => {
  const app = await open();
  await app.tap('park-here');
  await app.wait(15_000);
  expect([app.has(/no GPS fix yet/), storedPlaces()]).toEqual([true, []]);
});

test('the car icon alone does not make a car spot', async () => {
  const app = await open('/', { places: [place('Garage', EIFFEL, { category: 'car' })] });
  await app.fix(LOUVRE);
  await app.tap('park-here');
  expect(storedPlaces().map(({ isCar }) => isCar)).toEqual([false, true]);
});
