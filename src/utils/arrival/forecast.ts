/** The destination card's travel time: a pure reducer from positions to a forecast that holds steady. */
import type { Arrival } from '@/types/journey';
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import { estimateTravel } from '../places/eta';
import { isCoarse } from '../speed/limits';
import { advanceApproach, type Approach, ARRIVED_M, type Goal, startApproach, waitingS } from './approach';
import { isBehind, leftAsBeforeS, toArrival } from './history';
import { leftAtPaceS } from './pace';

export type Basis = 'formula' | 'pace' | 'before' | 'road';

/** About the usual error of each basis on recorded trips. */
const MARGIN_SHARE: Record<Basis, number> = { formula: 0.2, pace: 0.2, before: 0.1, road: 0.1 };
/** One red light. */
const LEAST_MARGIN_S = 60;
/** A trip has a pace once it has run this long. */
const EVIDENCE_S = 20;
/** The arrival time moves at most this many seconds in one, so that a glance finds it where it was. */
const MAX_DRIFT = 5;

export interface Forecast {
  basis: Basis;
  leftS: number;
  /** The truth may well lie anywhere between these. */
  soonestS: number;
  latestS: number;
}

export interface Forecaster {
  goal: Goal;
  approach: Approach;
  /** The position that the forecast is for. */
  fix: Fix;
  timeMs: number;
  forecast: Forecast;
}

function toForecast(basis: Basis, leftS: number, likelyS: number = leftS, slowestS: number = 0): Forecast {
  const marginS = Math.max(LEAST_MARGIN_S, MARGIN_SHARE[basis] * likelyS);
  return {
    basis,
    leftS,
    soonestS: Math.min(leftS, likelyS) - marginS,
    latestS: Math.max(leftS, likelyS, slowestS) + marginS,
  };
}

export function roadForecast(durationS: number): Forecast {
  return toForecast('road', durationS);
}

function isSameGoal(a: Goal, b: Goal): boolean {
  return a.id === b.id && a.lat === b.lat && a.lon === b.lon && a.mode === b.mode;
}

function predict(
  previous: Forecaster | null,
  goal: Goal,
  approach: Approach,
  arrivals: Arrival[],
  metres: number,
  now: number,
): Forecast {
  const atPaceS = (from: number): number => leftAtPaceS(goal, approach, from, waitingS(approach, now));
  const asBeforeS = metres < ARRIVED_M ? null : leftAsBeforeS(arrivals, goal, approach, metres, atPaceS);
  if (asBeforeS === null && (metres < ARRIVED_M || approach.progress.elapsedS < EVIDENCE_S)) {
    // The formula leaves out a trip's slow ends, so its margin takes them in.
    return toForecast(
      'formula',
      estimateTravel(metres, goal.mode, goal.modeSpeedsKmh, null).seconds,
      atPaceS(metres),
    );
  }
  const [basis, likelyS] =
    asBeforeS === null ? (['pace', atPaceS(metres)] as const) : (['before', asBeforeS] as const);
  const slowestS =
    basis === 'before' && isBehind(arrivals, goal, approach, likelyS, atPaceS) ? atPaceS(metres) : 0;
  // There is nothing to hold steady on a new basis, before setting off, after time unseen, or on turning away.
  const hasTurned = previous && approach.marks.length < previous.approach.marks.length;
  const isResumed = previous && approach !== previous.approach && !approach.isWatched;
  if (previous?.forecast.basis !== basis || approach.progress.wayM === 0 || hasTurned || isResumed)
    return toForecast(basis, likelyS, likelyS, slowestS);

  const seconds = Math.abs(now - previous.timeMs) / 1000;
  const steadyS = previous.forecast.leftS - seconds;
  const drift = Math.max(-MAX_DRIFT * seconds, Math.min(MAX_DRIFT * seconds, likelyS - steadyS));
  return toForecast(basis, Math.max(0, steadyS + drift), likelyS, slowestS);
}

/** `arrival` is what to keep of a trip that has just ended. */
export function advanceForecast(
  state: Forecaster | null,
  goal: Goal,
  fix: Fix,
  arrivals: Arrival[],
  now: number,
): { state: Forecaster; arrival: Arrival | null } {
  const previous = state && isSameGoal(state.goal, goal) && !isCoarse(state.approach.anchor) ? state : null;
  const metres = distanceM(fix, goal);
  let approach = previous?.approach ?? startApproach(goal, fix);
  if (previous && !isCoarse(fix)) approach = advanceApproach(approach, goal, fix, previous.fix);

  const arrival = approach.progress.distanceM < ARRIVED_M ? toArrival(goal, approach) : null;
  if (approach.progress.distanceM < ARRIVED_M) approach = startApproach(goal, fix);
  const forecast = predict(previous, goal, approach, arrivals, metres, now);
  return { state: { goal, approach, fix, timeMs: now, forecast }, arrival };
}
