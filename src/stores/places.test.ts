import { describe, expect, test, vi } from 'vitest';

import formatOne from '../../tests/fixtures/format-1.json';
import { createFakeStorage, failing, LOST_FILE, never, wait } from '../../tests/support/fakeStorage';
import { EIFFEL, LOUVRE, offset, place, scatter, serialized } from '../../tests/support/samples';
import { CAR_WORDS, given, KEY, launch, pass } from '../../tests/support/storedApp';

const TWENTY = scatter(20);
const COPIES = [KEY, `${KEY}.saved`, `${KEY}.spare`];
const keysOf = (storage) => [...storage.items.keys()].sort();
const aside = (storage) =>
  keysOf(storage).flatMap((key) => (key.includes('.damaged.') ? storage.data(key).fragments : []));
const everything = (storage) => [...storage.items.values()].join();
const withNotes = (count, letter) => scatter(count).map((each) => ({ ...each, note: letter.repeat(200) }));

describe('with 20 places stored', () => {
  const text = serialized(TWENTY);

  test('a failed read overwrites nothing, and what was added meanwhile outlives a restart and is merged', async () => {
    const storage = createFakeStorage({ [KEY]: text });
    storage.before = failing('read');
    let app = await launch(storage);
    app.addPlace(given('Meanwhile'));
    await pass();
    expect([app.state().fault, app.names(), storage.items.get(KEY)]).toEqual([
      'unreadable',
      ['Meanwhile'],
      text,
    ]);

    app = await launch(storage);
    storage.before = () => {};
    await app.placesJournal.retry();
    expect(app.state().fault).toBeNull();
    expect(storage.data(KEY)).toEqual([
      ...TWENTY,
      expect.objectContaining({ name: 'Meanwhile', manualOrder: 20 }),
    ]);
    expect(keysOf(storage)).toEqual(COPIES);
  });

  test('a read that takes 10 s is reported, and a place added during it is merged', async () => {
    const storage = createFakeStorage({ [KEY]: text });
    storage.before = (call, key) => call === 'read' && key === KEY && wait(10_000);
    const app = await launch(storage);
    app.addPlace(given('Meanwhile'));
    await pass(3000);
    expect([app.state().fault, app.names(), storage.items.get(KEY)]).toEqual(['slow', ['Meanwhile'], text]);
    await pass(7000);
    expect([app.state().fault, app.names().length]).toEqual([null, 21]);
    await pass(10_000);
    expect(storage.data(KEY)).toHaveLength(21);
  });

  test('of text cut short, every record before the cut is rescued and the rest is kept', async () => {
    const storage = createFakeStorage({ [KEY]: text.slice(0, -50) });
    const app = await launch(storage);
    expect(app.state()).toMatchObject({ damage: 'new', value: TWENTY.slice(0, 19) });
    expect(aside(storage)).toEqual([JSON.stringify(TWENTY[19]).slice(0, -48)]);
  });

  test.each([text.slice(0, 900), '', '\0\0\0', 'null', serialized({})])(
    'the spare copy mends damage %#',
    async (damaged) => {
      const storage = createFakeStorage({ [KEY]: damaged, [`${KEY}.spare`]: text });
      expect((await launch(storage)).state()).toMatchObject({ damage: 'new', value: TWENTY });
      expect(storage.items.get(KEY)).toBe(text);
    },
  );

  test('the spare copy serves when iOS has forgotten the key', async () => {
    expect((await launch(createFakeStorage({ [`${KEY}.spare`]: text }))).state().value).toEqual(TWENTY);
  });

  test('one bad record costs no other, and is kept', async () => {
    const bad = serialized([{ ...place('Bad'), lat: 'north' }, null, ...TWENTY]);
    const storage = createFakeStorage({ [KEY]: bad });
    expect((await launch(storage)).state()).toMatchObject({ damage: 'new', value: TWENTY });
    expect(aside(storage)).toEqual([JSON.stringify({ ...place('Bad'), lat: 'north' }), 'null']);
  });

  test('damaged text is not replaced while its copy cannot be written', async () => {
    const storage = createFakeStorage({ [KEY]: text.slice(0, -50) });
    storage.before = (call, key) => key.includes('.damaged.') && failing('write')(call, key);
    (await launch(storage)).addPlace(given('New'));
    await pass(30_000);
    expect(storage.items.get(KEY)).toBe(text.slice(0, -50));
  });

  test.each([serialized(TWENTY, 2), serialized(TWENTY, 2).slice(0, 500)])(
    'a newer version is left untouched %#',
    async (newer) => {
      const storage = createFakeStorage({ [KEY]: newer });
      (await launch(storage)).addPlace(given('Meanwhile'));
      await pass();
      const app = await launch(storage);
      expect([app.state().fault, app.names(), storage.items.get(KEY)]).toEqual([
        'newer',
        ['Meanwhile'],
        newer,
      ]);
    },
  );

  test.each([
    ['fails', failing('write')],
    ['fails for the list alone', failing('write', KEY)],
    ['stalls', (call) => call === 'write' && wait(5000)],
  ])('a write that %s is reported, and lands later', async (_, before) => {
    const storage = createFakeStorage({ [KEY]: text });
    const app = await launch(storage);
    storage.before = before;
    app.addPlace(given('New'));
    await pass(2500);
    expect([app.state().fault, storage.items.get(KEY)]).toEqual(['unwritten', text]);
    storage.before = () => {};
    await pass(10_000);
    expect([app.state().fault, storage.data(KEY).length]).toEqual([null, 21]);
  });
});

test('a car spot that could not be read is not replaced unasked, and is named as an earlier one', async () => {
  const storage = createFakeStorage({ [KEY]: serialized([place('Parked car', EIFFEL, { isCar: true })]) });
  storage.before = failing('read');
  const app = await launch(storage);
  app.parkCar(LOUVRE, CAR_WORDS);
  storage.before = () => {};
  await pass(10_000);
  expect(storage.data(KEY)).toMatchObject([
    { name: 'Earlier: Parked car', isCar: false },
    { name: 'Parked car', isCar: true },
  ]);
});

test('two tabs keep each other’s places', async () => {
  const storage = createFakeStorage();
  const [one, two] = [await launch(storage), await launch(storage, { isSecondTab: true })];
  for (const [tab, name] of [
    [one, 'A'],
    [two, 'B'],
    [one, 'C'],
  ]) {
    tab.addPlace(given(name));
    await pass(5);
  }
  expect(storage.data(KEY).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
});

test.each([
  ['2,000 places', 'n', 2000],
  ['1.8 MB', '🚗', 1500],
])('past %s a place is refused and nothing is lost', async (_, letter, count) => {
  const note = letter.repeat(200);
  const storage = createFakeStorage({
    [KEY]: serialized(scatter(count - 1).map((each) => ({ ...each, note }))),
  });
  const app = await launch(storage);
  let added = 0;
  while (app.addPlace(given('More', note))) added += 1;
  await pass();
  expect(added).toBeGreaterThan(0);
  expect(storage.data(KEY)).toHaveLength(count - 1 + added);
  expect(storage.data(KEY).length).toBeLessThanOrEqual(2000);
  expect(Buffer.byteLength(storage.items.get(KEY))).toBeLessThan(1_801_000);
  const used = storage
    .data(KEY)
    .map((each) => ({ ...each, showOnMain: false, lastVisitedAt: each.createdAt }));
  expect((await launch(createFakeStorage(), { isSecondTab: true })).addPlaces(used)).toBe(true);
  app.removePlace('p0');
  expect(app.addPlace(given('Fits again'))).toBe(true);
});

test('format 1 opens whole', async () => {
  const storage = createFakeStorage(
    Object.fromEntries(Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const app = await launch(storage);
  const { settingsJournal, useSettingsStore } = await import('./settings');
  const { loadLastPosition } = await import('@/services/storage/lastPosition');
  await settingsJournal.retry();
  const [home, cache, car] = formatOne[KEY].data;
  expect(app.state()).toEqual({
    value: [home, { ...cache, visitCount: 2 }, car],
    isLoaded: true,
    fault: null,
    damage: null,
  });
  expect(useSettingsStore.getState().value).toMatchObject(formatOne['ddf.settings'].data);
  expect(await loadLastPosition()).toMatchObject({
    ...LOUVRE,
    accuracyM: 8,
    speedMps: null,
    timeMs: Date.parse('2027-01-06T08:30:00Z'),
  });
});

describe('the copies heal', () => {
  const text = serialized(TWENTY);

  test.each([
    [KEY, `${KEY}.spare`],
    [`${KEY}.spare`, KEY],
  ])('iOS forgets %s, and on a later launch %s', async (...keys) => {
    const storage = createFakeStorage({ [KEY]: text, [`${KEY}.spare`]: text });
    await launch(storage);
    for (const key of keys) {
      storage.before = (call, name) => {
        if (call !== 'read' || name !== key) return;
        storage.before = () => {};
        throw LOST_FILE;
      };
      const app = await launch(storage);
      await pass(10_000);
      expect([app.state().value, storage.items.get(key)]).toEqual([TWENTY, text]);
    }
  });

  test('a corrupt spare is rewritten at launch', async () => {
    const storage = createFakeStorage({
      [KEY]: text,
      [`${KEY}.spare`]: '\0',
      [`${KEY}.saved`]: serialized(true),
    });
    await launch(storage);
    expect(storage.items.get(`${KEY}.spare`)).toBe(text);
  });

  test('the loss of both is told on every launch until it is acknowledged', async () => {
    const storage = createFakeStorage({ [KEY]: text });
    await launch(storage);
    [KEY, `${KEY}.spare`].forEach((key) => storage.items.delete(key));
    await launch(storage);
    const app = await launch(storage);
    expect(app.state().damage).toBe('new');
    await app.placesJournal.resolveDamage('keep');
    expect((await launch(storage)).state().damage).toBe('kept');
  });
});

describe('damaged text', () => {
  const text = serialized(TWENTY);
  const withBad = serialized([{ ...place('Bad'), lat: 'north' }, ...TWENTY]);
  const doomed = TWENTY[19];

  test.each([
    ['one bad record', { [KEY]: withBad }],
    ['a cut in that very place', { [KEY]: text.slice(0, -50), [`${KEY}.spare`]: text }],
    ['a whole copy kept by 1.0.0', { [KEY]: text, [`${KEY}.damaged.1-a`]: withBad }],
  ])('after %s, a deleted place is in no key', async (_, items) => {
    const storage = createFakeStorage(items);
    (await launch(storage)).removePlace(doomed.id);
    await pass();
    expect(storage.data(KEY)).toHaveLength(19);
    expect(everything(storage)).not.toContain(String(doomed.lat));
  });

  test('garbling in the middle costs one record', async () => {
    const storage = createFakeStorage({ [KEY]: text.replace('"p5"', '\0') });
    expect((await launch(storage)).state().value).toEqual(TWENTY.filter(({ id }) => id !== 'p5'));
  });

  test('what 1.0.0 could not read stays, until the user erases it', async () => {
    const storage = createFakeStorage({
      [KEY]: serialized(TWENTY.slice(0, 18)),
      [`${KEY}.damaged.1-a`]: withBad,
      [`${KEY}.damaged.2-b`]: text.replace('"p18"', '\0'),
    });
    const app = await launch(storage);
    expect(app.state().damage).toBe('kept');
    expect(aside(storage)).toEqual(
      ['Bad', TWENTY[18].name, TWENTY[19].name].map((name) => expect.stringContaining(name)),
    );
    await app.placesJournal.resolveDamage('erase');
    expect([app.state().damage, keysOf(storage)]).toEqual([null, COPIES]);
  });

  test('a full list damaged twice leaves room to go on saving', async () => {
    const full = serialized(withNotes(1500, '🚗'));
    const storage = createFakeStorage({
      [KEY]: full,
      [`${KEY}.spare`]: full,
      [`${KEY}.damaged.1-a`]: full.slice(0, -9),
    });
    for (const junk of 'xy') {
      storage.items.set(KEY, junk.repeat(1_800_000));
      await launch(storage);
    }
    const app = await launch(storage);
    for (let i = 0; i < 300; i += 1) app.removePlace(`p${i}`);
    await pass();
    expect([app.state().fault, storage.data(KEY).length, storage.items.size]).toEqual([null, 1200, 4]);
    expect(aside(storage).join('').length).toBeLessThanOrEqual(100_000);
  });

  test('a change that is cut short gets a notice, and its text is set aside', async () => {
    const cut = serialized({ kind: 'add', place: place('Half'), replaces: null }).slice(0, 90);
    const storage = createFakeStorage({ [KEY]: text, [`${KEY}.change.001-a`]: cut });
    expect((await launch(storage)).state()).toMatchObject({ damage: 'new', value: TWENTY });
    expect([aside(storage), keysOf(storage).join()]).toEqual([[cut], expect.not.stringContaining('change')]);
  });

  test('a long change that iOS forgets gets a notice', async () => {
    const change = `${KEY}.change.001-a`;
    const storage = createFakeStorage({ [change]: serialized({ kind: 'addMany', places: TWENTY }) });
    storage.before = failing('read', change, LOST_FILE);
    const app = await launch(storage);
    storage.before = () => {};
    await pass(10_000);
    expect(app.state().damage).toBe('new');
  });
});

describe.each([
  ['read', KEY],
  ['read', ''],
  ['write', KEY],
  ['write', '.change.'],
])('one %s of "%s" that never returns', (kind, part) => {
  async function hang() {
    const storage = createFakeStorage({ [KEY]: serialized(TWENTY) });
    storage.before = (call, key) => {
      if (call !== kind || !key.includes(part)) return;
      storage.before = () => {};
      return never();
    };
    const app = await launch(storage);
    for (const name of ['One', 'Two']) {
      app.addPlace(given(name));
      await pass(2500);
    }
    return { storage, app };
  }

  test('is tried again on Retry', async () => {
    const { storage, app } = await hang();
    void app.placesJournal.retry();
    await pass();
    expect([app.state().fault, storage.data(KEY).length, keysOf(storage)]).toEqual([null, 22, COPIES]);
  });

  test('is tried again unasked', async () => {
    const { storage } = await hang();
    await pass(30_000);
    expect(storage.data(KEY)).toHaveLength(22);
  });

  test('loses no later addition when the app is killed', async () => {
    expect((await launch((await hang()).storage)).names()).toContain('Two');
  });
});

test('a write that was given up and lands late undoes nothing', async () => {
  const storage = createFakeStorage();
  const app = await launch(storage);
  storage.before = (call, key) => call === 'write' && key === KEY && wait(60_000);
  app.addPlace(given('One'));
  await pass();
  storage.before = () => {};
  app.addPlace(given('Two'));
  await pass(61_000);
  expect((await launch(storage)).names()).toEqual(['One', 'Two']);
});

test.each([false, true])(
  'the later spot wins after the clock is set back (killed again: %s)',
  async (isKilled) => {
    const storage = createFakeStorage({ [KEY]: serialized(TWENTY) });
    storage.before = (call, key) => call === 'read' && (key === KEY ? never() : wait(500));
    (await launch(storage)).parkCar(EIFFEL, CAR_WORDS);
    await pass(1000);
    vi.setSystemTime(Date.now() - 3_600_000);
    let app = await launch(storage);
    app.parkCar(LOUVRE, CAR_WORDS);
    await pass(1500);
    storage.before = () => {};
    if (isKilled) app = await launch(storage);
    await app.placesJournal.retry();
    await pass();
    expect(storage.data(KEY).slice(20)).toMatchObject([
      { ...EIFFEL, name: 'Earlier: Parked car', isCar: false },
      { ...LOUVRE, name: 'Parked car', isCar: true },
    ]);
  },
);

test.each([
  ['2,000 places', withNotes(2000, 'n')],
  ['1.8 MB', withNotes(1600, '🚗')],
])('with %s saved, parking, hiding and moving still work', async (_, places) => {
  const storage = createFakeStorage({ [KEY]: serialized(places) });
  const app = await launch(storage);
  app.parkCar(LOUVRE, CAR_WORDS);
  const results = [
    app.editPlace('p0', { showOnMain: false, ...offset(LOUVRE, 1 / 3) }),
    app.addPlace(given('More')),
  ];
  await pass();
  expect(results).toEqual([true, false]);
  expect([storage.data(KEY)[0].showOnMain, storage.data(KEY).at(-1).isCar]).toEqual([false, true]);
});

test('a full list arrives in one change, all or none, wherever the app is killed', async () => {
  const counts = new Set();
  for (let calls = 0; calls < 6; calls += 1) {
    const storage = createFakeStorage({ [`${KEY}.damaged.1-a`]: '🚗'.repeat(100_000) });
    const app = await launch(storage);
    let left = calls;
    storage.before = (call) => call === 'write' && (left -= 1) < 0 && never();
    expect(app.addPlaces(withNotes(1500, '🚗'))).toBe(true);
    await pass();
    storage.before = () => {};
    const { value, fault } = (await launch(storage)).state();
    counts.add(`${value.length} ${fault}`);
  }
  expect([...counts]).toEqual(['0 null', '1500 null']);
});

test('a record without a field that has a default takes the default', async () => {
  const { note, visitCount, ...older } = place('Old');
  expect((await launch(createFakeStorage({ [KEY]: serialized([older]) }))).state()).toMatchObject({
    value: [place('Old')],
    damage: null,
  });
});
