/** The live number: the fix's own speed, unless that cannot be true. */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import { DROPOUT_S, LEAP_MPS, secondsBetween, SIGNAL_LOST_MS, STILL_BELOW_MPS, uncertaintyM } from './limits';

/** The speed to show, and the last moment at which to show it. */
export interface ShownSpeed {
  speedMps: number;
  courseDeg: number | null;
  timeMs: number;
  until: number;
}

/** Far above both the previous speed and what the positions show. The next fix may still agree with it. */
function isLeap(previous: Fix | null, fix: Fix, speedMps: number): boolean {
  if (!previous) return false;
  const groundMps =
    (distanceM(previous, fix) - uncertaintyM(previous, fix)) / Math.max(1, secondsBetween(previous, fix));
  return speedMps > Math.max(previous.speedMps ?? 0, groundMps) + LEAP_MPS;
}

export function showSpeed(previous: Fix | null, fix: Fix): ShownSpeed | null {
  const { speedMps, courseDeg, timeMs } = fix;
  if (speedMps === null || isLeap(previous, fix, speedMps)) return null;
  return {
    speedMps: speedMps < STILL_BELOW_MPS ? 0 : speedMps,
    courseDeg,
    timeMs,
    until: timeMs + SIGNAL_LOST_MS - 1,
  };
}

/** Through a false zero, the last speed stays for a moment. */
export function holdSpeed(shown: ShownSpeed | null): ShownSpeed | null {
  return shown?.speedMps ? { ...shown, until: shown.timeMs + DROPOUT_S * 1000 } : null;
}

export function speedAt(shown: ShownSpeed | null, now: number): number | null {
  return shown && now >= shown.timeMs && now <= shown.until ? shown.speedMps : null;
}
