import { LOUVRE, offset, place, serialized, snapshotAt } from '../support/samples';
import { device, launch, NOW, open } from './support/phoneApp';

const north = (name, metres, fields) => place(name, offset(LOUVRE, metres), fields);
const walkTo = {
  places: [north('Hut', 2500), north('Inn', 900)],
  settings: { destinationId: 'hut', travelMode: 'walk' },
};
const journey = (fields) => ({ 'ddf.journey': serialized(fields) });
const deadlineIn = (minutes, placeId = 'hut') =>
  journey({ deadline: { placeId, timeMs: NOW - 1000 + minutes * 60_000, hasLeft: true } });
const rangeOf = (leftM) => journey({ range: { leftM, setAtMs: NOW, unseenS: 0, countedTo: null } });

/** A fix every 10 s, northwards. */
async function travel(app, fromM, toM, speed) {
  for (let metres = fromM; metres <= toM; metres += 10 * speed) {
    await app.wait(9980);
    await app.fix(offset(LOUVRE, metres), { speed, course: 0 });
  }
}

async function plan(app, ...presses) {
  await app.press('Arrive by and range');
  for (const name of presses) await app.press(name);
  await app.tap('dialog-confirm');
}

test('the card is there once a destination is picked, starts from the row’s figure, and marks the row', async () => {
  const app = await open('/', { ...walkTo, settings: { travelMode: 'walk' } });
  await app.fix(LOUVRE);
  expect(app.queryByTestId('destination-card')).toBeNull();
  await app.press('Speedometer');
  await app.press('Choose a destination');
  await app.press('Hut', 'radio');
  const card = () => ['destination-distance', 'destination-eta', 'destination-arrival'].map(app.text);
  expect(card()).toEqual(['2.5 km', '33 min', '14:38']);
  await app.press('Back');
  expect(card()).toEqual(['2.5 km', '33 min', '14:38']);
  expect(app.getAllByLabelText(/, Destination$/).map(({ props }) => props.testID)).toEqual(['place-row']);
});

test('the card learns the pace, then the route, while the row keeps the formula', async () => {
  const saved = { places: [north('Hut', 1200)], settings: { destinationId: 'hut', travelMode: 'walk' } };
  let app = await open('/', saved);
  await travel(app, 0, 600, 3);
  expect([app.text('destination-eta'), app.text('place-eta')]).toEqual(['5 min at your pace', '8 min']);
  await travel(app, 630, 1200, 3);
  await app.setAppState('background');
  await app.wait(3_600_000);

  app = await launch();
  await app.fix(LOUVRE);
  expect([app.text('destination-eta'), app.text('place-eta')]).toEqual(['6 min as before', '16 min']);

  await app.visit('/place/hut/edit');
  await app.type('input-lon', '2.4');
  await app.tap('save-place');
  expect(device.storage.data('ddf.arrivals')).toEqual({ arrivals: [] });
});

test('a fresh road estimate outranks the forecast', async () => {
  const app = await open(
    '/place/hut',
    { ...walkTo, settings: { destinationId: 'hut' } },
    { hasRouting: true },
  );
  await app.fix(LOUVRE);
  await app.press('Back');
  expect(app.text('destination-eta')).toBe('7 min by road');
});

describe('arrive by', () => {
  test('is set by tapping, says when to leave at rest, and survives a restart', async () => {
    let app = await open('/', walkTo);
    await app.fix(LOUVRE);
    await plan(app, 'Set a time', '5 min later', '5 min later');
    app = await launch();
    await app.fix(LOUVRE);
    expect(app.text('destination-verdict')).toBe('12 min early for 14:50\nLeave by 14:10');
    expect(
      app.getByLabelText(
        'Hut, 2.5 km, north, 33 min, arriving 14:38, 12 min early for 14:50, Leave by 14:10',
      ),
    ).toBeTruthy();
  });

  test.each([
    [25, '8 min late for 14:30\nLeave now'],
    [35, '14:40 will be close\nLeave now'],
    [600, '9 h 27 min early for Thu 00:05\nLeave by 23:25'],
  ])('in %s min, of a walk of 33, reads %j', async (minutes, text) => {
    const app = await open('/', { ...walkTo, raw: deadlineIn(minutes) });
    await app.fix(LOUVRE);
    expect(app.text('destination-verdict')).toBe(text);
  });

  test('gives no verdict and no arrival from an old position', async () => {
    const app = await open('/', {
      ...walkTo,
      raw: deadlineIn(55),
      position: snapshotAt(LOUVRE, NOW - 600_000),
    });
    expect(['destination-verdict', 'destination-arrival'].map(app.text)).toEqual(['Arrive by 15:00', '--']);
  });

  test.each([
    ['on arrival', (app) => app.fix(offset(LOUVRE, 2480))],
    ['when well past', (app) => app.wait(66 * 60_000)],
    [
      'on a change of destination',
      async (app) => (await app.tap('destination-name'), app.press('Inn', 'radio')),
    ],
  ])('ends %s', async (_, act) => {
    const app = await open('/', { ...walkTo, raw: deadlineIn(5) });
    await app.fix(LOUVRE);
    await act(app);
    expect([app.texts('destination-verdict'), device.storage.data('ddf.journey').deadline]).toEqual([
      [],
      null,
    ]);
  });

  test('outlasts jitter at the edge of arriving, and a turn of the phone in its dialog', async () => {
    const app = await open('/', walkTo);
    await app.fix(offset(LOUVRE, 2422));
    await app.press('Arrive by and range');
    await app.press('Set a time');
    await app.resize(844, 390);
    await app.tap('dialog-confirm');
    await app.fix(offset(LOUVRE, 2426));
    expect(app.text('destination-verdict')).toMatch(/14:10/);
  });

  test('is not ended unasked by a look at another place’s compass', async () => {
    const app = await open('/place/inn', { ...walkTo, raw: deadlineIn(55) });
    await app.press('Compass');
    await app.tap('dialog-cancel');
    await app.press('Back');
    expect(app.text('destination-verdict')).toBe('Arrive by 15:00');
  });

  test('set beside the car, it serves as a parking meter', async () => {
    const app = await open('/', {
      places: [north('Car', 0, { isCar: true })],
      settings: { destinationId: 'car' },
    });
    await app.fix(LOUVRE);
    await plan(app, 'Set a time', '1 h later');
    await app.wait(20 * 60_000);
    await app.fix(offset(LOUVRE, 1000));
    expect(app.text('destination-verdict')).toMatch(/early for 15:10\nLeave by 14:54$/);
    await app.fix(LOUVRE);
    expect(app.texts('destination-verdict')).toEqual([]);
  });
});

describe('range', () => {
  const places = [north('A', 60_000), north('B', 70_000), north('C', 80_000)];
  const driveTo = (destinationId, leftM = 100_000) => ({
    places,
    settings: { destinationId },
    raw: rangeOf(leftM),
  });

  test.each([
    ['a', 'In range'],
    ['b', 'Range: Tight'],
    ['c', 'Out of range'],
  ])('with 100 km, the card for %s reads %s', async (id, text) => {
    const app = await open('/', driveTo(id));
    await app.fix(LOUVRE);
    expect([app.text('destination-range'), app.texts('place-range')]).toEqual([
      text,
      ['Tight', 'Out of range'],
    ]);
    await app.press('Walk', 'radio');
    expect([app.texts('destination-range'), app.texts('place-range')]).toEqual([[], []]);
  });

  test('is set with no destination, counts down whatever Reset does, and survives a restart', async () => {
    let app = await open('/speedometer');
    await app.fix(LOUVRE);
    await app.tap('speed-range');
    for (const name of ['Set the range', '50 more', '5 less']) await app.press(name);
    await app.tap('dialog-confirm');
    await travel(app, 0, 2500, 25);
    await app.tap('speed-reset');
    await travel(app, 2750, 4500, 25);
    expect(app.text('speed-range')).toMatch(/Range 140 km$/);
    await app.setAppState('background');
    app = await launch('/speedometer');
    await app.wait(300_000);
    await app.fix(offset(LOUVRE, 14_500));
    expect(app.text('speed-range')).toMatch(/Range 127 km$/);
  });

  test('time away counts at the detour factor, and after a long stretch it needs a tap', async () => {
    const app = await open('/', driveTo('a', 200_000));
    await app.fix(LOUVRE);
    await app.setAppState('background');
    await app.wait(30 * 60_000);
    await app.setAppState('active');
    await app.fix(offset(LOUVRE, 20_000));
    expect(app.text('destination-range')).toBe('Range ≤ 174 km');
    await plan(app, 'Set a time');
    expect(app.text('destination-range')).toBe('Range ≤ 174 km');
    await app.press('Confirm 174 km on the gauge');
    expect([app.text('destination-range'), app.texts('range-confirm')]).toEqual(['In range', []]);
  });

  test('set in a garage, it counts the way from the last position', async () => {
    const app = await open('/speedometer', { position: snapshotAt(LOUVRE, NOW - 600_000) });
    await app.tap('speed-range');
    await app.press('Set the range');
    await app.tap('dialog-confirm');
    await app.setAppState('background');
    await app.wait(14 * 60_000);
    await app.setAppState('active');
    await app.fix(offset(LOUVRE, 20_000));
    expect(app.text('speed-range')).toBe('Range 74 km');
  });

  test('confirmed while driving, straight after time away, it loses that time only once', async () => {
    const app = await open('/', driveTo('a', 200_000));
    await travel(app, 0, 250, 25);
    await app.setAppState('background');
    await app.wait(30 * 60_000);
    await app.setAppState('active');
    await travel(app, 40_250, 40_500, 25);
    await app.press('Confirm 147 km on the gauge');
    await travel(app, 40_750, 40_750, 25);
    await app.press('Arrive by and range');
    expect(app.text('range-value')).toBe('147 km');
  });

  test('a drive with the mode left on Walk makes it an upper bound', async () => {
    const app = await open('/', { ...driveTo('a'), settings: { destinationId: 'a', travelMode: 'walk' } });
    await travel(app, 0, 500, 25);
    await app.press('Car', 'radio');
    expect(app.text('destination-range')).toBe('Range ≤ 100 km');
  });

  test('a kill just after a tunnel does not give the tunnel back', async () => {
    let app = await open('/speedometer', { raw: rangeOf(100_000) });
    await travel(app, 0, 250, 25);
    await app.wait(390_000);
    await travel(app, 10_250, 10_500, 25);
    app = await launch('/speedometer');
    expect(app.text('speed-range')).toBe('Range 89 km');
  });

  test('gives no verdict from an old position, and lapses after a day', async () => {
    let app = await open('/', { ...driveTo('a'), position: snapshotAt(LOUVRE, NOW - 60_000) });
    expect([app.text('destination-range'), app.texts('place-range')]).toEqual(['Range 100 km', []]);
    jest.setSystemTime(NOW + 25 * 3_600_000);
    app = await launch();
    expect([app.texts('destination-range'), device.storage.data('ddf.journey').range]).toEqual([[], null]);
  });
});
