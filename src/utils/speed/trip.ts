/** The one reducer from fixes and time to the speed and session figures on screen. */
import type { Fix, RawFix } from '@/types/position';

import { judgeZero, type ZeroRun } from './falseZero';
import { validateFix, NEW_FIX_CLOCK, type FixClock } from './validateFix';
import { acceleration, type Sample, SIGNAL_LOST_MS, STILL_BELOW_MPS } from './limits';
import {
  addTotals,
  advanceOdometer,
  FRESH_ODOMETER,
  type Odometer,
  type Totals,
  ZERO_TOTALS,
} from './odometer';
import { advancePeak, NO_PEAK, type Peak, peakMps } from './peak';

/** Most false zeros pass within this time, and a vehicle's speed changes little in it. */
const HOLD_MS = 3000;
/** Five times gravity. Such a leap is a glitch unless the next fix agrees. */
const LEAP_MPS2 = 50;

export interface Trip {
  clock: FixClock;
  /** The newest position: live, cached or stored. */
  position: Fix | null;
  /** Whether the receiver has answered since the watch began, if only from its cache. */
  hasAnswered: boolean;
  /** The latest live fix since the watch began. */
  live: Fix | null;
  zeros: ZeroRun | null;
  /** The speed to show, and the last moment at which to show it. */
  shown: (Sample & { courseDeg: number | null; until: number }) | null;
  peak: Peak;
  odometer: Odometer;
}

export const NEW_TRIP: Trip = {
  clock: NEW_FIX_CLOCK,
  position: null,
  hasAnswered: false,
  live: null,
  zeros: null,
  shown: null,
  peak: NO_PEAK,
  odometer: FRESH_ODOMETER,
};

export interface TripStats extends Totals {
  maxMps: number;
}

export interface Reading extends TripStats {
  speedMps: number | null;
  averageMps: number | null;
}

function believedSpeed(previous: Fix | null, fix: Fix): number | null {
  if (fix.speedMps === null) return null;
  // A reported zero may mean "unknown", so nothing counts as a leap from it.
  const leapt =
    previous?.speedMps &&
    acceleration(
      { speedMps: previous.speedMps, timeMs: previous.timeMs },
      { speedMps: fix.speedMps, timeMs: fix.timeMs },
    ) > LEAP_MPS2;
  if (leapt) return null;
  return fix.speedMps < STILL_BELOW_MPS ? 0 : fix.speedMps;
}

/** Takes a position that is not live, unless a newer one is already held. */
export function applyCachedFix(trip: Trip, old: Fix): Trip {
  return trip.live || (trip.position && trip.position.timeMs >= old.timeMs)
    ? trip
    : { ...trip, position: old };
}

export function receiveFix(trip: Trip, raw: RawFix, now: number): Trip {
  const { clock, fix, isLive } = validateFix(trip.clock, raw, now);
  if (!fix) return { ...trip, clock };
  if (!isLive) return applyCachedFix({ ...trip, clock, hasAnswered: true }, fix);

  const zeros = fix.speedMps === 0 ? judgeZero(trip.zeros, trip.live, fix) : null;
  const speedMps = zeros?.isFalse ? null : believedSpeed(trip.live, fix);
  const held =
    zeros?.isFalse && trip.shown?.speedMps ? { ...trip.shown, until: trip.shown.timeMs + HOLD_MS } : null;

  return {
    clock,
    position: fix,
    hasAnswered: true,
    live: fix,
    zeros,
    shown:
      speedMps === null
        ? held
        : { speedMps, courseDeg: fix.courseDeg, timeMs: now, until: now + SIGNAL_LOST_MS - 1 },
    peak: advancePeak(trip.peak, fix, speedMps),
    odometer: advanceOdometer(trip.odometer, fix, speedMps),
  };
}

/** The watch has stopped. What happens until it starts again is no part of the session. */
export function interrupt(trip: Trip): Trip {
  return {
    ...trip,
    hasAnswered: false,
    live: null,
    zeros: null,
    shown: null,
    odometer: { ...trip.odometer, anchor: null },
  };
}

export function readTrip({ shown, peak, odometer }: Trip, now: number): Reading {
  const speedMps = shown && now >= shown.timeMs && now <= shown.until ? shown.speedMps : null;
  const maxMps = Math.max(peakMps(peak), speedMps ?? 0);
  const { distanceM, movingS } = odometer.total;
  const meanMps = distanceM / movingS;
  // An average well above the maximum rests on positions alone; a hair above it is rounding.
  const averageMps = meanMps <= maxMps * 1.05 ? Math.min(meanMps, maxMps) : null;
  return { speedMps, maxMps, averageMps, distanceM, movingS };
}

/** Starts the figures again from the speed now on screen, and returns what that took away. */
export function clearStats(trip: Trip, now: number): { trip: Trip; cleared: TripStats } {
  const { peak, odometer } = trip;
  const isCurrent = readTrip(trip, now).speedMps !== null;
  return {
    trip: {
      ...trip,
      peak: { ...peak, keptMps: 0, latest: isCurrent ? peak.latest : null },
      odometer: { ...odometer, total: ZERO_TOTALS, anchor: isCurrent ? odometer.anchor : null },
    },
    cleared: { ...odometer.total, maxMps: isCurrent ? peak.keptMps : peakMps(peak) },
  };
}

/** Undoes `clearStats`, keeping what has been counted since. */
export function restoreStats(trip: Trip, cleared: TripStats): Trip {
  const { peak, odometer } = trip;
  return {
    ...trip,
    peak: { ...peak, keptMps: Math.max(peak.keptMps, cleared.maxMps) },
    odometer: { ...odometer, total: addTotals(odometer.total, cleared) },
  };
}
