/** How far the position can be trusted just now. */
import type { Fix } from '@/types/position';

import { accuracyOf, isCoarse, SIGNAL_LOST_MS, WEAK_ACCURACY_M } from './limits';
import { OLD_AFTER_MS, type Trip } from './trip';

/** A saved spot must be where the user stands now. */
const FRESH_FOR_MS = 10_000;

export type Signal = 'waiting' | 'good' | 'weak' | 'approximate' | 'lost' | 'old';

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
  if (isCoarse(trip.position)) return 'approximate';
  return accuracyOf(trip.live) > WEAK_ACCURACY_M ? 'weak' : 'good';
}

/** Fixes are coming in. */
export function isLive(signal: Signal): boolean {
  return signal === 'good' || signal === 'weak' || signal === 'approximate';
}

/** The position, if it is recent enough to be saved without a question. */
export function freshFix(trip: Trip, now: number): Fix | null {
  return positionWithin(trip, now, FRESH_FOR_MS);
}
