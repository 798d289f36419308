import { EIFFEL, LOUVRE, offset, place, snapshotAt } from '../support/samples';
import { open, storedPlaces, NOW } from './support/phoneApp';

test('one touch parks, and Find car shows the time since and the time on foot', async () => {
  const app = await open();
  await app.fix(LOUVRE);
  await app.tap('park-here');
  expect(storedPlaces()).toMatchObject([{ ...LOUVRE, isCar: true }]);
  await app.wait(112 * 60_000);
  await app.fix(offset(LOUVRE, 2500));
  await app.tap('find-car');
  expect([app.has('Parked 1 h 52 min ago · 14:05'), app.has('on foot')]).toEqual([true, true]);
  expect([app.text('detail-eta'), app.text('detail-bearing')]).toEqual(['33 min', '180° S']);
});

test('a double tap parks once, asks nothing and opens nothing', async () => {
  const app = await open();
  await app.fix(LOUVRE);
  await app.doubleTap(...['park-here', 'find-car'].map((id) => () => app.getByTestId(id)));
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

test('parking again keeps the name, ranks and destination, and drops the note', async () => {
  const car = place('Blue van', EIFFEL, { isCar: true, note: 'Level 4', showOnWidget: false });
  const places = [car, place('Shop', EIFFEL, { manualOrder: 1, widgetManualOrder: 1 })];
  const app = await open('/compass', { places, settings: { mainSort: 'manual', destinationId: car.id } });
  expect(app.text('place-note')).toBe('Level 4');
  await app.press('Back');
  expect(app.text('place-note')).toBe('Level 4');
  await app.fix(LOUVRE);
  await app.tap('park-here');
  await app.tap('dialog-confirm');
  expect([app.texts('place-name'), app.text('destination-name'), app.has('Level 4')]).toEqual([
    ['Blue van', 'Shop'],
    'Blue van',
    false,
  ]);
  expect(storedPlaces().find(({ isCar }) => isCar)).toMatchObject({
    ...LOUVRE,
    showOnWidget: false,
    manualOrder: 0,
  });
});

test('the wait outlasts a turn of the phone and another screen', async () => {
  const app = await open('/', { places: [place('Tower')] });
  await app.tap('park-here');
  await app.resize(844, 390);
  expect(app.has('Waiting for GPS…')).toBe(true);
  await app.tap('place-row');
  await app.fix(LOUVRE);
  expect(storedPlaces()[1]).toMatchObject({ ...LOUVRE, isCar: true });
});

test('a wait that is left for another app does not park where the user comes back', async () => {
  const app = await open('/', { position: snapshotAt(EIFFEL, NOW - 120_000) });
  await app.tap('park-here');
  await app.setAppState('background');
  await app.setAppState('active');
  await app.fix(LOUVRE);
  expect([app.has(/last position is 2 min old/), storedPlaces()]).toEqual([true, []]);
});

test('while it waits, the last position is offered at once with its age', async () => {
  const app = await open('/', { position: snapshotAt(EIFFEL, NOW - 120_000) });
  await app.tap('park-here');
  await app.press('Use the last position, 2 min old');
  expect(storedPlaces()).toMatchObject([EIFFEL]);
});

test('the spot is where the question is confirmed, not where it was asked', async () => {
  const app = await open('/', { places: [place('Parked car', EIFFEL, { isCar: true })] });
  await app.fix(LOUVRE);
  await app.tap('park-here');
  await app.drive(Array(30).fill(20));
  await app.tap('dialog-confirm');
  expect(storedPlaces()[0].lat).toBeCloseTo(offset(LOUVRE, 600).lat, 6);
});

test('moving the car by editing it starts its time again; renaming it does not', async () => {
  const createdAt = new Date(NOW - 3 * 3_600_000).toISOString();
  const app = await open('/', { places: [place('Car', EIFFEL, { isCar: true, createdAt })] });
  for (const [id, text, parked] of [
    ['input-name', 'Van', 'Parked 3 h 0 min ago'],
    ['input-lon', '2.3', 'Just parked'],
  ]) {
    await app.visit('/place/car/edit');
    await app.type(id, text);
    await app.tap('save-place');
    expect(app.has(parked)).toBe(true);
  }
});
