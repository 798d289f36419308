/** Follows one trip towards a destination: the time and the way so far, and when it passed each of a few distances. */
import type { Fix, Point } from '@/types/position';
import type { Settings, TravelMode } from '@/types/settings';

import { bearingDeg, distanceM } from '../geo/sphere';
import { DETOUR, isOnFoot } from '../places/eta';
import { secondsBetween, uncertaintyM } from '../speed/limits';

/** Nearer than this, the user has arrived. A car is parked about that far from a door. */
export const ARRIVED_M = 75;
/** The way is measured in steps at least this long, which a resting position's wander seldom takes. */
const STEP_M = 30;
/** Longer than a red light or a queue. Such a stop is no part of the pace. */
const BREAK_S = 300;
/** To stay this near one spot for as long is a break too, though the position wanders or the user strolls. */
const STAY_M: Record<TravelMode, number> = { car: 200, bike: 150, hike: 50, walk: 50 };
/** No faster than this, the user is on foot. */
const STROLL_MPS = 2.5;
/** A longer gap between fixes was not watched, and the way was longer than its straight line. */
export const UNSEEN_S = 60;
/** Each distance at which progress is noted is this share of the one before. */
const MARK_RATIO = 0.7;
/** Faster than this, the user is riding in something else, or the position has jumped. */
const TOP_MPS: Record<TravelMode, number> = { car: 100, bike: 20, hike: 5, walk: 5 };
/** A trip that is first seen at this speed has its slow start behind it. */
const UNDER_WAY_MPS = 15;

export interface Goal extends Point {
  id: string;
  mode: TravelMode;
  modeSpeedsKmh: Settings['modeSpeedsKmh'];
}

export interface Progress {
  distanceM: number;
  elapsedS: number;
  wayM: number;
}

export interface Approach {
  /** The end of the last step, and the progress there. */
  anchor: Fix;
  progress: Progress;
  /** The spot that the user has not yet left, and the progress on reaching it. */
  stay: { fix: Fix; progress: Progress };
  /** The start, and then each noted distance. */
  marks: Progress[];
  /** The bearing from the destination to the start. */
  sideDeg: number;
  hasSlowStart: boolean;
  /** False when the last step was not watched, so that its end may be long after the user got there. */
  isWatched: boolean;
}

export function startApproach(goal: Goal, fix: Fix): Approach {
  const progress = { distanceM: distanceM(fix, goal), elapsedS: 0, wayM: 0 };
  const hasSlowStart = (fix.speedMps ?? 0) < UNDER_WAY_MPS;
  return {
    anchor: fix,
    progress,
    stay: { fix, progress },
    marks: [progress],
    sideDeg: bearingDeg(goal, fix),
    hasSlowStart,
    isWatched: true,
  };
}

/** The time since the last step that counts towards the pace: none before setting off, and none in a break. */
export function waitingS(approach: Approach, now: number): number {
  return isAtRest(approach, now) ? 0 : Math.max(0, now - approach.anchor.timeMs) / 1000;
}

/** Not yet set off, or in a break. */
export function isAtRest({ anchor, progress }: Approach, now: number): boolean {
  return progress.wayM === 0 || now - anchor.timeMs >= BREAK_S * 1000;
}

/** Takes a break out of the trip: only the way across its spot counts, at the pace so far. */
function skipBreak(approach: Approach, fix: Fix, leftM: number): Approach {
  const { fix: spot, progress: before } = approach.stay;
  const growth = before.wayM > 0 ? 1 + distanceM(spot, fix) / before.wayM : 1;
  const progress = { distanceM: leftM, elapsedS: before.elapsedS * growth, wayM: before.wayM * growth };
  const marks = approach.marks.filter(({ wayM }) => wayM <= before.wayM);
  return { ...approach, anchor: fix, progress, marks: marks.length > 0 ? marks : [before] };
}

export function advanceApproach(approach: Approach, goal: Goal, fix: Fix, previous: Fix): Approach {
  const { anchor, progress, marks } = approach;
  const stepM = distanceM(anchor, fix);
  const seconds = secondsBetween(anchor, fix);
  const leftM = distanceM(fix, goal);
  if (leftM >= ARRIVED_M && stepM < Math.max(STEP_M, uncertaintyM(anchor, fix))) return approach;
  // One short, fast step at a walker's reported speed is the position's noise.
  const isNoise = stepM < 10 * STEP_M && (fix.speedMps ?? Infinity) < TOP_MPS[goal.mode];
  if (!isNoise && stepM > TOP_MPS[goal.mode] * Math.max(1, seconds)) return startApproach(goal, fix);

  const { stay } = approach;
  const isWatched = secondsBetween(previous, fix) < UNSEEN_S;
  const isStrolling = (fix.speedMps ?? stepM / seconds) < STROLL_MPS;
  // The walk to the vehicle is no part of its trip.
  if (isWatched && isStrolling && progress.wayM === 0 && !isOnFoot(goal.mode))
    return startApproach(goal, fix);
  const stayM = Math.max(STAY_M[goal.mode], 2 * uncertaintyM(stay.fix, fix));
  const isStaying = leftM >= ARRIVED_M && distanceM(stay.fix, fix) < stayM;
  if (isStaying && isStrolling && secondsBetween(stay.fix, fix) > BREAK_S)
    return skipBreak(approach, fix, leftM);

  const wayM = isWatched ? stepM : stepM * DETOUR[goal.mode];
  const paceMps =
    progress.elapsedS > 0 ? progress.wayM / progress.elapsedS : goal.modeSpeedsKmh[goal.mode] / 3.6;
  const usualS = wayM / paceMps;
  const isFirst = progress.wayM === 0 && isWatched;
  const wasBreak = seconds < 0 || seconds > 2 * usualS + BREAK_S;
  // The time before the first step may have been spent getting ready.
  const stepS = wasBreak
    ? usualS
    : isFirst
      ? Math.min(seconds, wayM / Math.max(1, (fix.speedMps ?? 0) / 2))
      : seconds;
  const next = { distanceM: leftM, elapsedS: progress.elapsedS + stepS, wayM: progress.wayM + wayM };

  const [first, nearest] = [marks[0], marks[marks.length - 1]];
  // A break before any progress, or an unseen way off from the destination, was another trip.
  if (wasBreak ? progress.distanceM >= first.distanceM : !isWatched && leftM > first.distanceM)
    return startApproach(goal, fix);
  const moved = {
    ...approach,
    anchor: fix,
    progress: next,
    isWatched,
    stay: isStaying ? stay : { fix, progress: next },
  };
  // The marks begin where the user turns towards the destination, and again after turning well away from it.
  const farthestM = nearest === first ? first.distanceM : 1.5 * nearest.distanceM + 10 * STEP_M;
  if (leftM > farthestM) return { ...moved, marks: [next], sideDeg: bearingDeg(goal, fix) };
  return leftM < Math.max(ARRIVED_M, MARK_RATIO * nearest.distanceM)
    ? { ...moved, marks: [...marks, next] }
    : moved;
}
