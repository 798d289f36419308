/** The vehicle's range: it counts down with the way driven, and never promises more than is known. */
import type { Range } from '@/types/journey';
import type { Fix, Point } from '@/types/position';
import type { TravelMode } from '@/types/settings';

import { distanceM } from '../geo/sphere';
import { DETOUR, isOnFoot, type TravelEstimate } from '../places/eta';
import type { Totals } from '../speed/totals';
import { UNSEEN_S } from './approach';

/** Few drives are longer than this many times their straight line. */
const WORST_DETOUR = 1.5;
/** What a known road distance is allowed to grow by. */
const ROAD_RESERVE = 1.15;
/** In this much time unseen, the vehicle may have gone anywhere and come back. */
const LONG_UNSEEN_S = 15 * 60;
const LAPSES_AFTER_MS = 24 * 3_600_000;
/** Faster than a run: whatever the mode says, this may be the vehicle. */
const VEHICLE_MPS = 5;
/** A longer line than this allows began at a position that was already out of date. */
const FASTEST_MPS = 60;

export type RangeVerdict = 'in' | 'tight' | 'out' | 'unconfirmed';

export function hasRange(mode: TravelMode): boolean {
  return !isOnFoot(mode);
}

/** `from` is the last known position, however old. */
export function newRange(leftM: number, from: Point | null, now: number): Range {
  const countedTo = from && { lat: from.lat, lon: from.lon, timeMs: now };
  return { leftM, setAtMs: now, unseenS: 0, isUnconfirmed: false, countedTo };
}

export function hasLapsed({ setAtMs }: Range, now: number): boolean {
  return now - setAtMs > LAPSES_AFTER_MS;
}

/** Takes a live fix. `driven` is what the odometer has added since the last one; null for a launch's first. */
export function advanceRange(range: Range, fix: Fix, driven: Totals | null, mode: TravelMode): Range {
  const { countedTo } = range;
  const seconds = Math.abs(fix.timeMs - (countedTo?.timeMs ?? range.setAtMs)) / 1000;
  const straightM = Math.min(distanceM(countedTo ?? fix, fix), seconds * FASTEST_MPS);
  const usedM = driven ? driven.seenM + driven.unseenM * DETOUR[mode] : straightM * DETOUR[mode];
  const isUnseen = seconds > UNSEEN_S;
  const unseenS = range.unseenS + (isUnseen ? seconds : 0);
  const isRiding = (isUnseen ? straightM / seconds : (fix.speedMps ?? 0)) > VEHICLE_MPS;
  const isUncounted = hasRange(mode) ? isUnseen && !countedTo : isRiding;
  return {
    ...range,
    leftM: Math.max(0, range.leftM - (hasRange(mode) ? usedM : 0)),
    unseenS,
    isUnconfirmed: range.isUnconfirmed || isUncounted || unseenS > LONG_UNSEEN_S,
    countedTo: { lat: fix.lat, lon: fix.lon, timeMs: fix.timeMs },
  };
}

/** Null where the way is on foot. */
export function judgeRange(range: Range, straightM: number, travel: TravelEstimate): RangeVerdict | null {
  if (!hasRange(travel.mode)) return null;
  if (travel.metres > range.leftM) return 'out';
  if ((travel.isRoad ? travel.metres * ROAD_RESERVE : straightM * WORST_DETOUR) > range.leftM) return 'tight';
  return range.isUnconfirmed ? 'unconfirmed' : 'in';
}
