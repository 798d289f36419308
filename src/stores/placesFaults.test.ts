import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createFakeStorage, LOST_FILE, never, wait } from '../../tests/support/fakeStorage';
import { LOUVRE, offset, scatter, serialized } from '../../tests/support/samples';
import { CAR_WORDS, given, KEY, launch, pass } from '../../tests/support/storedApp';

const FIRST = scatter(5);
const ACTIONS = {
  add: (app, turn) => app.addPlace(given(`Added ${turn}`)),
  import: (app, turn) =>
    app.addPlaces(scatter(2, turn + 1).map((each) => ({ ...each, id: `${turn}${each.id}` }))),
  park: (app, turn) => app.parkCar(offset(LOUVRE, turn), CAR_WORDS),
  edit: (app, turn, chosen) => chosen && app.editPlace(chosen.id, { note: `Edited ${turn}` }),
  remove: (app, _, chosen) => chosen && app.removePlace(chosen.id),
  reorder: (app) => app.rankPlaces('manualOrder', [...app.state().value].reverse()),
  retry: (app) => void app.placesJournal.retry(),
  setClockBack: () => vi.setSystemTime(Date.now() - 3_600_000),
  setClockOn: () => vi.setSystemTime(Date.now() + 86_400_000),
};
const factsOf = ({ lat, note }) => `${lat} ${note}`;

test('whatever is done and whatever fails, no confirmed save is lost and there are never two cars', async () => {
  const steps = array(tuple(constantFrom(...Object.keys(ACTIONS), 'add', 'restart', 'restart'), nat()), {
    minLength: 10,
    maxLength: 25,
  });
  const fates = array(constantFrom(...Array(12).fill('ok'), 'fail', 'stall', 'hang', 'forget', 'fill'), {
    minLength: 7,
    maxLength: 47,
  });
  await assert(
    asyncProperty(steps, fates, async (actions, luck) => {
      const storage = createFakeStorage({ [KEY]: serialized(FIRST), [`${KEY}.spare`]: serialized(FIRST) });
      const filler = 'x'.repeat(6 * 1024 * 1024);
      let calls = 0;
      storage.before = (_, key) => {
        const fate = luck[(calls += 1) % luck.length];
        storage.items.delete('another app key');
        if (fate === 'fill') storage.items.set('another app key', filler);
        // No design survives the loss of both copies at once.
        const hasBoth = storage.items.has(KEY) && storage.items.has(`${KEY}.spare`);
        if (fate === 'forget' && hasBoth && !key.includes('.change.')) throw LOST_FILE;
        if (fate === 'fail') throw new Error('device');
        return (fate === 'stall' && wait(4000)) || (fate === 'hang' && never());
      };
      // What each id may end as; null is deleted. A save is confirmed once no failure is on screen.
      const allowed = new Map(FIRST.map((each) => [each.id, [factsOf(each)]]));
      let unconfirmed = new Map();

      let app = await launch(storage);
      for (const [turn, [action, pick]] of actions.entries()) {
        if (action === 'restart') {
          [app, unconfirmed] = [await launch(storage), new Map()];
        } else {
          const before = new Map(app.state().value.map((each) => [each.id, factsOf(each)]));
          ACTIONS[action](app, turn, app.state().value[pick % before.size]);
          const after = new Map(app.state().value.map((each) => [each.id, factsOf(each)]));
          for (const id of new Set([...before.keys(), ...after.keys()])) {
            if (before.get(id) === after.get(id)) continue;
            allowed.set(id, [...(allowed.get(id) ?? [null]), after.get(id) ?? null]);
            unconfirmed.set(id, after.get(id) ?? null);
          }
        }
        await pass(2500);
        if (app.state().fault !== 'unwritten') unconfirmed.forEach((facts, id) => allowed.set(id, [facts]));
        expect(app.state().value.filter(({ isCar }) => isCar).length).toBeLessThan(2);
      }

      storage.before = () => {};
      storage.items.delete('another app key');
      await launch(storage);
      const stored = new Map(storage.data(KEY).map((each) => [each.id, factsOf(each)]));
      for (const [id, facts] of allowed) expect(facts).toContain(stored.get(id) ?? null);
      expect(storage.data(KEY).filter(({ isCar }) => isCar).length).toBeLessThan(2);
      expect(storage.items.get(`${KEY}.spare`)).toBe(storage.items.get(KEY));
    }),
    { numRuns: 80, endOnFailure: true },
  );
});
