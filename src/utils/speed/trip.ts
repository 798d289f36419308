/** The one reducer from fixes and time to the position, the speed and the session's statistics. */
import type { Fix, RawFix } from '@/types/position';

import { judgeZero, type ZeroRun } from './falseZero';
import { accuracyOf, isCoarse, POOR_ACCURACY_M, type Sample, secondsBetween, SIGNAL_LOST_MS } from './limits';
import { holdSpeed, type ShownSpeed, showSpeed } from './liveSpeed';
import { advanceOdometer, NEW_ODOMETER, type Odometer } from './odometer';
import { advancePeak, NO_PEAK, type Peak } from './peak';
import { filterSpikes, NEW_SPIKE_FILTER, type SpikeFilter } from './spikeFilter';
import { addTotals, type Totals, ZERO_TOTALS } from './totals';
import { type FixClock, NEW_FIX_CLOCK, validateFix } from './validateFix';

/** Long enough to ride out an underpass without dimming the list. */
export const OLD_AFTER_MS = 30_000;

export interface Trip {
  clock: FixClock;
  /** The best recent position: live, cached or stored. */
  position: Fix | null;
  /** Whether the receiver has answered since the watch began, if only from its cache. */
  hasAnswered: boolean;
  /** The latest live fix since the watch began. */
  live: Fix | null;
  zeros: ZeroRun | null;
  shown: ShownSpeed | null;
  spikes: SpikeFilter;
  peak: Peak;
  /** It is never reset. The screen shows what it has counted since `baseline`. */
  odometer: Odometer;
  baseline: { totals: Totals; timeMs: number };
  /** When the app went to the background, while it is there. */
  leftAtMs: number | null;
}

export const NEW_TRIP: Trip = {
  clock: NEW_FIX_CLOCK,
  position: null,
  hasAnswered: false,
  live: null,
  zeros: null,
  shown: null,
  spikes: NEW_SPIKE_FILTER,
  peak: NO_PEAK,
  odometer: NEW_ODOMETER,
  baseline: { totals: ZERO_TOTALS, timeMs: -Infinity },
  leftAtMs: null,
};

/** A coarse fix does not displace a recent position that is still far better, allowing for the way since. */
function betterPosition(held: Fix | null, fix: Fix): Fix {
  if (!held || !isCoarse(fix)) return fix;
  const ageS = secondsBetween(held, fix);
  const isRecent = ageS >= 0 && ageS * 1000 < OLD_AFTER_MS;
  return isRecent && 1.5 * accuracyOf(held) + ageS * (held.speedMps ?? 0) < accuracyOf(fix) ? held : fix;
}

/** Takes a position that is not live, unless a newer one is already held. */
export function applyCachedFix(trip: Trip, old: Fix): Trip {
  const isOutdated = trip.live || (trip.position && trip.position.timeMs >= old.timeMs);
  return isOutdated ? trip : { ...trip, position: betterPosition(trip.position, old) };
}

/** Of a leg that spans a reset, as in a tunnel, only the share after the reset is shown. */
function moveBaseline({ baseline, odometer: before }: Trip, after: Odometer): Trip['baseline'] {
  const [startMs, endMs] = [before.anchor?.timeMs ?? Infinity, after.anchor?.timeMs ?? -Infinity];
  if (!(startMs < baseline.timeMs && baseline.timeMs <= endMs)) return baseline;
  const leg = addTotals(after.total, before.total, -1);
  return {
    ...baseline,
    totals: addTotals(baseline.totals, leg, (baseline.timeMs - startMs) / (endMs - startMs)),
  };
}

function countFix(trip: Trip, fix: Fix): Pick<Trip, 'spikes' | 'peak' | 'odometer' | 'baseline'> {
  const { filter, passed } =
    fix.speedMps === null ? { filter: trip.spikes, passed: [] } : filterSpikes(trip.spikes, fix as Sample);
  // A suspect's position is used only while suspects follow each other, since its speed may yet pass.
  const isWaiting = filter.suspect === fix && !filter.isInGlitch;
  const fixes = isWaiting || passed.at(-1) === fix ? passed : [...passed, { ...fix, speedMps: null }];
  const odometer = fixes.reduce(advanceOdometer, trip.odometer);
  return {
    spikes: filter,
    peak: passed.reduce(advancePeak, trip.peak),
    odometer,
    baseline: moveBaseline(trip, odometer),
  };
}

export function receiveFix(trip: Trip, raw: RawFix, now: number): Trip {
  const { clock, fix, isLive } = validateFix(trip.clock, raw, now);
  if (!fix) return { ...trip, clock };
  if (!isLive) return applyCachedFix({ ...trip, clock, hasAnswered: true }, fix);

  const zeros = fix.speedMps === 0 ? judgeZero(trip.zeros, trip.live && trip.position, fix) : null;
  const isZeroInDoubt = zeros && (zeros.isMoving || accuracyOf(fix) > POOR_ACCURACY_M);
  return {
    ...trip,
    ...countFix(trip, zeros?.isMoving ? { ...fix, speedMps: null } : fix),
    clock,
    position: betterPosition(trip.position, fix),
    hasAnswered: true,
    live: fix,
    zeros,
    shown: isZeroInDoubt ? holdSpeed(trip.shown) : showSpeed(trip.live, fix),
  };
}

/** The watch has stopped, so there is no speed, and the position is old until it answers again. */
export function interrupt(trip: Trip): Trip {
  return { ...trip, hasAnswered: false, live: null, zeros: null, shown: null };
}

export function enterBackground(trip: Trip, now: number): Trip {
  return { ...trip, leftAtMs: now };
}

/** An absence that is no longer than a few missed fixes, such as for a system dialog, is an ordinary gap. */
export function enterForeground(trip: Trip, now: number): Trip {
  const { odometer, leftAtMs } = trip;
  const awayMs = now - (leftAtMs ?? now);
  // A speed that was still waiting for its next fix marks where the app left off.
  const anchor = trip.spikes.suspect ?? odometer.anchor;
  if (Math.abs(awayMs) <= SIGNAL_LOST_MS || !anchor) return { ...trip, leftAtMs: null };
  const total = addTotals(odometer.total, { awayS: Math.max(0, awayMs) / 1000 });
  return { ...trip, leftAtMs: null, odometer: { ...odometer, total, anchor, wasAway: true } };
}
