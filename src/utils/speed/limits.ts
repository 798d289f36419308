/** The physical limits that the speed rules share. */
import type { Fix } from '@/types/position';

/** A receiver at rest reports up to this much. */
export const STILL_BELOW_MPS = 0.5;
/** Five missed fixes: the last speed says nothing about the present. */
export const SIGNAL_LOST_MS = 5000;
/** Most false zeros pass within this time, and a vehicle's speed changes little in it. */
export const DROPOUT_S = 3;
/** Speeds further apart than this say nothing about the time between them. */
const LONGEST_INTERVAL_S = 15;
/** No vehicle gains this much from one fix to the next. */
export const LEAP_MPS = 30;
/** Worse than this, satellites are few or reflected, and the badge says weak. */
export const WEAK_ACCURACY_M = 30;
/** Worse than this, the position may come from Wi-Fi or dead reckoning. */
export const POOR_ACCURACY_M = 50;
/** Worse than this, the position comes from masts, or is blurred on purpose. */
const COARSE_ACCURACY_M = 100;
/** What a phone manages under open sky, assumed when it states no accuracy. */
const TYPICAL_ACCURACY_M = 5;

/** A fix whose speed is known. */
export type Sample = Fix & { speedMps: number };

export function accuracyOf(fix: Fix): number {
  return fix.accuracyM ?? TYPICAL_ACCURACY_M;
}

export function isCoarse(fix: Fix): boolean {
  return accuracyOf(fix) > COARSE_ACCURACY_M;
}

/** How far out the distance between two fixes may be. */
export function uncertaintyM(a: Fix, b: Fix): number {
  return accuracyOf(a) + accuracyOf(b);
}

export function secondsBetween(earlier: Fix, later: Fix): number {
  return (later.timeMs - earlier.timeMs) / 1000;
}

/** Change of speed per second. Receivers work in whole seconds, so closer samples count as one apart. */
export function accelerationMps2(earlier: Sample, later: Sample): number {
  return (later.speedMps - earlier.speedMps) / Math.max(1, secondsBetween(earlier, later));
}

/** The distance that two speeds imply for the time between them. */
export function integrateM(earlier: Sample, later: Sample): number {
  return ((earlier.speedMps + later.speedMps) / 2) * secondsBetween(earlier, later);
}

export function areConsecutive(earlier: Fix, later: Fix): boolean {
  const seconds = secondsBetween(earlier, later);
  return seconds >= 0 && seconds <= LONGEST_INTERVAL_S;
}
