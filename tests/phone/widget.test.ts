import { widgetName } from '../../src/widget/identity.json';
import { failing } from '../support/fakeStorage';
import { AWKWARD_NAME, EIFFEL, LOUVRE, offset, place, snapshotAt } from '../support/samples';
import { drawOnIos, homeScreen } from './support/homeScreen';
import { device, install, isIos, launch, NOW, open, resetApp, storedPlaces } from './support/phoneApp';

const position = snapshotAt(LOUVRE, NOW - 3_600_000);
const tower = { places: [place('Tower')], position };

test('check 8: of six places in alphabetical order, the widget shows the first four', async () => {
  const places = ['Fox', 'Bay', 'elm', 'Dam', 'Ash', 'Cove'].map((name) => place(name));
  places.push(place('Abbey', EIFFEL, { showOnWidget: false }));
  await open('/', { places, position, settings: { widgetSort: 'alpha' } });
  expect(homeScreen().rows.map(({ texts }) => texts)).toEqual(
    ['Ash', 'Bay', 'Cove', 'Dam'].map((name) => [name, '3.2 km', 'W']),
  );
  expect([device.widget.name, homeScreen().header.texts]).toEqual([
    widgetName,
    ['Places', 'As of 6 Jan 13:05'],
  ]);
});

test('check 12: a deleted place leaves the widget, and its old link gives a message', async () => {
  let app = await open('/place/gone/edit', { places: [place('Gone'), place('Kept')] });
  const { link } = homeScreen().rows[0];
  await app.tap('delete-place');
  await app.tap('dialog-confirm');
  expect(homeScreen().names).toEqual(['Kept']);
  app = await launch(link);
  expect(app.has('This place is not saved here')).toBe(true);
});

test('from a cold start a row opens its place, and the header the list', async () => {
  await open('/', { places: [place(AWKWARD_NAME, EIFFEL, { id: 'a-1' })] });
  const { header, rows } = homeScreen();
  expect(rows).toEqual([{ link: 'distancefinder:///place/a-1', texts: [AWKWARD_NAME, '--', '--'] }]);
  expect((await launch(rows[0].link)).getByRole('heading', { name: AWKWARD_NAME })).toBeTruthy();
  expect((await launch(header.link)).texts('place-name')).toEqual([AWKWARD_NAME]);
});

test('it follows a visit, a setting and each stored position', async () => {
  const app = await open('/place/tower', { places: [place('Abbey'), place('Tower')], position });
  await app.press('Mark visited');
  expect(homeScreen().names).toEqual(['Tower', 'Abbey']);
  await app.visit('/settings');
  await app.press('Miles', 'radio');
  expect(homeScreen().rows[0].texts).toEqual(['Tower', '2.0 mi', 'W']);
  await app.fix(LOUVRE);
  await app.fix(offset(EIFFEL, -1609));
  await app.setAppState('background');
  expect(homeScreen().texts.slice(1, 5)).toEqual(['As of 6 Jan 14:05', 'Tower', '1.0 mi', 'N']);
});

test('distances from a coarse position are marked as approximate', async () => {
  await open('/', { ...tower, position: { ...position, accuracyM: 2000 } });
  expect(homeScreen().rows[0].texts).toEqual(['Tower', '≈ 3.2 km', 'W']);
});

test('once permission is withdrawn it shows names with --', async () => {
  await open('/', tower, { permission: 'denied' });
  expect(homeScreen().texts).toEqual(['Places', 'No position', 'Tower', '--', '--']);
});

test('with no places it gives a hint, in the language of the app and in both looks', async () => {
  await open('/', {}, { language: 'ja' });
  expect(homeScreen().texts[2]).toMatch(/場所を追加/);
  expect(JSON.stringify(homeScreen('light').tree)).toMatch(/4f46e5/i);
  expect(JSON.stringify(homeScreen('dark').tree)).toMatch(/818cf8/i);
});

test('with every place unticked it says where to choose some', async () => {
  await open('/', { places: [place('Tower', EIFFEL, { showOnWidget: false })] });
  expect(homeScreen().texts[2]).toBe('Choose places for the widget in Display settings.');
});

test('a long name is kept to one line', async () => {
  const name = 'W'.repeat(40);
  await open('/', { places: [place(name)] });
  expect(homeScreen().nodes.find(({ props }) => props.text === name).props).toMatchObject(
    isIos
      ? { modifiers: expect.arrayContaining([{ $type: 'lineLimit', limit: 1 }]) }
      : { maxLines: 1, truncate: 'END' },
  );
});

test.each([{ widgetFails: true }, { hasWidgetModule: false }])(
  'with %j a place is still saved',
  async (phone) => {
    const app = await open('/place/new?lat=1&lon=2', {}, phone);
    await app.type('input-name', 'Safe');
    await app.tap('save-place');
    expect([storedPlaces().length, app.texts('place-name'), device.widget]).toEqual([1, ['Safe'], null]);
  },
);

test('while the places cannot be read, the widget is left as it was', async () => {
  install(tower);
  device.storage.before = failing('read', 'ddf.places');
  await launch();
  expect(device.widget).toBeNull();
});

if (isIos) {
  test("the gallery's preview, which has no content, still draws", async () => {
    await open();
    expect(drawOnIos({})).toMatchObject({ type: 'TextView', props: { text: '--' } });
  });
} else {
  /** Android's periodic refresh: the bundle is loaded, but no screen is. */
  async function refreshHeadless() {
    resetApp();
    const register = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask');
    require('@/widget/host');
    await register.mock.calls[0][1]()({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1 });
  }

  test('a refresh with no app running draws from storage, writes nothing and starts no sensor', async () => {
    install(tower);
    await refreshHeadless();
    expect(homeScreen().rows[0].texts).toEqual(['Tower', '3.2 km', 'W']);
    device.permission = 'denied';
    await refreshHeadless();
    expect(homeScreen().rows[0].texts).toEqual(['Tower', '--', '--']);
    expect([device.storage.writes, device.watchesStarted]).toEqual([[], 0]);
  });

  test("a refresh leaves the widget alone when the places are a newer version's", async () => {
    install(tower);
    await refreshHeadless();
    device.storage.items.set('ddf.places', JSON.stringify({ version: 99, data: { places: [] } }));
    await refreshHeadless();
    expect(homeScreen().names).toEqual(['Tower']);
  });

  test('a row opens its place when the router has stopped waiting for the link, and only that once', async () => {
    install(tower, { launchUrl: 'distancefinder:///place/tower' });
    expect((await launch('/')).getPathname()).toBe('/place/tower');
    expect((await launch('/')).getPathname()).toBe('/');
  });
}
