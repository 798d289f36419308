/** The time left at this trip's own pace, allowing for the slow ends of a drive. */
import type { TravelMode } from '@/types/settings';

import { DETOUR } from '../places/eta';
import type { Approach, Goal } from './approach';

/** The speed among the junctions and side streets at each end of a trip, and how far from that end they fade. */
const SLOW_END: Record<TravelMode, { kmh: number; reachM: number }> = {
  car: { kmh: 25, reachM: 3000 },
  bike: { kmh: 8, reachM: 500 },
  hike: { kmh: Infinity, reachM: 1 },
  walk: { kmh: Infinity, reachM: 1 },
};
/** The mode's speed counts as much as this share of the way left, covered at this trip's pace. */
const MODE_SPEED_WEIGHT = 0.15;
/** Streets wind more than trunk roads: a drive's detour is above the spec's when near, and under it when far. */
const CAR_DETOUR = { near: 1.5, far: 1.2, reachM: 3000 };

/** Trails wind far more than the spec's factor, and go on as they began. The factor counts as this much closing. */
const TRAIL_PRIOR_M = 300;

function wayLeftM({ mode }: Goal, { marks: [start], progress }: Approach, distanceM: number): number {
  if (mode === 'hike') {
    const closedM = Math.max(0, start.distanceM - progress.distanceM) + TRAIL_PRIOR_M;
    const detour = (progress.wayM - start.wayM + DETOUR.hike * TRAIL_PRIOR_M) / closedM;
    return distanceM * Math.max(DETOUR.hike, Math.min(3, detour));
  }
  const { near, far, reachM } = CAR_DETOUR;
  return distanceM * (mode === 'car' ? far + (near - far) * Math.exp(-distanceM / reachM) : DETOUR[mode]);
}

export function leftAtPaceS(goal: Goal, approach: Approach, distanceM: number, waitedS: number): number {
  const { kmh, reachM } = SLOW_END[goal.mode];
  const doneM = approach.progress.wayM;
  const leftM = wayLeftM(goal, approach, distanceM);

  /** How much of the stretch between two points of the trip, each given from its start, lies in a slow end. */
  function slowM(fromM: number, toM: number): number {
    const fade = (metres: number): number => reachM * Math.exp(-metres / reachM);
    const atStartM = approach.hasSlowStart ? fade(fromM) - fade(toM) : 0;
    return Math.min(toM - fromM, atStartM + fade(doneM + leftM - toM) - fade(doneM + leftM - fromM));
  }

  // Paces are in seconds a metre. A trip that is slower than a slow end has one pace throughout.
  const [slowPace, modePace] = [3.6 / kmh, 3.6 / goal.modeSpeedsKmh[goal.mode]];
  const priorM = MODE_SPEED_WEIGHT * leftM + 1;
  const spentS = approach.progress.elapsedS + waitedS + priorM * modePace;
  const [slowDoneM, slowLeftM] = [slowM(0, doneM), slowM(doneM, doneM + leftM)];
  const meanPace = spentS / (doneM + priorM);
  if (meanPace >= slowPace) return leftM * meanPace;
  const openPace = Math.max(
    Math.min(meanPace, modePace / 1.5),
    (spentS - slowDoneM * slowPace) / (doneM + priorM - slowDoneM),
  );
  return slowLeftM * slowPace + (leftM - slowLeftM) * openPace;
}
