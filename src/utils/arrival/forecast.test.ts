import { describe, expect, test } from 'vitest';

import { LOUVRE, offset } from '../../../tests/support/samples';
import { settingsCodec } from '../stored/settingsCodec';
import { judgeDeadline, stepDeadlineMs } from './deadline';
import { advanceForecast, roadForecast } from './forecast';
import { arrivalsAt, withArrival } from './history';

const { modeSpeedsKmh } = settingsCodec(null).empty;
const HOME = { id: 'home', ...LOUVRE, mode: 'car', modeSpeedsKmh };

/** A trip straight at the goal, from the north (`side` 1) or the south (-1). */
function startTrip(distanceM, { goal = HOME, arrivals = [], side = 1 } = {}) {
  const trip = {
    now: 0,
    distanceM,
    arrivals,
    state: null,
    arrivalTimes: [],
    go(seconds, speedMps, everyS = 1) {
      for (let done = 0; done < seconds; done += everyS) {
        trip.now += everyS * 1000;
        trip.distanceM -= everyS * speedMps;
        const fix = {
          ...offset(goal, side * trip.distanceM),
          accuracyM: 5,
          speedMps: Math.abs(speedMps),
          courseDeg: null,
          timeMs: trip.now,
        };
        const { state, arrival } = advanceForecast(trip.state, goal, fix, trip.arrivals, trip.now);
        trip.state = state;
        trip.arrivalTimes.push(trip.now / 1000 + state.forecast.leftS);
        if (arrival) trip.arrivals = withArrival(trip.arrivals, arrival);
      }
      return trip;
    },
    forecast: () => trip.state.forecast,
  };
  return trip.go(1, 0);
}

test('it starts from the formula, and waiting to set off is no evidence', () => {
  expect(startTrip(8000).go(200, 0).forecast()).toMatchObject({
    basis: 'formula',
    leftS: expect.closeTo(468),
  });
});

test('the formula alone never calls a town drive early by its own optimism', () => {
  const { leftS, latestS } = startTrip(2700).forecast();
  expect([leftS < 180, latestS > 540]).toEqual([true, true]);
});

test('a slow trip is forecast at its own pace, stops included', () => {
  const trip = startTrip(15_000);
  for (let i = 0; i < 12; i += 1) trip.go(60, 10).go(40, 0);
  expect(trip.forecast().basis).toBe('pace');
  // 7.8 km in a straight line at 6 m/s, and a detour of about 1.2.
  expect(Math.abs(trip.forecast().leftS / 1560 - 1)).toBeLessThan(0.15);
});

test('on one basis, the arrival time moves at most 5 s in a second', () => {
  const arrivalTimes = startTrip(30_000).go(100, 3).go(200, 30).go(400, 0).go(100, 30).arrivalTimes.slice(40);
  expect(Math.max(...arrivalTimes.slice(1).map((time, i) => Math.abs(time - arrivalTimes[i])))).toBeLessThan(
    5.001,
  );
});

test('the walk to the car, and a stroll in a break, are no part of the pace', () => {
  const direct = startTrip(40_000).go(600, 25).go(120, 25).forecast();
  const trip = startTrip(40_300).go(250, 1.2).go(600, 25);
  for (let i = 0; i < 15; i += 1) trip.go(60, 1).go(60, -1);
  expect(trip.go(120, 25).forecast().leftS / direct.leftS).toBeCloseTo(1, 1);
});

test('a hike that has wound is expected to go on winding', () => {
  const goal = { ...HOME, mode: 'hike' };
  const trip = startTrip(2000, { goal });
  for (let i = 0; i < 10; i += 1) trip.go(180, 1).go(90, -1);
  // 1,100 m to go, closing at a third of a metre a second.
  expect(Math.abs(trip.forecast().leftS / 3300 - 1)).toBeLessThan(0.25);
});

test('a ride on a tram is no walking pace', () => {
  const trip = startTrip(100, { goal: { ...HOME, mode: 'walk' } })
    .go(60, -1.4)
    .go(300, -10)
    .go(420, 0);
  expect(trip.forecast()).toMatchObject({ basis: 'formula', leftS: expect.closeTo(2522, -1) });
});

test('a long break does not spoil the pace', () => {
  const [straight, broken] = [0, 3600].map((breakS) =>
    startTrip(40_000).go(600, 25).go(breakS, 0).go(120, 25).forecast(),
  );
  expect(broken.leftS / straight.leftS).toBeCloseTo(1, 1);
});

describe('earlier arrivals', () => {
  const { arrivals } = startTrip(6000).go(300, 10).go(7200, 0, 10).go(600, 5);
  const again = (options, distanceM = 6000) => startTrip(distanceM, { arrivals, ...options }).forecast();

  test('give the time as before, less a long break', () => {
    expect(again()).toMatchObject({ basis: 'before', leftS: expect.closeTo(885, -1) });
    expect(again({}, 2000).leftS).toBeCloseTo(385, -1);
  });

  test('promise nothing once this trip has fallen well behind them', () => {
    const { basis, latestS } = startTrip(6000, { arrivals }).go(1000, 3).forecast();
    expect([basis, latestS > 1000]).toEqual(['before', true]);
  });

  test('count only from the same side, in the same mode, at the same spot and from about as far', () => {
    const others = [
      { side: -1 },
      { goal: { ...HOME, mode: 'bike' } },
      { goal: { ...HOME, ...offset(HOME, 500) } },
    ];
    expect([...others.map((options) => again(options)), again({}, 20_000)].map(({ basis }) => basis)).toEqual(
      Array(4).fill('formula'),
    );
    expect([arrivalsAt(arrivals, [HOME]).length, arrivalsAt(arrivals, []).length]).toEqual([1, 0]);
  });

  test('hold no track: one side, and three numbers at each of a dozen distances', () => {
    const [{ checkpoints, ...rest }] = arrivals;
    expect(rest).toEqual({ placeId: 'home', ...LOUVRE, mode: 'car', sideDeg: 0 });
    expect([checkpoints.length <= 14, Object.keys(checkpoints[0])]).toEqual([
      true,
      ['distanceM', 'leftS', 'wayM'],
    ]);
  });

  test('are not kept when the app did not see the end', () => {
    expect(startTrip(6000).go(300, 10).go(600, 5, 600).arrivals).toEqual([]);
  });

  test('are five for a place and fifty in all', () => {
    const keep = (placeIdOf) =>
      Array.from({ length: 80 }, (_, i) => ({ ...arrivals[0], sideDeg: i, placeId: placeIdOf(i) })).reduce(
        withArrival,
        [],
      );
    expect([keep(() => 'home').length, keep(String).length, keep(String)[0].sideDeg]).toEqual([5, 50, 79]);
  });
});

describe('a deadline', () => {
  test.each([
    [72, 'early', 12],
    [65, 'close', 5],
    [55, 'close', 5],
    [52, 'late', 8],
    [-5, 'late', 65],
  ])('in %s min, with an hour to go, is %s by %s min', (minutes, verdict, gapMin) => {
    expect(judgeDeadline({ timeMs: minutes * 60_000 }, roadForecast(3600), 0)).toMatchObject({
      verdict,
      gapS: gapMin * 60,
    });
  });

  test('steps by real time across a clock change, and never into the past', () => {
    const before = Date.parse('2027-03-28T01:30:00+01:00');
    expect(stepDeadlineMs(before, 60, 0)).toBe(Date.parse('2027-03-28T03:30:00+02:00'));
    expect(stepDeadlineMs(before, -60, before - 7 * 60_000)).toBe(before - 5 * 60_000);
  });
});
