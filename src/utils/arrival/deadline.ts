/** Arrive by: how the forecast stands to the user's deadline, and when that deadline ends. */
import type { Deadline } from '@/types/journey';

import { arrivalMs } from '../format/time';
import { ARRIVED_M } from './approach';
import type { Forecast } from './forecast';

/** By then, being late is no longer news. */
const WELL_PAST_MS = 60 * 60_000;

const ROUND_MS = 5 * 60_000;

export interface Punctuality {
  /** `close` is inside the forecast's margin, where it promises nothing. */
  verdict: 'early' | 'close' | 'late';
  /** Between the arrival time on screen and the deadline. */
  gapS: number;
  /** The last minute at which to set off and still be clearly on time. */
  leaveByMs: number;
}

export function judgeDeadline({ timeMs }: Deadline, forecast: Forecast, now: number): Punctuality {
  const availableS = (timeMs - now) / 1000;
  const slowVerdict = availableS < Math.max(0, forecast.soonestS) ? 'late' : 'close';
  return {
    verdict: availableS > forecast.latestS ? 'early' : slowVerdict,
    gapS: Math.abs(timeMs - arrivalMs(now, forecast.leftS)) / 1000,
    leaveByMs: Math.floor((timeMs - forecast.latestS * 1000) / 60_000) * 60_000,
  };
}

/** Null once it has ended. `distanceM` is null unless the position is live and precise. */
export function advanceDeadline(deadline: Deadline, distanceM: number | null, now: number): Deadline | null {
  if (now > deadline.timeMs + WELL_PAST_MS) return null;
  if (distanceM === null) return deadline;
  if (deadline.hasLeft) return distanceM < ARRIVED_M ? null : deadline;
  return distanceM > 2 * ARRIVED_M ? { ...deadline, hasLeft: true } : deadline;
}

/** The first round time that the forecast would meet. */
export function firstDeadlineMs(forecast: Forecast | null, now: number): number {
  return stepDeadlineMs(now + (forecast?.leftS ?? 0) * 1000, 0, now);
}

/** A deadline is a moment, not a clock reading, so it steps across midnight and a clock change. It is never in the past. */
export function stepDeadlineMs(timeMs: number, minutes: number, now: number): number {
  return Math.ceil(Math.max(now + 1, timeMs + minutes * 60_000) / ROUND_MS) * ROUND_MS;
}
