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

test('from 359 to 1 is a turn of 2 degrees, with no render', async () => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  await app.face(359);
  const [before, commits] = [await app.rotation(), app.commits()];
  await app.face(1);
  expect([(await app.rotation()) - before, app.commits()]).toEqual([-2, commits]);
});

test.each([
  ['LANDSCAPE_RIGHT', 0],
  ['LANDSCAPE_LEFT', 180],
])('facing the target in %s, the arrow is up', async (orientation, topOfPhone) => {
  const app = await open('/', east);
  await app.fix(LOUVRE);
  await app.face(topOfPhone);
  device.orientation = orientation;
  await app.resize(844, 390);
  await app.wait(500);
  expect(upright(await app.rotation())).toBe(0);
});

test("Android's split screen, which its library reports as landscape, turns no arrow", async () => {
  const app = await open('/', east, { orientation: isIos ? 'PORTRAIT_UP' : 'LANDSCAPE_RIGHT' });
  await app.fix(LOUVRE);
  await app.face(90);
  expect(await app.rotation()).toBe(0);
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
