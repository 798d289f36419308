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
const MAX_SPEED_MS = 515;

interface Stamp {
  taken: number;
  received: number;
}

export interface Intake {
  /** The device's clock less the fixes' clock. */
  offsetMs: number;
  lastTaken: number;
  /** The previous fix, if its time was not believed. */
  odd: Stamp | null;
}

export const FRESH_INTAKE: Intake = { offsetMs: 0, lastTaken: -Infinity, odd: null };

export interface Admission {
  intake: Intake;
  /** Null when the fix is dropped. */
  fix: Fix | null;
  isLive: boolean;
}

function known(value: number | null, limit: number): number | null {
  return value !== null && value >= 0 && value <= limit ? value : null;
}

function clean({ coords }: RawFix, at: number): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // Android reports an unknown accuracy as 0.
    accuracyM: known(coords.accuracy, Number.MAX_VALUE) || null,
    speedMs: known(coords.speed, MAX_SPEED_MS),
    courseDeg: known(coords.heading, 360),
    at,
  };
}

/** Two fixes whose times advance as the device's clock does are live, whatever the clocks' difference. */
function keepsTime(earlier: Stamp, later: Stamp): boolean {
  const waited = later.received - earlier.received;
  const slip = Math.abs(later.taken - earlier.taken - waited);
  return waited >= MIN_BEAT_MS && slip <= Math.min(waited / 2, MAX_LEAD_MS);
}

export function admit(intake: Intake, raw: RawFix, now: number): Admission {
  const taken = raw.timestamp;
  const fix = clean(raw, now);
  if (!Number.isFinite(taken) || !isOnEarth(fix)) return { intake, fix: null, isLive: false };

  const stamp = { taken, received: now };
  const delay = now - taken - intake.offsetMs;
  const isNewer = taken > intake.lastTaken;
  if (isNewer && delay <= MAX_DELAY_MS && delay >= -MAX_LEAD_MS) {
    return { intake: { offsetMs: intake.offsetMs, lastTaken: taken, odd: null }, fix, isLive: true };
  }
  if (intake.odd && keepsTime(intake.odd, stamp)) {
    return { intake: { offsetMs: now - taken, lastTaken: taken, odd: null }, fix, isLive: true };
  }
  const cached = isNewer && delay > 0 ? { ...fix, speedMs: null, courseDeg: null, at: now - delay } : null;
  return { intake: { ...intake, odd: stamp }, fix: cached, isLive: false };
}
