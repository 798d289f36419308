/** Distance and moving time: speed summed over time, with straight lines across stretches that have none. */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import {
  acceleration,
  accuracyOf,
  HARDEST_BRAKING_MS2,
  POOR_ACCURACY_M,
  secondsBetween,
  SIGNAL_LOST_MS,
  STILL_BELOW_MS,
} from './limits';

/** A resting receiver's brief twitches of speed add up to less than this. */
const DEPARTURE_M = 5;
/** Stated accuracy holds two times in three. At twice that, a resting phone's wander is very rare. */
const WANDER = 2;
/** With no speed to compare, a position that moves faster than this (250 km/h) has jumped. */
const JUMP_MS = 70;

export interface Tally {
  distanceM: number;
  movingS: number;
}

export const ZERO_TALLY: Tally = { distanceM: 0, movingS: 0 };

export interface Odometer {
  total: Tally;
  /** Movement since the last stop that is still too small to count. Null once under way. */
  departure: Tally | null;
  /** The fix up to which movement is accounted for, with its believed speed. */
  anchor: Fix | null;
}

export const FRESH_ODOMETER: Odometer = { total: ZERO_TALLY, departure: ZERO_TALLY, anchor: null };

export function addTallies(a: Tally, b: Tally): Tally {
  return { distanceM: a.distanceM + b.distanceM, movingS: a.movingS + b.movingS };
}

function roll(odometer: Odometer, from: number, to: number, seconds: number, anchor: Fix): Odometer {
  const change = acceleration({ speedMs: from, at: 0 }, { speedMs: to, at: seconds * 1000 });
  const meanMs = Math.abs(change) > HARDEST_BRAKING_MS2 ? Math.min(from, to) : (from + to) / 2;
  const leg = { distanceM: meanMs * seconds, movingS: meanMs > 0 ? seconds : 0 };
  const moved = addTallies(odometer.departure ?? ZERO_TALLY, leg);
  const counts = odometer.departure === null || moved.distanceM >= DEPARTURE_M;
  const pending = counts ? null : moved;
  return {
    total: counts ? addTallies(odometer.total, moved) : odometer.total,
    departure: to === 0 ? ZERO_TALLY : pending,
    anchor,
  };
}

function bridge(odometer: Odometer, from: Fix, to: Fix, seconds: number): Odometer {
  const metres = distanceM(from, to);
  const fastestMs = Math.max(from.speedMs ?? 0, to.speedMs ?? 0);
  const doubtM = (accuracyOf(from) + accuracyOf(to)) * (fastestMs > 0 ? 1 : WANDER);
  if (metres <= doubtM) return to.speedMs === null ? odometer : { ...odometer, anchor: to };

  const paceMs = metres / seconds;
  const isTravel = paceMs >= STILL_BELOW_MS && paceMs <= Math.max(JUMP_MS, 2 * fastestMs);
  const leg = isTravel ? { distanceM: metres, movingS: seconds } : ZERO_TALLY;
  return { ...odometer, total: addTallies(odometer.total, leg), anchor: to };
}

/** `speedMs` is the believed speed of the fix, or null. */
export function advanceOdometer(odometer: Odometer, fix: Fix, speedMs: number | null): Odometer {
  if (accuracyOf(fix) > POOR_ACCURACY_M) return odometer;
  const from = odometer.anchor;
  const to = { ...fix, speedMs };
  const seconds = from ? secondsBetween(from, to) : 0;
  if (!from || seconds <= 0) return { ...odometer, anchor: to };

  return from.speedMs !== null && speedMs !== null && seconds * 1000 <= SIGNAL_LOST_MS
    ? roll(odometer, from.speedMs, speedMs, seconds, to)
    : bridge(odometer, from, to, seconds);
}
