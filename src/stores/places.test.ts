import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import formatOne from '../../tests/fixtures/format-1.json';
import { createFakeStorage, failing, wait } from '../../tests/support/fakeStorage';
import { EIFFEL, LOUVRE, offset, place, scatter, serialized } from '../../tests/support/samples';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'FR' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const KEY = 'ddf.places';
const TWENTY = scatter(20);
const given = (name, note = null) => ({
  ...EIFFEL,
  source: 'coords',
  address: null,
  name,
  note,
  category: 'other',
  showOnMain: true,
  showOnWidget: true,
});
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Starts the app's stores afresh on this storage. Whatever an earlier launch was waiting for never happens. */
async function launch(storage, { isSecondTab = false } = {}) {
  if (!isSecondTab) vi.clearAllTimers();
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
  const store = await import('./places');
  store.placesJournal.start();
  await pass();
  return {
    ...store,
    state: store.usePlacesStore.getState,
    names: () => store.usePlacesStore.getState().value.map(({ name }) => name),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('with 20 places stored', () => {
  const text = serialized(TWENTY);
  const aside = (storage) =>
    [...storage.items].filter(([key]) => key.includes('.damaged.')).map(([, kept]) => kept);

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
    expect([...storage.items.keys()].sort()).toEqual([KEY, `${KEY}.spare`]);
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

  test('text cut short is kept whole, and every record before the cut is rescued', async () => {
    const storage = createFakeStorage({ [KEY]: text.slice(0, -50) });
    const app = await launch(storage);
    expect(app.state()).toMatchObject({ wasDamaged: true, value: TWENTY.slice(0, 19) });
    expect(aside(storage)).toEqual([text.slice(0, -50)]);
  });

  test.each([text.slice(0, 900), '', '\0\0\0', 'null', serialized({})])(
    'the spare copy mends damage %#',
    async (damaged) => {
      const storage = createFakeStorage({ [KEY]: damaged, [`${KEY}.spare`]: text });
      expect((await launch(storage)).state()).toMatchObject({ wasDamaged: true, value: TWENTY });
      expect(storage.items.get(KEY)).toBe(text);
    },
  );

  test('the spare copy serves when iOS has forgotten the key', async () => {
    expect((await launch(createFakeStorage({ [`${KEY}.spare`]: text }))).state().value).toEqual(TWENTY);
  });

  test('one bad record costs no other, and is kept', async () => {
    const bad = serialized([{ ...place('Bad'), lat: 'north' }, null, ...TWENTY]);
    const storage = createFakeStorage({ [KEY]: bad });
    expect((await launch(storage)).state()).toMatchObject({ wasDamaged: true, value: TWENTY });
    expect(aside(storage)).toEqual([bad]);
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

test('a car spot that could not be read is not replaced unasked', async () => {
  const storage = createFakeStorage({ [KEY]: serialized([place('Old car', EIFFEL, { isCar: true })]) });
  storage.before = failing('read');
  const app = await launch(storage);
  app.parkCar(LOUVRE, 'New car');
  storage.before = () => {};
  await pass(10_000);
  expect(storage.data(KEY)).toMatchObject([
    { name: 'Old car', isCar: false },
    { name: 'New car', isCar: true },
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
    wasDamaged: false,
  });
  expect(useSettingsStore.getState().value).toEqual(formatOne['ddf.settings'].data);
  expect(await loadLastPosition()).toMatchObject({
    ...LOUVRE,
    accuracyM: 8,
    speedMps: null,
    timeMs: Date.parse('2027-01-06T08:30:00Z'),
  });
});

test('whatever is done and whatever fails, no confirmed save is lost and there are never two cars', async () => {
  const actions = constantFrom('add', 'add', 'edit', 'remove', 'park', 'reorder', 'restart');
  const faults = array(constantFrom('ok', 'ok', 'ok', 'ok', 'fail', 'stall'), {
    minLength: 7,
    maxLength: 31,
  });
  await assert(
    asyncProperty(
      array(tuple(actions, nat()), { minLength: 10, maxLength: 25 }),
      faults,
      async (steps, luck) => {
        const storage = createFakeStorage({ [KEY]: serialized(scatter(3)) });
        let calls = 0;
        storage.before = () => {
          const fate = luck[(calls += 1) % luck.length];
          if (fate === 'fail') throw new Error('device');
          return fate === 'stall' && wait(4000);
        };
        // The names that each id may end with; null is deleted. A save is confirmed once no failure is on screen.
        const allowed = new Map(scatter(3).map(({ id, name }) => [id, [name]]));
        let unconfirmed = new Map();
        const intend = (id, name) => {
          allowed.set(id, [...(allowed.get(id) ?? [null]), name]);
          unconfirmed.set(id, name);
        };

        let app = await launch(storage);
        for (const [turn, [action, pick]] of steps.entries()) {
          const before = app.state().value;
          const chosen = before[pick % before.length];
          if (action === 'restart') [app, unconfirmed] = [await launch(storage), new Map()];
          if (action === 'add') app.addPlace(given(`Added ${turn}`));
          if (action === 'park') app.parkCar(offset(LOUVRE, turn), `Car ${turn}`);
          if (action === 'edit' && chosen) app.editPlace(chosen.id, { name: `Edited ${turn}` });
          if (action === 'remove' && chosen) app.removePlace(chosen.id);
          if (action === 'reorder') app.rankPlaces('manualOrder', [...before].reverse());

          if (action !== 'restart') {
            const after = app.state().value;
            after
              .filter(({ id, name }) => before.find((old) => old.id === id)?.name !== name)
              .forEach(({ id, name }) => intend(id, name));
            before
              .filter(({ id }) => !after.some((kept) => kept.id === id))
              .forEach(({ id }) => intend(id, null));
          }
          await pass(2500);
          if (app.state().fault !== 'unwritten') unconfirmed.forEach((name, id) => allowed.set(id, [name]));
          expect(app.state().value.filter(({ isCar }) => isCar).length).toBeLessThan(2);
        }

        storage.before = () => {};
        await launch(storage);
        const stored = storage.data(KEY);
        for (const [id, names] of allowed)
          expect(names).toContain(stored.find((each) => each.id === id)?.name ?? null);
        expect(stored.filter(({ isCar }) => isCar).length).toBeLessThan(2);
      },
    ),
    { numRuns: 80 },
  );
});
