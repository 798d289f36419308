/** What the speedometer shows of a trip, and Reset with its undo. */
import { speedAt } from './liveSpeed';
import { advancePeak, type Peak } from './peak';
import { isPresumedTrue } from './spikeFilter';
import { addTotals } from './totals';
import type { Trip } from './trip';

/** No overshoot lifts a trip's average this far above its true maximum. */
const OUTRUN = 1.5;

/** Null is unknown. */
export interface Reading {
  speedMps: number | null;
  maxMps: number | null;
  averageMps: number | null;
  distanceM: number;
  movingS: number;
  /** Time in the background. Above 0, the distance is a lower bound. */
  awayS: number;
}

/** A speed that is presumed true counts until the next fix says otherwise. */
function currentPeak({ peak, spikes }: Trip): Peak {
  return spikes.suspect && isPresumedTrue(spikes, spikes.suspect) ? advancePeak(peak, spikes.suspect) : peak;
}

function maximumMps(
  trip: Trip,
  speedMps: number | null,
  hasMoved: boolean,
  averageMps: number,
): number | null {
  const { trustedMps, doubtfulMps } = currentPeak(trip);
  // The average shows that the faster, doubtful speeds were the true ones.
  const isOutrun = Math.min(doubtfulMps, averageMps) > OUTRUN * trustedMps;
  if (trustedMps > 0 && !isOutrun) return Math.max(trustedMps, speedMps ?? 0);
  // It is never below the speed on screen, and does not count down with it.
  if (speedMps) return Math.max(doubtfulMps, speedMps);
  return doubtfulMps > 0 || hasMoved ? null : 0;
}

export function readTrip(trip: Trip, now: number): Reading {
  const speedMps = speedAt(trip.shown, now);
  const { seenM, movingS, unseenM, awayS } = addTotals(trip.odometer.total, trip.baseline.totals, -1);
  const distanceM = seenM + unseenM;
  return {
    speedMps,
    maxMps: maximumMps(trip, speedMps, distanceM > 0, movingS > 0 ? seenM / movingS : 0),
    averageMps: movingS > 0 ? seenM / movingS : null,
    distanceM,
    movingS,
    awayS: distanceM > 0 ? awayS : 0,
  };
}

/** Starts the statistics again from the speed now on screen. `undo` makes it as if that had never been. */
export function clearStats(trip: Trip, now: number): { trip: Trip; undo: (later: Trip) => Trip } {
  const { trustedMps, doubtfulMps } = trip.peak;
  const isLive = speedAt(trip.shown, now) !== null;
  const cleared = { ...trip.peak, trustedMps: 0, doubtfulMps: 0 };
  const before = isLive ? { trustedMps, doubtfulMps } : currentPeak(trip);
  return {
    trip: {
      ...trip,
      peak: isLive && cleared.last && !trip.spikes.suspect ? advancePeak(cleared, cleared.last) : cleared,
      spikes: isLive ? trip.spikes : { ...trip.spikes, suspect: null },
      baseline: { totals: trip.odometer.total, timeMs: now },
    },
    undo: (later) => ({
      ...later,
      peak: {
        ...later.peak,
        trustedMps: Math.max(later.peak.trustedMps, before.trustedMps),
        doubtfulMps: Math.max(later.peak.doubtfulMps, before.doubtfulMps),
      },
      baseline: trip.baseline,
    }),
  };
}
