import { array, assert, constant, constantFrom, double, integer, oneof, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LOUVRE, offset } from '../../../tests/support/samples';
import { formatSpeed } from '../format/speed';
import { signalOf } from './signal';
import { clearStats, interrupt, NEW_TRIP, readTrip, receiveFix, restoreStats } from './trip';

const START = 1_800_000_000_000;

/** A journey due north. By default each fix comes a second after the last and the ground agrees with it. */
function journey() {
  const self = {
    trip: NEW_TRIP,
    now: START,
    northM: 0,
    fix(speed, { after = 1, ground = Math.max(0, speed ?? 0), accuracy = 5, late = 0, eastM = 0 } = {}) {
      self.now += after * 1000;
      self.northM += ground * after;
      const { lat, lon } = offset(LOUVRE, self.northM, eastM);
      const coords = { latitude: lat, longitude: lon, accuracy, speed, heading: 0 };
      self.trip = receiveFix(self.trip, { coords, timestamp: self.now - late * 1000 }, self.now);
      return self.shown();
    },
    fixes: (speeds, options) => speeds.map((speed) => self.fix(speed, options)).join(' '),
    read: (laterS = 0) => readTrip(self.trip, self.now + laterS * 1000),
    shown: (laterS = 0) => formatSpeed(self.read(laterS).speedMps, 'km', 'car'),
    max: (laterS = 0) => formatSpeed(self.read(laterS).maxMps, 'km', 'car'),
    signal: (laterS = 0) => signalOf(self.trip, self.now + laterS * 1000),
  };
  return self;
}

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
    [[20, 239, 239], undefined, '72 -- 860', '860'],
  ])('%j over ground at %s shows %s, maximum %s', (speeds, ground, shown, max) => {
    const ride = journey();
    expect([ride.fixes(speeds, { ground }), ride.max()]).toEqual([shown, max]);
  });

  test('a lone fix stays the maximum when the next comes a minute later', () => {
    const ride = journey();
    expect([ride.fix(20), ride.fix(10, { after: 60 }), ride.max()]).toEqual(['72', '36', '72']);
  });

  test('silence blanks the speed after 5 s and ages the position after 30 s', () => {
    const ride = journey();
    ride.fix(25);
    expect([ride.shown(4.9), ride.signal(4.9)]).toEqual(['90', 'good']);
    expect([ride.shown(5), ride.signal(5), ride.max(5)]).toEqual(['--', 'lost', '90']);
    expect(ride.signal(31)).toBe('old');
  });

  test('zero on a poor fix is unknown', () => {
    expect(journey().fix(0, { accuracy: 200 })).toBe('--');
  });

  test('an overshoot after an outage does not stay as the maximum, but a long run on fair fixes does', () => {
    const ride = journey();
    ride.fixes([30, 30]);
    ride.fix(33, { after: 8, accuracy: 25 });
    ride.fixes([37, 41, 38, 34, 30], { accuracy: 25 });
    expect(ride.max()).toBe('108');
    ride.fixes([...Array(20).fill(30), 32, 30], { accuracy: 25 });
    expect(ride.max()).toBe('115');
  });
});

describe('time', () => {
  test('repeated and out-of-order fixes are dropped', () => {
    const ride = journey();
    expect([ride.fix(10), ride.fix(30, { late: 1 }), ride.fix(30, { late: 4 }), ride.fix(11)].join(' ')).toBe(
      '36 36 36 40',
    );
  });

  test('a cached first fix gives an old position and no speed', () => {
    const ride = journey();
    expect([ride.fix(30, { late: 600 }), ride.signal(), ride.max()]).toEqual(['--', 'old', '0']);
    expect([ride.fix(10), ride.signal()]).toEqual(['36', 'good']);
  });

  test('a burst of cached fixes is not mistaken for a clock that is off', () => {
    const ride = journey();
    expect([600, 599, 598].map((late) => ride.fix(30, { late, after: 0.01 }))).toEqual(['--', '--', '--']);
  });

  test.each([300, -300])('a clock %s s off goes live on the second fix', (late) => {
    const ride = journey();
    expect([ride.fixes([20, 20, 21], { late }), ride.signal()]).toEqual(['-- 72 76', 'good']);
  });

  test.each([-86_400, -4, 86_400])('one time that is %s s out does not lock out the next fix', (late) => {
    const ride = journey();
    expect([ride.fix(10), ride.fix(30, { late }), ride.fix(11)]).toEqual(['36', '36', '40']);
  });

  test('a clock that is set back an hour shows nothing stale, and recovers', () => {
    const ride = journey();
    ride.fix(10);
    expect([ride.fix(11, { after: -3600, ground: 0 }), ride.fix(12)]).toEqual(['--', '43']);
  });
});

describe('session figures', () => {
  test('a stop adds no time, so the average is the moving one', () => {
    const ride = journey();
    ride.fixes([...Array(60).fill(10), ...Array(60).fill(0)]);
    expect(ride.read()).toMatchObject({ distanceM: 595, movingS: 60, averageMps: 595 / 60 });
  });

  test('a phone lying still adds nothing', () => {
    const ride = journey();
    for (let i = 0; i < 600; i += 1)
      ride.fix(i % 20 < 3 ? 0.6 : 0, { ground: 0, eastM: 3 * Math.sin(i * 2.4) });
    expect(ride.read()).toMatchObject({ speedMps: 0, distanceM: 0, movingS: 0, averageMps: null });
  });

  test('a tunnel counts, and time with the app closed does not', () => {
    const ride = journey();
    ride.fix(25);
    ride.fix(25, { after: 80 });
    expect(ride.read()).toMatchObject({ distanceM: expect.closeTo(2000), movingS: 80 });
    ride.trip = interrupt(ride.trip);
    ride.fix(25, { after: 80 });
    expect(ride.read().movingS).toBe(80);
  });

  test('a position that jumps adds no distance', () => {
    const ride = journey();
    ride.fix(null);
    ride.fix(null, { ground: 800 });
    expect(ride.read().distanceM).toBe(0);
  });

  test('reset starts from the speed on screen, and undo keeps what came after', () => {
    const ride = journey();
    ride.fixes([20, 20, 15, 10]);
    const { trip, cleared } = clearStats(ride.trip, ride.now);
    ride.trip = trip;
    expect(ride.read()).toMatchObject({ maxMps: 10, distanceM: 0, movingS: 0 });
    ride.fix(10);
    ride.trip = restoreStats(ride.trip, cleared);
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
      const ride = journey();
      for (const { speed, ...options } of steps) {
        const before = ride.read().distanceM;
        ride.fix(speed, options);
        ride.northM ||= 0;
        const reading = ride.read();
        for (const figure of Object.values(reading))
          expect(figure === null || (Number.isFinite(figure) && figure >= 0)).toBe(true);
        expect(reading.maxMps).toBeGreaterThanOrEqual(Math.max(reading.speedMps, reading.averageMps));
        expect(reading.distanceM).toBeGreaterThanOrEqual(before);
      }
    }),
  );
});

test('the state is no larger after 10 hours of fixes', () => {
  const ride = journey();
  let largest = 0;
  for (let second = 0; second < 36_000; second += 1) {
    ride.fix(second % 50 < 5 ? 0 : 20 + Math.sin(second), { ground: 20 });
    largest = Math.max(largest, JSON.stringify(ride.trip).length);
  }
  expect(largest).toBeLessThan(1500);
  expect(ride.read().distanceM / 720_000).toBeCloseTo(1, 2);
});
