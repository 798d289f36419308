import { LOUVRE, place } from '../support/samples';
import { device, isIos, launch, open } from './support/phoneApp';

const tower = { places: [place('Tower')] };

test('the one watch asks for navigation accuracy each second, with no distance filter', async () => {
  const app = await open();
  for (const path of ['/speedometer', '/compass', '/map']) await app.visit(path);
  expect([...device.watches].map(({ options }) => options)).toMatchObject([
    { accuracy: 6, timeInterval: 1000, distanceInterval: 0 },
  ]);
});

test('no sensor runs in the background, and the position is old on return', async () => {
  const app = await open('/', tower);
  await app.drive([20]);
  await app.setAppState('background');
  expect([device.watches.size, device.headingWatches.size, device.awakeTags.size]).toEqual([0, 0, 0]);
  await app.wait(601_000);
  await app.setAppState('active');
  expect([app.text('gps-badge'), app.text('header-speed')]).toEqual(['Position 10 min old', '--']);
  expect(device.watches.size).toBe(1);
});

test('the warning vibrates once, and driving writes to storage once in 30 s', async () => {
  const app = await open('/speedometer', { settings: { warnAboveKmh: 50 } });
  // The start has written the settings' spare copy.
  device.storage.writes.length = 0;
  await app.drive([49, 51, 50, ...Array(26).fill(51)].map((kmh) => kmh / 3.6));
  expect([device.vibrations, device.storage.writes]).toEqual([1, ['ddf.position']]);
});

test('the screen stays awake on the speedometer, and on the list only while travelling', async () => {
  const app = await open();
  const awake = [device.awakeTags.size];
  for (const step of [
    () => app.visit('/speedometer'),
    () => app.visit('/settings'),
    () => app.press('Back'),
    () => app.press('Back'),
    () => app.drive([10]),
    () => app.wait(181_000),
  ]) {
    await step();
    awake.push(device.awakeTags.size);
  }
  expect(awake).toEqual([0, 1, 0, 1, 0, 1, 0]);
});

test('permission withdrawn mid-drive blanks the figures and erases the stored position', async () => {
  const app = await open('/', tower);
  await app.drive([20, 20]);
  device.permission = 'denied';
  await app.wait(7000);
  expect([app.text('place-distance'), app.text('header-speed')]).toEqual(['--', '--']);
  expect([app.has(/permission is denied/), device.storage.items.has('ddf.position')]).toEqual([true, false]);

  device.permission = 'granted';
  await app.setAppState('background');
  await app.setAppState('active');
  await app.fix(LOUVRE);
  expect([app.text('place-distance'), device.prompts]).toEqual(['3.2 km', 0]);
});

test('leaving and returning at once leaves one watch of each kind, and leaving at once leaves none', async () => {
  const app = await open();
  const flick = (...states) =>
    app.perform(() =>
      states.forEach((state) => device.appStateListeners.forEach((listener) => listener(state))),
    );
  await flick('background', 'active', 'background', 'active');
  expect([device.watches.size, device.headingWatches.size]).toEqual([1, 1]);
  await flick('background', 'active', 'background');
  expect([device.watches.size, device.headingWatches.size, device.motionListeners.size]).toEqual([0, 0, 0]);
});

if (!isIos) {
  test('once "Only this time" has lapsed the next launch asks again, and after a refusal none does', async () => {
    const lapse = (answerToPrompt) =>
      Object.assign(device, { permission: 'denied', canAskAgain: true, answerToPrompt });
    await (await open('/', tower)).fix(LOUVRE);
    lapse('granted');
    let app = await launch();
    expect([device.prompts, app.text('place-distance')]).toEqual([1, '3.2 km']);

    lapse('denied');
    app = await launch();
    await app.setAppState('background');
    await app.setAppState('active');
    app = await launch();
    expect([device.prompts, app.has(/permission is denied/)]).toEqual([2, true]);
  });
}

test('location switched off has its own banner and remedy', async () => {
  const app = await open('/', tower, { isLocationOn: false });
  await app.press('Switch it on');
  expect(device.opened).toEqual([isIos ? 'app settings' : 'android.settings.LOCATION_SOURCE_SETTINGS']);
});

test('approximate location has its own banner, and still gives distances', async () => {
  const app = await open('/', tower, { isApproximate: true });
  await app.fix(LOUVRE, { accuracy: 2000 });
  expect([app.has(/Precise location is off/), app.text('place-distance')]).toEqual([true, '3.2 km']);
});

test('a watch that ends with an error is started again', async () => {
  const app = await open();
  await app.perform(() => device.watches.forEach(({ onError }) => onError('Location unknown')));
  await app.wait(6000);
  await app.fix(LOUVRE, { speed: 20 });
  expect([device.watchesStarted, device.watches.size, app.text('header-speed')]).toEqual([2, 1, '72']);
});
