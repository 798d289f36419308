/** The edge: cleans a raw fix and decides whether it is live, old or to be dropped. */
import type { Fix, RawFix } from '@/types/position';

import { isOnEarth } from '../geo/sphere';

/** Delivery takes up to a few seconds. A fix later than this came from a cache. */
const MAX_DELAY_MS = 5000;
/** A fix cannot come from the future. This allows for the delay inside the learnt offset. */
const MAX_LEAD_MS = 2000;
/** Cached fixes come in one burst; live ones are spread out. */
const MIN_BEAT_MS = 100;
/** Civil GPS receivers stop reporting at 1,000 knots. */
const MAX_SPEED_MPS = 515;

interface Stamp {
  taken: number;
  received: number;
}

export interface FixClock {
  /** The device's clock less the fixes' clock. */
  offsetMs: number;
  lastTaken: number;
  /** The previous fix, if its time was not believed. */
  odd: Stamp | null;
}

export const NEW_FIX_CLOCK: FixClock = { offsetMs: 0, lastTaken: -Infinity, odd: null };

export interface ValidatedFix {
  clock: FixClock;
  /** Null when the fix is dropped. */
  fix: Fix | null;
  isLive: boolean;
}

function known(value: number | null, limit: number): number | null {
  return value !== null && value >= 0 && value <= limit ? value : null;
}

function clean({ coords }: RawFix, timeMs: number): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // Android reports an unknown accuracy as 0.
    accuracyM: known(coords.accuracy, Number.MAX_VALUE) || null,
    speedMps: known(coords.speed, MAX_SPEED_MPS),
    courseDeg: known(coords.heading, 360),
    timeMs,
  };
}

/** Two fixes whose times advance as the device's clock does are live, whatever the clocks' difference. */
function keepsTime(earlier: Stamp, later: Stamp): boolean {
  const waited = later.received - earlier.received;
  const slip = Math.abs(later.taken - earlier.taken - waited);
  return waited >= MIN_BEAT_MS && slip <= Math.min(waited / 2, MAX_LEAD_MS);
}

export function validateFix(clock: FixClock, raw: RawFix, now: number): ValidatedFix {
  const taken = raw.timestamp;
  const fix = clean(raw, now);
  if (!Number.isFinite(taken) || !isOnEarth(fix)) return { clock, fix: null, isLive: false };

  const stamp = { taken, received: now };
  const delay = now - taken - clock.offsetMs;
  const isNewer = taken > clock.lastTaken;
  if (isNewer && delay <= MAX_DELAY_MS && delay >= -MAX_LEAD_MS) {
    return { clock: { offsetMs: clock.offsetMs, lastTaken: taken, odd: null }, fix, isLive: true };
  }
  if (clock.odd && keepsTime(clock.odd, stamp)) {
    return { clock: { offsetMs: now - taken, lastTaken: taken, odd: null }, fix, isLive: true };
  }
  const cached =
    isNewer && delay > 0 ? { ...fix, speedMps: null, courseDeg: null, timeMs: now - delay } : null;
  return { clock: { ...clock, odd: stamp }, fix: cached, isLive: false };
}
