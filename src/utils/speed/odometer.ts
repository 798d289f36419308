/** Distance and moving time: speed summed over time, with straight lines across stretches that have none. */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import {
  acceleration,
  accuracyOf,
  HARDEST_BRAKING_MPS2,
  POOR_ACCURACY_M,
  secondsBetween,
  SIGNAL_LOST_MS,
  STILL_BELOW_MPS,
} from './limits';

/** A resting receiver's brief twitches of speed add up to less than this. */
const DEPARTURE_M = 5;
/** Stated accuracy holds two times in three. At twice that, a resting phone's wander is very rare. */
const WANDER = 2;
/** With no speed to compare, a position that moves faster than this (250 km/h) has jumped. */
const JUMP_MPS = 70;

export interface Totals {
  distanceM: number;
  movingS: number;
}

export const ZERO_TOTALS: Totals = { distanceM: 0, movingS: 0 };

export interface Odometer {
  total: Totals;
  /** Movement since the last stop that is still too small to count. Null once under way. */
  departure: Totals | null;
  /** The fix up to which movement is accounted for, with its believed speed. */
  anchor: Fix | null;
}

export const FRESH_ODOMETER: Odometer = { total: ZERO_TOTALS, departure: ZERO_TOTALS, anchor: null };

export function addTotals(a: Totals, b: Totals): Totals {
  return { distanceM: a.distanceM + b.distanceM, movingS: a.movingS + b.movingS };
}

function roll(odometer: Odometer, from: number, to: number, seconds: number, anchor: Fix): Odometer {
  const change = acceleration({ speedMps: from, timeMs: 0 }, { speedMps: to, timeMs: seconds * 1000 });
  const meanMps = Math.abs(change) > HARDEST_BRAKING_MPS2 ? Math.min(from, to) : (from + to) / 2;
  const leg = { distanceM: meanMps * seconds, movingS: meanMps > 0 ? seconds : 0 };
  const moved = addTotals(odometer.departure ?? ZERO_TOTALS, leg);
  const counts = odometer.departure === null || moved.distanceM >= DEPARTURE_M;
  const pending = counts ? null : moved;
  return {
    total: counts ? addTotals(odometer.total, moved) : odometer.total,
    departure: to === 0 ? ZERO_TOTALS : pending,
    anchor,
  };
}

function bridge(odometer: Odometer, from: Fix, to: Fix, seconds: number): Odometer {
  const metres = distanceM(from, to);
  const fastestMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0);
  const doubtM = (accuracyOf(from) + accuracyOf(to)) * (fastestMps > 0 ? 1 : WANDER);
  if (metres <= doubtM) return to.speedMps === null ? odometer : { ...odometer, anchor: to };

  const paceMps = metres / seconds;
  const isTravel = paceMps >= STILL_BELOW_MPS && paceMps <= Math.max(JUMP_MPS, 2 * fastestMps);
  const leg = isTravel ? { distanceM: metres, movingS: seconds } : ZERO_TOTALS;
  return { ...odometer, total: addTotals(odometer.total, leg), anchor: to };
}

/** `speedMps` is the believed speed of the fix, or null. */
export function advanceOdometer(odometer: Odometer, fix: Fix, speedMps: number | null): Odometer {
  if (accuracyOf(fix) > POOR_ACCURACY_M) return odometer;
  const from = odometer.anchor;
  const to = { ...fix, speedMps };
  const seconds = from ? secondsBetween(from, to) : 0;
  if (!from || seconds <= 0) return { ...odometer, anchor: to };

  return from.speedMps !== null && speedMps !== null && seconds * 1000 <= SIGNAL_LOST_MS
    ? roll(odometer, from.speedMps, speedMps, seconds, to)
    : bridge(odometer, from, to, seconds);
}
