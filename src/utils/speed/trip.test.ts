import { array, assert, constant, constantFrom, double, integer, oneof, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { startRide } from '../../../tests/support/ride';
import { seededRandom } from '../../../tests/support/samples';
import { clearStats } from './tripStats';

const within = (share, right) => expect.toSatisfy((value) => Math.abs(value / right - 1) <= share);
const repeat = (pattern, count) => Array.from({ length: count }, (_, i) => pattern[i % pattern.length]);

describe('the reading', () => {
  test.each([
    [[20], undefined, '72', '72'],
    [[0, 20], undefined, '0 72', '72'],
    [[20, 10], undefined, '72 36', '72'],
    [[0, 20, 10], undefined, '0 72 36', '72'],
    [[8, 4, 0], undefined, '29 14 0', '29'],
    [[8, 4, 0], 4, '29 14 0', '29'],
    [[20, 20, 0], undefined, '72 72 0', '72'],
    [[0.49, -1, null, NaN, Infinity], 0, '0 -- -- -- --', '0'],
    [[27, 0, 28], 27, '97 97 101', '101'],
    [[27, 0, 0, 0, 0, 0, 28], 27, '97 97 97 97 -- -- 101', '101'],
    [[0, 0, 0, 0], 20, '0 -- -- --', '0'],
    [[1.4, 1.4, 97, 1.4], 1.4, '5 5 -- 5', '5'],
    [[97, 1.4, 1.4], 1.4, '349 5 5', '5'],
    [[1.4, 8, 1.4], 1.4, '5 29 5', '5'],
    [[0, 30, 0], 0, '0 108 0', '0'],
    [[10, 12, 14, 12], undefined, '36 43 50 43', '50'],
    [[239, 239, 239], undefined, '860 860 860', '860'],
    [[20, 239, 239], 20, '72 -- 860', '860'],
    [[20], 0, '72', '72'],
    [[0, 20, 20, 20], 0, '0 72 72 72', '72'],
    [[20, 20, 45, 45, 20], 20, '72 72 162 162 72', '72'],
    [[20, 20, 45, 45, 45, 45, 45, 45, 20], 20, '72 72 162 162 162 162 162 162 72', '72'],
    [[20, 20, 40, 30, 20], 20, '72 72 144 108 72', '72'],
    [[20, 20, 40, 35, 30, 25, 20], 20, '72 72 144 126 108 90 72', '72'],
    [[20, 20, 40, 40, 30], undefined, '72 72 144 144 108', '144'],
    [[0, 5, 10, 15, 20, 25, 30, 25, 20], undefined, '0 18 36 54 72 90 108 90 72', '108'],
    [[20, 20, 25, 30, 25, 20], undefined, '72 72 90 108 90 72', '108'],
    [[20, 20, 26, 32, 26, 20], undefined, '72 72 94 115 94 72', '115'],
    [[20, 69, 20], 20, '72 -- 72', '72'],
    [[0, 25, 25, 0], 0, '0 90 90 0', '0'],
    [[0, 20, 20, 10], 0, '0 72 72 36', '72'],
    [[0, 100, 0], 0, '0 -- 0', '0'],
    [[0, 100, 100, 0], 0, '0 -- 360 0', '0'],
  ])('%j over ground at %s shows %s, maximum %s', (speeds, ground, shown, max) => {
    const ride = startRide();
    expect([ride.fixes(speeds, { ground }), ride.max()]).toEqual([shown, max]);
  });

  test('a lone fix stays the maximum when the next comes a minute later', () => {
    const ride = startRide();
    expect([ride.fix(20), ride.fix(10, { after: 60 }), ride.max()]).toEqual(['72', '36', '72']);
  });

  test('silence blanks the speed after 5 s and ages the position after 30 s', () => {
    const ride = startRide();
    ride.fix(25);
    expect([ride.shown(4.9), ride.signal(4.9)]).toEqual(['90', 'good']);
    expect([ride.shown(5), ride.signal(5), ride.max(5)]).toEqual(['--', 'lost', '90']);
    expect(ride.signal(31)).toBe('old');
  });

  test('a spike before a silence does not stay as the maximum', () => {
    const ride = startRide();
    ride.fixes([20, 20, 20, 45], { ground: 20 });
    expect(ride.max(10)).toBe('72');
    ride.fix(20, { after: 20 });
    expect(ride.max()).toBe('72');
  });

  test.each([
    [30, { accuracy: 35 }, '72'],
    [6, { accuracy: 20, after: 6 }, '72'],
    [5, { accuracy: 35 }, '--'],
    [60, { accuracy: 400 }, '--'],
  ])('%s fixes of 20 with %j, then a stop, leave a maximum of %s', (count, options, max) => {
    const ride = startRide();
    ride.hold(20, count, options);
    ride.fixes([15, 10], options);
    expect(ride.max()).toBe('72');
    ride.fixes([5, 0, 0, 0, 0], options);
    expect(ride.max()).toBe(max);
  });

  test('spikes at a tunnel’s mouth are neither shown past belief nor kept', () => {
    const ride = startRide();
    ride.hold(20, 30);
    expect(ride.fix(69, { after: 40, ground: 20 })).toBe('--');
    ride.hold(20, 30);
    ride.fix(45, { after: 40, ground: 20 });
    ride.fixes([45, 20, 20], { ground: 20 });
    expect(ride.max()).toBe('72');
  });

  test('a maximum that the average has outrun is unknown', () => {
    const ride = startRide();
    ride.hold(1.4, 20);
    for (let i = 0; i < 10; i += 1) {
      ride.fix(20, { accuracy: 20, after: 7 });
      ride.hold(20, 14, { accuracy: 20 });
    }
    expect(ride.max(10)).toBe('--');
  });

  test('zero on a poor fix is unknown', () => {
    expect(startRide().fix(0, { accuracy: 200 })).toBe('--');
  });

  test('an overshoot after an outage does not stay as the maximum, but a long run on fair fixes does', () => {
    const ride = startRide();
    ride.fixes([30, 30]);
    ride.fix(33, { after: 8, accuracy: 25 });
    ride.fixes([37, 41, 38, 34, 30], { accuracy: 25 });
    expect(ride.max()).toBe('108');
    ride.fixes([...Array(20).fill(30), 32, 30], { accuracy: 25 });
    expect(ride.max()).toBe('115');
  });
});

describe('the position', () => {
  test('a coarse fix displaces no recent good one, and one of 80 m does', () => {
    const ride = startRide();
    ride.fix(0);
    const good = ride.trip.position;
    ride.fix(0, { accuracy: 2000, eastM: 1900 });
    expect([ride.trip.position, ride.signal()]).toEqual([good, 'weak']);
    expect([ride.fix(0), ride.read().distanceM]).toEqual(['0', 0]);
    ride.fix(0, { accuracy: 80 });
    expect(ride.trip.position.accuracyM).toBe(80);
  });

  test('when coarse fixes are all there is, the position is approximate', () => {
    const ride = startRide();
    ride.fix(0);
    ride.hold(0, 30, { accuracy: 2000 });
    expect([ride.trip.position.accuracyM, ride.signal()]).toEqual([2000, 'approximate']);
  });
});

describe('time', () => {
  test('repeated and out-of-order fixes are dropped', () => {
    const ride = startRide();
    expect([ride.fix(10), ride.fix(30, { late: 1 }), ride.fix(30, { late: 4 }), ride.fix(11)].join(' ')).toBe(
      '36 36 36 40',
    );
  });

  test('a cached first fix gives an old position and no speed', () => {
    const ride = startRide();
    expect([ride.fix(30, { late: 600 }), ride.signal(), ride.max()]).toEqual(['--', 'old', '0']);
    expect([ride.fix(10), ride.signal()]).toEqual(['36', 'good']);
  });

  test('a burst of cached fixes is not mistaken for a clock that is off', () => {
    const ride = startRide();
    expect([600, 599, 598].map((late) => ride.fix(30, { late, after: 0.01 }))).toEqual(['--', '--', '--']);
  });

  test.each([300, -300])('a clock %s s off goes live on the second fix', (late) => {
    const ride = startRide();
    expect([ride.fixes([20, 20, 21], { late }), ride.signal()]).toEqual(['-- 72 76', 'good']);
  });

  test.each([-86_400, -4, 86_400])('one time that is %s s out does not lock out the next fix', (late) => {
    const ride = startRide();
    expect([ride.fix(10), ride.fix(30, { late }), ride.fix(11)]).toEqual(['36', '36', '40']);
  });

  test('a clock that is set back an hour shows nothing stale, and recovers', () => {
    const ride = startRide();
    ride.fix(10);
    expect([ride.fix(11, { after: -3600, ground: 0 }), ride.fix(12)]).toEqual(['--', '43']);
  });
});

describe('session figures', () => {
  test('a stop adds no time, so the average is the moving one', () => {
    const ride = startRide();
    ride.fixes([...Array(60).fill(10), ...Array(60).fill(0)]);
    expect(ride.read()).toMatchObject({ distanceM: 595, movingS: 60, averageMps: 595 / 60 });
  });

  test('a phone lying still adds nothing', () => {
    const ride = startRide();
    for (let i = 0; i < 600; i += 1)
      ride.fix(i % 20 < 3 ? 0.6 : 0, { ground: 0, eastM: 3 * Math.sin(i * 2.4) });
    expect(ride.read()).toMatchObject({ speedMps: 0, distanceM: 0, movingS: 0, averageMps: null });
  });

  const random = seededRandom(7);
  const noisy = Array.from({ length: 1800 }, () =>
    Math.max(0, 0.7 + 0.4 * (random() + random() + random() - 1.5)),
  );

  test.each([
    ['a slow walk that dips under 0.5', repeat([0.7, 0.7, 0.7, 0.7, 0.7, 0.4], 1800), {}, 1170, 1800],
    ['a walk with false zeros', repeat([1.4, 1.4, 1.4, 0], 1800), { ground: 1.4 }, 2520, 1800],
    ['a walk with two false zeros in three', repeat([1.4, 0, 0], 1800), { ground: 1.4 }, 2520, 1800],
    ['a walk with nothing but zeros', repeat([0], 1800), { ground: 1.4 }, 2520, 1800],
    ['a slow walk with nothing but zeros', repeat([0], 1800), { ground: 0.7 }, 1260, 1800],
    ['a walk with no speeds', repeat([null], 1800), { ground: 1.4 }, 2520, 1800],
    ['a slow walk with noise', noisy, { ground: 0.7 }, 1260, 1800],
    ['a walk with a fix every 6 s', repeat([1.4], 100), { after: 6 }, 840, 600],
    ['a ferry at ±65 m', repeat([9], 600), { accuracy: 65 }, 5400, 600],
  ])('%s is measured', (_, speeds, options, distanceM, movingS) => {
    const ride = startRide();
    ride.fixes(speeds, options);
    expect(ride.read()).toMatchObject({ distanceM: within(0.05, distanceM), movingS: within(0.1, movingS) });
  });

  test.each([
    ['a steady false speed', () => [0.8, 0]],
    ['a spike', (i) => [i % 50 ? 0 : 25, 0]],
    ['a stray position', (i) => [0, i % 50 === 25 ? 60 : 0]],
    ['a slow drift', (i) => [0, i / 10]],
  ])('%s on a still phone adds nothing', (_, at) => {
    const ride = startRide();
    for (let i = 1; i < 600; i += 1) ride.fix(at(i)[0], { ground: 0, eastM: at(i)[1] });
    expect(ride.read()).toMatchObject({ distanceM: 0, movingS: 0 });
  });

  test('a tunnel counts, also with no speed at either end', () => {
    const ride = startRide();
    ride.hold(83, 11);
    ride.fix(null, { ground: 83 });
    ride.fix(null, { ground: 83, after: 60 });
    ride.hold(83, 9);
    expect(ride.read()).toMatchObject({ distanceM: expect.closeTo(83 * 80), movingS: 80 });
  });

  test('a tunnel counts when the receiver repeats its last position through it', () => {
    const ride = startRide();
    ride.hold(25, 31);
    ride.hold(0, 60);
    ride.fix(25, { ground: 1525 });
    ride.hold(25, 29);
    expect(ride.read()).toMatchObject({ distanceM: within(0.05, 3000), movingS: within(0.1, 120) });
  });

  test('a poor first fix after time away adds nothing to a parked phone', () => {
    const ride = startRide();
    ride.hold(0, 5);
    ride.away(600, 0);
    ride.fix(0, { accuracy: 65, eastM: 130 });
    expect(ride.read().distanceM).toBe(0);
  });

  test('a tunnel driven faster than the maximum still gives an average', () => {
    const ride = startRide();
    ride.hold(10, 11);
    ride.fix(10, { ground: 30, after: 90 });
    ride.fix(10);
    expect(ride.read().averageMps).toBeCloseTo(2810 / 101);
  });

  test('a gap that was mostly a rest adds only its share of moving time', () => {
    const ride = startRide();
    ride.hold(6, 600);
    ride.fix(6, { after: 1320, ground: 720 / 1320 });
    ride.hold(6, 600);
    expect(ride.read()).toMatchObject({ movingS: within(0.01, 1320), averageMps: expect.closeTo(6) });
  });

  test('time in another app adds its straight line, and leaves the average alone', () => {
    const ride = startRide();
    ride.hold(25, 11);
    ride.away(60, 30);
    ride.hold(25, 11);
    expect(ride.read()).toMatchObject({
      distanceM: expect.closeTo(2325),
      movingS: 20,
      averageMps: 25,
      awayS: 60,
    });
  });

  test('a system dialog is no absence', () => {
    const ride = startRide();
    ride.hold(25, 11);
    ride.away(3, 25);
    ride.fix(25);
    expect(ride.read()).toMatchObject({ distanceM: 350, movingS: 14, awayS: 0 });
  });

  test.each([
    [false, 1025],
    [true, 2125],
  ])('Reset halfway through a tunnel, undone: %s, leaves %s m', (isUndone, distanceM) => {
    const ride = startRide();
    ride.hold(25, 5);
    const { trip, undo } = clearStats(ride.trip, ride.now + 40_000);
    ride.trip = isUndone ? undo(trip) : trip;
    ride.fix(25, { after: 80 });
    ride.fix(25);
    expect(ride.read().distanceM).toBeCloseTo(distanceM);
  });

  test('a position that jumps adds no distance', () => {
    const ride = startRide();
    ride.fix(null);
    ride.fix(null, { ground: 800 });
    ride.hold(null, 30);
    expect(ride.read().distanceM).toBe(0);
  });

  test('reset starts from the speed on screen, and undo keeps what came after', () => {
    const ride = startRide();
    ride.fixes([20, 20, 15, 10]);
    const { trip, undo } = clearStats(ride.trip, ride.now);
    ride.trip = trip;
    expect(ride.read()).toMatchObject({ maxMps: 10, distanceM: 0, movingS: 0 });
    ride.fix(10);
    ride.trip = undo(ride.trip);
    expect(ride.read()).toMatchObject({ maxMps: 20, distanceM: 60, movingS: 4 });
  });
});

test('any sequence of fixes gives sound figures', () => {
  const sane = (max) => integer({ min: 0, max: max * 10 }).map((tenths) => tenths / 10);
  const wild = (max) => oneof({ arbitrary: sane(max), weight: 6 }, constantFrom(0, -1, null), double());
  const step = record({
    speed: wild(120),
    accuracy: wild(60),
    ground: oneof(sane(40), constantFrom(0, 1e5, NaN)),
    after: oneof(constant(1), sane(8), constantFrom(-100, 600)),
    late: oneof({ arbitrary: constant(0), weight: 6 }, double()),
  });
  assert(
    property(array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const ride = startRide();
      for (const { speed, ...options } of steps) {
        const before = ride.read().distanceM;
        ride.fix(speed, options);
        ride.northM ||= 0;
        const reading = ride.read();
        for (const figure of Object.values(reading))
          expect(figure === null || (Number.isFinite(figure) && figure >= 0)).toBe(true);
        expect(reading.maxMps ?? 0).toBeGreaterThanOrEqual(reading.speedMps ?? 0);
        expect(reading.distanceM).toBeGreaterThanOrEqual(before);
      }
    }),
  );
});

test('the state is no larger after 10 hours of fixes', () => {
  const ride = startRide();
  let largest = 0;
  for (let second = 0; second < 36_000; second += 1) {
    ride.fix(second % 50 < 5 ? 0 : 20 + Math.sin(second), { ground: 20 });
    largest = Math.max(largest, JSON.stringify(ride.trip).length);
  }
  expect(largest).toBeLessThan(4000);
  expect(ride.read().distanceM / 720_000).toBeCloseTo(1, 2);
});
