import { LOUVRE, offset, place } from '../support/samples';
import { device, isIos, open } from './support/phoneApp';

const east = { places: [place('East', offset(LOUVRE, 0, 5000))] };
const NORTH_UP = 'Arrows: north is up';
const upright = (degrees) => ((degrees % 360) + 360) % 360;

test('in a magnetic car mount the course beats the compass', async () => {
  const app = await open('/', east);
  await app.face(200);
  await app.fix(LOUVRE, { speed: 20, course: 90 });
  expect([upright(await app.rotation()), app.text('place-direction')]).toEqual([0, 'E']);
});

test('with no sensor the arrow follows the course, and at rest it is north-up and says so', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE, { speed: 5, course: 0 });
  expect([await app.rotation(), app.has(NORTH_UP)]).toEqual([90, false]);
  await app.fix(LOUVRE, { speed: 2, course: 90 });
  expect(await app.rotation()).toBe(0);
  await app.fix(LOUVRE, { speed: 0.2, course: 90 });
  expect([await app.rotation(), app.has(NORTH_UP)]).toEqual([90, true]);
});

test('from 357 to 3 is a turn of 6 degrees, with no render', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  await app.face(357);
  const [before, commits] = [await app.rotation(), app.commits()];
  await app.face(3);
  expect([(await app.rotation()) - before, app.commits()]).toEqual([-6, commits]);
});

test('a sway too small to see is not drawn, and a slow turn ends within 2 degrees of true', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  await app.face(1);
  expect(await app.rotation()).toBe(90);
  for (let heading = 2; heading < 12; heading += 0.7) {
    await app.face(heading);
    expect(Math.abs((await app.rotation()) - (90 - heading))).toBeLessThanOrEqual(2);
  }
});

test('a page that was covered while the user turned shows the new direction', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  await app.visit('/settings');
  await app.face(60);
  await app.press('Back');
  expect(await app.rotation()).toBe(30);
});

test("with no sensor the arrow follows a walker's steady course, and time alone does not make it steady", async () => {
  const app = await open('/', east);
  const step = (metres) => app.fix(offset(LOUVRE, 0, metres), { speed: 1.2, course: 90 });
  await step(0);
  await app.wait(2500);
  expect(app.has(NORTH_UP)).toBe(true);
  await step(3);
  await app.wait(1000);
  await step(4.2);
  expect([await app.rotation(), app.has(NORTH_UP)]).toEqual([0, false]);
});

test('facing the target in either landscape, the arrow is up, and no motion sensor is left running', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  for (const rotationDeg of [90, 270]) {
    await app.face(upright(90 - rotationDeg));
    await app.rotateScreen(rotationDeg);
    expect([upright(await app.rotation()), device.motionListeners.size]).toEqual([0, 0]);
  }
});

const WIDE = { width: 844, height: 390 };

if (isIos) {
  test('launched in landscape, north is up until the screen has turned once', async () => {
    const saved = { ...east, settings: { destinationId: 'east' } };
    const app = await open('/compass', saved, { rotationDeg: 90, screen: WIDE });
    await app.fix(LOUVRE);
    await app.face(30);
    expect([await app.rotation('compass-needle'), app.has(/Rotate the screen once/)]).toEqual([90, true]);
    await app.rotateScreen(0);
    expect([await app.rotation('compass-needle'), app.has(/Rotate the screen/)]).toEqual([60, false]);
  });

  /** The stream is over after its error. */
  const failHeading = (app) =>
    app.perform(() => {
      const watches = [...device.headingWatches];
      device.headingWatches.clear();
      watches.forEach(({ onError }) => onError?.('Heading unavailable'));
    });

  test('after a heading error the needle stops claiming a direction, and comes back by itself', async () => {
    const app = await open('/compass');
    await app.face(30);
    await failHeading(app);
    expect([await app.rotation('compass-needle'), app.has(/compass has stopped/)]).toEqual([0, true]);
    await app.wait(3000);
    await app.face(50);
    expect([await app.rotation('compass-needle'), app.has(/has stopped/)]).toEqual([-50, false]);
    expect(device.headingWatches.size).toBe(1);
  });

  test('an error before any heading is a missing sensor, and is not retried in the background', async () => {
    const app = await open('/compass');
    await failHeading(app);
    expect(app.has('Compass not available on this device')).toBe(true);
    await app.setAppState('background');
    await app.wait(5000);
    expect(device.headingWatches.size).toBe(0);
  });
} else {
  test.each([
    ['launched in landscape', { rotationDeg: 90, screen: WIDE }],
    ['in split screen', { window: { width: 390, height: 380 } }],
    ['on a tablet built as landscape', { screen: { width: 1280, height: 800 } }],
    ['on that tablet held upright', { rotationDeg: 270, screen: { width: 800, height: 1280 } }],
  ])('facing the target %s, the arrow is up', async (_, phone) => {
    const app = await open('/', east, phone);
    await app.fix(LOUVRE);
    await app.face(upright(90 - device.rotationDeg));
    expect(upright(await app.rotation())).toBe(0);
  });
}

test.each([{ permission: 'denied' }, { isLocationOn: false }])(
  'with %j the compass has no needle, and says that it cannot show direction',
  async (phone) => {
    const app = await open('/compass', {}, phone);
    await app.wait(4000);
    expect(app.queryByTestId('compass-needle', { includeHiddenElements: true })).toBeNull();
    expect([app.has(/cannot show direction/), app.has('North'), app.has(/not available/)]).toEqual([
      true,
      false,
      false,
    ]);
  },
);

test('what the compass said is forgotten when the app is left', async () => {
  const app = await open('/compass');
  await app.face(-1, { magHeading: 40, accuracy: 0 });
  await app.setAppState('background');
  await app.setAppState('active');
  await app.wait(2500);
  expect([await app.rotation('compass-needle'), app.has(/Calibrate|magnetic north/)]).toEqual([0, false]);
  await app.wait(500);
  expect(app.has(/not available/)).toBe(true);
  await app.setAppState('background');
  await app.setAppState('active');
  expect(app.has(/not available/)).toBe(false);
});

test('a negative true heading is a direction on Android and unknown on iOS; -1 is unknown on both', async () => {
  const app = await open('/compass', { ...east, settings: { destinationId: 'east' } });
  await app.fix(LOUVRE);
  await app.face(-10, { magHeading: 5 });
  expect(await app.rotation('compass-needle')).toBe(isIos ? 85 : 100);
  await app.face(-1, { magHeading: 5 });
  expect([await app.rotation('compass-needle'), app.has(/magnetic north/)]).toEqual([85, true]);
  expect(device.headingWatches.size).toBe(1);
});

test('the compass shows north with no target, and says when the sensor is missing or poor', async () => {
  const app = await open('/compass');
  await app.wait(3000);
  expect([app.has('North'), app.has('Compass not available on this device')]).toEqual([true, true]);
  await app.face(30, { accuracy: 1 });
  await app.wait(2000);
  expect([app.has(/not available/), app.has(/Calibrate/)]).toEqual([false, true]);
  expect(await app.rotation('compass-needle')).toBe(-30);
});
