/** How far the position can be trusted just now. */
import type { Fix } from '@/types/position';

import { SIGNAL_LOST_MS, WEAK_ACCURACY_M } from './limits';
import type { Trip } from './trip';

/** Long enough to ride out an underpass without dimming the list. */
const OLD_AFTER_MS = 30_000;
/** A saved spot must be where the user stands now. */
const FRESH_FOR_MS = 10_000;

export type Signal = 'waiting' | 'good' | 'weak' | 'lost' | 'old';

function positionWithin({ position, hasAnswered }: Trip, now: number, limitMs: number): Fix | null {
  // A position from the future means that the clock was set back, so its age is unknown.
  return position && hasAnswered && now >= position.timeMs && now - position.timeMs <= limitMs
    ? position
    : null;
}

export function signalOf(trip: Trip, now: number): Signal {
  if (!trip.position) return 'waiting';
  if (!positionWithin(trip, now, OLD_AFTER_MS)) return 'old';
  if (!trip.live) return 'waiting';
  if (now - trip.live.timeMs >= SIGNAL_LOST_MS) return 'lost';
  return (trip.live.accuracyM ?? 0) > WEAK_ACCURACY_M ? 'weak' : 'good';
}

/** The position, if it is recent enough to be saved without a question. */
export function freshFix(trip: Trip, now: number): Fix | null {
  return positionWithin(trip, now, FRESH_FOR_MS);
}
