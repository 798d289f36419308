import { assert, constantFrom, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';

import { SIMULATED_MODES, simulateTrip } from '../../../tests/support/tripSimulator';
import { enterBackground, enterForeground, interrupt, NEW_TRIP, receiveFix } from './trip';
import { readTrip } from './tripStats';

function step(trip, { timeMs, coords, app }) {
  if (coords) return receiveFix(trip, { coords, timestamp: timeMs }, timeMs);
  return interrupt((app === 'background' ? enterBackground : enterForeground)(trip, timeMs));
}

test('the statistics of any simulated trip agree with its truth', () => {
  const trips = record({
    seed: integer({ min: 1, max: 1e9 }),
    mode: constantFrom(...SIMULATED_MODES),
    intervalS: constantFrom(0.1, 0.5, 1, 1, 1, 2, 3, 4, 6, 8, 10),
    accuracyM: integer({ min: 3, max: 70 }),
  });
  assert(
    property(trips, (given) => {
      const { events, truth, noiseMps } = simulateTrip(given);
      const reading = readTrip(events.reduce(step, NEW_TRIP), events.at(-1).timeMs);
      // Across time away there are only two positions to go by, each as good as its accuracy.
      const awayErrorM = 2 * given.accuracyM * Math.sqrt(events.filter(({ app }) => app).length / 2);
      expect(Math.abs(reading.distanceM - truth.distanceM)).toBeLessThan(0.05 * truth.distanceM + awayErrorM);
      expect(Math.abs(reading.movingS / truth.movingS - 1)).toBeLessThan(0.1);
      expect(Math.abs((reading.averageMps * truth.movingS) / truth.seenM - 1)).toBeLessThan(0.1);
      expect(Math.abs(reading.maxMps - truth.maxMps)).toBeLessThan(5 * noiseMps);
      expect(Math.abs(reading.awayS - truth.awayS)).toBeLessThan(1);
    }),
    { numRuns: 200, endOnFailure: true },
  );
});
