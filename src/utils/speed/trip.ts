/** The one reducer from fixes and time to the speed and session figures on screen. */
import type { Fix, RawFix } from '@/types/position';

import { judgeZero, type ZeroRun } from './falseZero';
import { admit, FRESH_INTAKE, type Intake } from './intake';
import { acceleration, type Sample, SIGNAL_LOST_MS, STILL_BELOW_MS } from './limits';
import {
  addTallies,
  advanceOdometer,
  FRESH_ODOMETER,
  type Odometer,
  type Tally,
  ZERO_TALLY,
} from './odometer';
import { advancePeak, NO_PEAK, type Peak, peakMs } from './peak';

/** Most false zeros pass within this time, and a vehicle's speed changes little in it. */
const HOLD_MS = 3000;
/** Five times gravity. Such a leap is a glitch unless the next fix agrees. */
const LEAP_MS2 = 50;

export interface Trip {
  intake: Intake;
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
  intake: FRESH_INTAKE,
  position: null,
  hasAnswered: false,
  live: null,
  zeros: null,
  shown: null,
  peak: NO_PEAK,
  odometer: FRESH_ODOMETER,
};

export interface Figures extends Tally {
  maxMs: number;
}

export interface Reading extends Figures {
  speedMs: number | null;
  averageMs: number | null;
}

function believedSpeed(previous: Fix | null, fix: Fix): number | null {
  if (fix.speedMs === null) return null;
  // A reported zero may mean "unknown", so nothing counts as a leap from it.
  const leapt =
    previous?.speedMs &&
    acceleration({ speedMs: previous.speedMs, at: previous.at }, { speedMs: fix.speedMs, at: fix.at }) >
      LEAP_MS2;
  if (leapt) return null;
  return fix.speedMs < STILL_BELOW_MS ? 0 : fix.speedMs;
}

/** Takes a position that is not live, unless a newer one is already held. */
export function recall(trip: Trip, old: Fix): Trip {
  return trip.live || (trip.position && trip.position.at >= old.at) ? trip : { ...trip, position: old };
}

export function receiveFix(trip: Trip, raw: RawFix, now: number): Trip {
  const { intake, fix, isLive } = admit(trip.intake, raw, now);
  if (!fix) return { ...trip, intake };
  if (!isLive) return recall({ ...trip, intake, hasAnswered: true }, fix);

  const zeros = fix.speedMs === 0 ? judgeZero(trip.zeros, trip.live, fix) : null;
  const speedMs = zeros?.isFalse ? null : believedSpeed(trip.live, fix);
  const held =
    zeros?.isFalse && trip.shown?.speedMs ? { ...trip.shown, until: trip.shown.at + HOLD_MS } : null;

  return {
    intake,
    position: fix,
    hasAnswered: true,
    live: fix,
    zeros,
    shown:
      speedMs === null
        ? held
        : { speedMs, courseDeg: fix.courseDeg, at: now, until: now + SIGNAL_LOST_MS - 1 },
    peak: advancePeak(trip.peak, fix, speedMs),
    odometer: advanceOdometer(trip.odometer, fix, speedMs),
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
  const speedMs = shown && now >= shown.at && now <= shown.until ? shown.speedMs : null;
  const maxMs = Math.max(peakMs(peak), speedMs ?? 0);
  const { distanceM, movingS } = odometer.total;
  const meanMs = distanceM / movingS;
  // An average well above the maximum rests on positions alone; a hair above it is rounding.
  const averageMs = meanMs <= maxMs * 1.05 ? Math.min(meanMs, maxMs) : null;
  return { speedMs, maxMs, averageMs, distanceM, movingS };
}

/** Starts the figures again from the speed now on screen, and returns what that took away. */
export function clearFigures(trip: Trip, now: number): { trip: Trip; cleared: Figures } {
  const { peak, odometer } = trip;
  const isCurrent = readTrip(trip, now).speedMs !== null;
  return {
    trip: {
      ...trip,
      peak: { ...peak, keptMs: 0, latest: isCurrent ? peak.latest : null },
      odometer: { ...odometer, total: ZERO_TALLY, anchor: isCurrent ? odometer.anchor : null },
    },
    cleared: { ...odometer.total, maxMs: isCurrent ? peak.keptMs : peakMs(peak) },
  };
}

/** Undoes `clearFigures`, keeping what has been counted since. */
export function restoreFigures(trip: Trip, cleared: Figures): Trip {
  const { peak, odometer } = trip;
  return {
    ...trip,
    peak: { ...peak, keptMs: Math.max(peak.keptMs, cleared.maxMs) },
    odometer: { ...odometer, total: addTallies(odometer.total, cleared) },
  };
}
