/** The vehicle's range: it counts down with the way driven, and never promises more than is known. */
import type { Range } from '@/types/journey';
import type { Fix } from '@/types/position';
import type { TravelMode } from '@/types/settings';

import { distanceM } from '../geo/sphere';
import { DETOUR, type TravelEstimate } from '../places/eta';
import type { Totals } from '../speed/totals';

/** Few drives are longer than this many times their straight line. */
const WORST_DETOUR = 1.5;
/** What a known road distance is allowed to grow by. */
const ROAD_RESERVE = 1.15;
/** A gap between fixes that is longer than this was not watched. */
const UNSEEN_S = 60;
/** In this much time unseen, the vehicle may have gone anywhere and come back. */
const LONG_UNSEEN_S = 15 * 60;
const LAPSES_AFTER_MS = 24 * 3_600_000;
/** Faster than a run: whatever the mode says, this may be the vehicle. */
const VEHICLE_MPS = 5;

export type RangeVerdict = 'in' | 'tight' | 'out' | 'unconfirmed';

export function hasRange(mode: TravelMode): boolean {
  return mode === 'car' || mode === 'bike';
}

/** Whether the range is only an upper bound. */
export function isUnconfirmed({ unseenS }: Range): boolean {
  return unseenS > LONG_UNSEEN_S;
}

export function hasLapsed({ setAtMs }: Range, now: number): boolean {
  return now - setAtMs > LAPSES_AFTER_MS;
}

/** Takes a live fix. `driven` is what the odometer has added since the last one; null for a launch's first. */
export function advanceRange(range: Range, fix: Fix, driven: Totals | null, mode: TravelMode): Range {
  const { countedTo } = range;
  const seconds = Math.abs(fix.timeMs - (countedTo?.timeMs ?? range.setAtMs)) / 1000;
  const unseenM = driven ? driven.unseenM : distanceM(countedTo ?? fix, fix);
  const isMissed = seconds > UNSEEN_S || (!hasRange(mode) && (fix.speedMps ?? 0) > VEHICLE_MPS);
  const usedM = hasRange(mode) ? (driven?.seenM ?? 0) + unseenM * DETOUR[mode] : 0;
  return {
    ...range,
    leftM: Math.max(0, range.leftM - usedM),
    unseenS: range.unseenS + (isMissed ? seconds : 0),
    countedTo: { lat: fix.lat, lon: fix.lon, timeMs: fix.timeMs },
  };
}

/** Null where the way is on foot. */
export function judgeRange(range: Range, straightM: number, travel: TravelEstimate): RangeVerdict | null {
  if (!hasRange(travel.mode)) return null;
  if (travel.metres > range.leftM) return 'out';
  if ((travel.isRoad ? travel.metres * ROAD_RESERVE : straightM * WORST_DETOUR) > range.leftM) return 'tight';
  return isUnconfirmed(range) ? 'unconfirmed' : 'in';
}
