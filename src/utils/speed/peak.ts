/** The session's maximum. A speed stays in it only if its fix was sound and the next one bears it out. */
import type { Fix } from '@/types/position';

import {
  acceleration,
  accuracyOf,
  HARDEST_BRAKING_MS2,
  type Sample,
  SIGNAL_LOST_MS,
  WEAK_ACCURACY_M,
} from './limits';

/** After an outage a receiver overshoots for several seconds while it catches up with the vehicle. */
const SETTLING_MS = 20_000;
/** A fix this accurate has a full view of the sky and needs no time to settle. */
const SHARP_ACCURACY_M = 15;
/** Brisk acceleration. Gaining this much in a second and losing it in the next is a glitch. */
const SURGE_MS2 = 4;

export interface Peak {
  keptMs: number;
  /** The two latest speeds. `latest` is on trial until the next one comes. */
  before: Sample | null;
  latest: (Sample & { isSound: boolean }) | null;
  /** When the present unbroken run of speeds began, or null after a break. */
  steadySince: number | null;
}

export const NO_PEAK: Peak = { keptMs: 0, before: null, latest: null, steadySince: null };

function isSpike(before: Sample | null, suspect: Sample, after: Sample): boolean {
  const fall = -acceleration(suspect, after);
  if (!before) return fall > HARDEST_BRAKING_MS2;
  const fellBack = Math.abs(after.speedMs - before.speedMs) < SURGE_MS2;
  const roseSharply = suspect.speedMs - before.speedMs > SURGE_MS2;
  return roseSharply && fall > (fellBack ? SURGE_MS2 : HARDEST_BRAKING_MS2);
}

export function peakMs({ keptMs, latest }: Peak): number {
  return Math.max(keptMs, latest?.isSound ? latest.speedMs : 0);
}

/** `speedMs` is the believed speed of the fix, or null. */
export function advancePeak(peak: Peak, fix: Fix, speedMs: number | null): Peak {
  if (speedMs === null) return { ...peak, steadySince: null };
  const { before, latest } = peak;
  const sample = { speedMs, at: fix.at };

  const isUnbroken = latest !== null && fix.at - latest.at <= SIGNAL_LOST_MS;
  const steadySince = (isUnbroken ? peak.steadySince : null) ?? fix.at;
  const needed = fix.at - steadySince >= SETTLING_MS ? WEAK_ACCURACY_M : SHARP_ACCURACY_M;

  const wasSpike = latest !== null && isSpike(before, latest, sample);
  return {
    keptMs: wasSpike ? peak.keptMs : peakMs(peak),
    before: wasSpike ? before : latest,
    latest: { ...sample, isSound: accuracyOf(fix) <= needed },
    steadySince,
  };
}
