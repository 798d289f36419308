/** What a phone does around the app: the start, Back, the keyboard and links. */
import { place } from '../support/samples';
import { device, install, isIos, launch, open, storedPlaces } from './support/phoneApp';

const tower = { places: [place('Tower')] };

function holdSettings() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  device.storage.before = (_, key) => (key === 'ddf.settings' ? held : undefined);
  return release;
}

test('the splash screen stays until the stored language and theme are on screen', async () => {
  install({ settings: { language: 'ja', appearance: 'dark' } });
  const release = holdSettings();
  const app = await launch();
  expect(device.isSplashUp).toBe(true);
  await app.perform(release);
  expect([device.isSplashUp, app.has('Places')]).toEqual([false, false]);
});

test('settings that never come hold the splash screen for only a second', async () => {
  install();
  holdSettings();
  const app = await launch();
  await app.wait(1000);
  expect([device.isSplashUp, app.has('Places')]).toEqual([false, true]);
});

/** Android's Back, or the swipe that iOS's native stack reports as cancelled while the page is guarded. */
function goBack(app) {
  if (!isIos) return app.hardwareBack();
  const page = app.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = page.props;
  const report = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  return app.perform(() => report({ nativeEvent: { dismissCount: 1 } }));
}

test('going back from a half-filled form asks first, and keeps the text unless told otherwise', async () => {
  const app = await open('/', tower);
  await app.visit('/place/new');
  await app.type('input-name', 'Half');
  await goBack(app);
  await app.tap('dialog-cancel');
  expect([app.getPathname(), app.getByTestId('input-name').props.value]).toEqual(['/place/new', 'Half']);
  await goBack(app);
  await app.tap('dialog-confirm');
  expect([app.getPathname(), storedPlaces().length]).toEqual(['/', 1]);
});

test('going back from an untouched form asks nothing', async () => {
  const app = await open('/', tower);
  await app.visit('/place/new');
  await goBack(app);
  expect([app.getPathname(), app.queryByTestId('dialog-confirm')]).toEqual(['/', null]);
});

test("going back from a widget's cold link leads to the list", async () => {
  const app = await open('distancefinder:///place/tower', tower);
  await goBack(app);
  expect([app.getPathname(), app.texts('place-name')]).toEqual(['/', ['Tower']]);
});

test('a second tap on a row while its page slides in opens no second page', async () => {
  const app = await open('/', tower);
  const row = app.getByTestId('place-row');
  await app.perform(() => [row, row].forEach((node) => app.fireEvent.press(node)));
  expect(app.getPathname()).toBe('/place/tower');
  await goBack(app);
  expect(app.getPathname()).toBe('/');
});

test("the keyboard takes the home bar's room, and in landscape the Save bar's too", async () => {
  const app = await open('/place/new', {}, { homeBarHeight: 21 });
  const { StyleSheet } = require('react-native');
  const room = () => [
    StyleSheet.flatten(app.getByTestId('page').props.style).paddingBottom,
    app.queryByTestId('save-place') !== null,
  ];
  await app.setKeyboard(true);
  expect(room()).toEqual([0, true]);
  await app.rotateScreen(90);
  expect(room()).toEqual([0, false]);
  await app.setKeyboard(false);
  expect(room()).toEqual([21, true]);
});
