/** The physical limits that the speed rules share. */
import type { Fix } from '@/types/position';

/** A receiver at rest reports up to this much. */
export const STILL_BELOW_MPS = 0.5;

/** Five missed fixes: the last speed says nothing about the present. */
export const SIGNAL_LOST_MS = 5000;

/** Tyres give about 1 g, so no vehicle sheds more speed than this in a second. */
export const HARDEST_BRAKING_MPS2 = 12;

/** Worse than this, satellites are few or reflected, and the badge says weak. */
export const WEAK_ACCURACY_M = 30;

/** Worse than this, the position comes from Wi-Fi, masts or dead reckoning. */
export const POOR_ACCURACY_M = 50;

/** What a phone manages under open sky, assumed when it states no accuracy. */
const TYPICAL_ACCURACY_M = 5;

export function accuracyOf(fix: Fix): number {
  return fix.accuracyM ?? TYPICAL_ACCURACY_M;
}

export function secondsBetween(earlier: { timeMs: number }, later: { timeMs: number }): number {
  return (later.timeMs - earlier.timeMs) / 1000;
}

export interface Sample {
  speedMps: number;
  timeMs: number;
}

/** Change of speed per second. Receivers work in whole seconds, so closer samples count as one apart. */
export function acceleration(earlier: Sample, later: Sample): number {
  return (later.speedMps - earlier.speedMps) / Math.max(1, secondsBetween(earlier, later));
}
