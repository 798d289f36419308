import { EIFFEL, LOUVRE, offset, place, plannedDrive } from '../support/samples';
import { homeScreen } from './support/homeScreen';
import { device, launch, NOW, open, storedPlaces } from './support/phoneApp';

const JAPANESE = { language: 'ja-JP' };

test('checks 1 to 3, 7, 10 and 12 in Japanese, with the place as the destination', async () => {
  const app = await open('/', {}, JAPANESE);
  expect(['まだ場所がありません', '場所を追加', 'ここに駐車'].map(app.has)).toEqual([true, true, true]);
  await app.fix(LOUVRE, { speed: 20 });
  await app.tap('add-place');
  await app.tap('tab-coordinates');
  await app.type('input-lat', '48.8584, 2.2945');
  await app.type('input-name', '塔');
  await app.tap('save-place');
  expect(['place-distance', 'place-direction'].map(app.text)).toEqual(['3.2 km', '西']);

  await app.press('スピードメーター');
  await app.press('目的地を選ぶ');
  await app.press('塔', 'radio');
  expect(['speed-value', 'speed-max', 'destination-distance'].map(app.text)).toEqual(['72', '72', '3.2 km']);
  await app.press('戻る');
  await app.visit('/settings');
  await app.press('マイル', 'radio');
  await app.press('戻る');
  expect(['place-distance', 'destination-distance'].map(app.text)).toEqual(['2.0 mi', '2.0 mi']);

  await app.press('徒歩', 'radio');
  await app.fix(offset(EIFFEL, 2500));
  expect(['place-eta', 'destination-eta'].map(app.text)).toEqual(['33分', '33分']);

  for (const id of ['place-row', 'edit-place', 'delete-place', 'dialog-confirm']) await app.tap(id);
  expect([app.texts('place-name'), app.texts('destination-card'), homeScreen().names]).toEqual([[], [], []]);
});

test('checks 4, 5 and 6 in Japanese', async () => {
  const geocode = async () => [{ latitude: 35.6586, longitude: 139.7454 }];
  const app = await open(
    '/place/new',
    { places: [place('車', EIFFEL, { isCar: true })] },
    { ...JAPANESE, geocode },
  );
  await app.fix(LOUVRE);
  await app.type('input-address', '芝公園4丁目');
  await app.tap('search-address');
  await app.press(/^芝公園4丁目/, 'radio');
  await app.type('input-name', '塔');
  await app.tap('save-place');

  device.geocode = () => Promise.reject({ code: 'ERR_GEOCODING_NETWORK' });
  await app.tap('add-place');
  await app.type('input-address', '芝公園4丁目');
  await app.tap('search-address');
  expect(app.has('住所の検索には通信が必要です')).toBe(true);
  for (const id of ['tab-current', 'take-position']) await app.tap(id);
  await app.type('input-name', 'ここ');
  for (const id of ['save-place', 'park-here', 'dialog-confirm']) await app.tap(id);
  expect(storedPlaces()).toMatchObject([
    { address: '芝公園4丁目', lat: 35.6586 },
    { name: 'ここ', ...LOUVRE },
    { isCar: true, ...LOUVRE },
  ]);
});

test('checks 8, 9 and 11 in Japanese', async () => {
  const places = [...'かあおいえう'].map((name, manualOrder) =>
    place(name, EIFFEL, { id: name, manualOrder }),
  );
  const settings = { mainSort: 'manual', widgetSort: 'alpha' };
  let app = await open('/settings/display', { places, settings }, { ...JAPANESE, permission: 'denied' });
  await app.press('おを先頭へ移動');
  app = await launch();
  expect([homeScreen().names.join(''), app.texts('place-name').join('')]).toEqual([
    'あいうえ',
    'おかあいえう',
  ]);
  expect([app.has(/位置情報が許可されていない/), app.texts('place-distance')[0]]).toEqual([true, '--']);
});

test('the card’s verdicts in Japanese', async () => {
  const app = await open(
    '/',
    { places: [place('Cabin', offset(LOUVRE, 70_000))], ...plannedDrive('cabin', NOW - 1000) },
    JAPANESE,
  );
  await app.fix(LOUVRE, { speed: 20 });
  expect(['destination-verdict', 'destination-range'].map(app.text)).toEqual([
    '17:05より1時間52分早い',
    '航続に余裕なし',
  ]);
});
