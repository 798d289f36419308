/** Earlier arrivals: what is kept of a trip, and the time left that they predict. */
import type { Arrival, Checkpoint } from '@/types/journey';
import type { Place } from '@/types/place';

import { compassPoint, shortestTurn } from '../geo/angles';
import { type Approach, ARRIVED_M, type Goal } from './approach';

const MAX_PER_PLACE = 5;
const MAX_IN_ALL = 50;
/** A shorter trip is a stroll round the place. */
const SHORTEST_TRIP_M = 4 * ARRIVED_M;
/** Trips from within this angle of each other mostly share their roads. */
const SAME_SIDE_DEG = 45;

/** A trip that is this share and this long behind earlier ones is on another road, or in other traffic. */
const BEHIND_SHARE = 0.25;
const BEHIND_S = 180;

/** Null for a trip that is too short, or whose end the app did not see. */
export function toArrival(
  { id, lat, lon, mode }: Goal,
  { marks, progress, sideDeg, isWatched }: Approach,
): Arrival | null {
  if (!isWatched || marks.length < 2 || marks[0].distanceM < SHORTEST_TRIP_M) return null;
  const checkpoints = marks.map(({ distanceM, elapsedS, wayM }) => ({
    distanceM: Math.round(distanceM),
    leftS: Math.round(progress.elapsedS - elapsedS),
    wayM: Math.round(progress.wayM - wayM),
  }));
  return { placeId: id, lat, lon, mode, sideDeg: compassPoint(sideDeg) * 22.5, checkpoints };
}

/** Newest first. */
export function withArrival(arrivals: Arrival[], arrival: Arrival): Arrival[] {
  // Its change may be applied twice, after a kill.
  if (arrivals.some((each) => JSON.stringify(each) === JSON.stringify(arrival))) return arrivals;
  const oldest = arrivals.filter(({ placeId }) => placeId === arrival.placeId).slice(MAX_PER_PLACE - 1);
  return [arrival, ...arrivals.filter((each) => !oldest.includes(each))].slice(0, MAX_IN_ALL);
}

/** Those whose place is still saved, and has not moved. */
export function arrivalsAt(
  arrivals: Arrival[],
  places: readonly Pick<Place, 'id' | 'lat' | 'lon'>[],
): Arrival[] {
  return arrivals.filter(({ placeId, lat, lon }) =>
    places.some((place) => place.id === placeId && place.lat === lat && place.lon === lon),
  );
}

/** One field of the checkpoints, read off where another has the given value. */
function interpolate(
  points: Checkpoint[],
  by: keyof Checkpoint,
  at: number,
  wanted: keyof Checkpoint,
): number {
  const index = points.findIndex((point) => point[by] <= at);
  if (index <= 0) return points.at(index)![wanted];
  const [far, near] = [points[index - 1], points[index]];
  return near[wanted] + ((far[wanted] - near[wanted]) * (at - near[by])) / (far[by] - near[by]);
}

/** Between two noted distances the way driven tells more than the straight line, which stalls on each bend. */
function leftAsOnS({ checkpoints }: Arrival, { marks, progress }: Approach, distanceM: number): number {
  const mark = marks[marks.length - 1];
  const wayAt = (metres: number): number => interpolate(checkpoints, 'distanceM', metres, 'wayM');
  const byWayM = wayAt(mark.distanceM) - (progress.wayM - mark.wayM);
  const byLineM = wayAt(distanceM);
  const isOnRoute = mark.distanceM <= checkpoints[0].distanceM + ARRIVED_M;
  const wayM = isOnRoute ? Math.max(0.8 * byLineM, Math.min(1.25 * byLineM, byWayM)) : byLineM;
  return interpolate(checkpoints, 'wayM', wayM, 'leftS');
}

/**
 * The median of the matching arrivals, or null with none. `usualLeftS` gives the time from any distance, and
 * covers the part of this trip that lies beyond an earlier one's start.
 */
export function leftAsBeforeS(
  arrivals: Arrival[],
  goal: Goal,
  approach: Approach,
  distanceM: number,
  usualLeftS: (distanceM: number) => number,
): number | null {
  const times = arrivalsAt(arrivals, [goal])
    .filter(({ mode, sideDeg, checkpoints: [start] }) => {
      const isSameSide = Math.abs(shortestTurn(sideDeg, approach.sideDeg)) <= SAME_SIDE_DEG;
      return mode === goal.mode && isSameSide && distanceM < 1.5 * start.distanceM;
    })
    .map((arrival) => {
      const beyondS = Math.max(0, usualLeftS(distanceM) - usualLeftS(arrival.checkpoints[0].distanceM));
      return leftAsOnS(arrival, approach, distanceM) + beyondS;
    })
    .sort((a, b) => a - b);
  return times.length > 0 ? (times[(times.length - 1) >> 1] + times[times.length >> 1]) / 2 : null;
}

/** Whether this trip has taken much longer than the earlier ones did to have `leftS` to go. */
export function isBehind(
  arrivals: Arrival[],
  goal: Goal,
  approach: Approach,
  leftS: number,
  usualLeftS: (distanceM: number) => number,
): boolean {
  const [start] = approach.marks;
  const atStart = { ...approach, marks: [start], progress: start };
  const fromStartS = leftAsBeforeS(arrivals, goal, atStart, start.distanceM, usualLeftS) ?? Infinity;
  return (
    approach.progress.elapsedS - start.elapsedS >
    (1 + BEHIND_SHARE) * Math.max(0, fromStartS - leftS) + BEHIND_S
  );
}
