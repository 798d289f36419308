/** The session's maximum. A speed stays in it only if its fix was sound and the next one bears it out. */
import type { Fix } from '@/types/position';

import {
  acceleration,
  accuracyOf,
  HARDEST_BRAKING_MPS2,
  type Sample,
  SIGNAL_LOST_MS,
  WEAK_ACCURACY_M,
} from './limits';

/** After an outage a receiver overshoots for several seconds while it catches up with the vehicle. */
const SETTLING_MS = 20_000;
/** A fix this accurate has a full view of the sky and needs no time to settle. */
const SHARP_ACCURACY_M = 15;
/** Brisk acceleration. Gaining this much in a second and losing it in the next is a glitch. */
const SURGE_MPS2 = 4;

export interface Peak {
  keptMps: number;
  /** The two latest speeds. `latest` is on trial until the next one comes. */
  before: Sample | null;
  latest: (Sample & { isSound: boolean }) | null;
  /** When the present unbroken run of speeds began, or null after a break. */
  steadySince: number | null;
}

export const NO_PEAK: Peak = { keptMps: 0, before: null, latest: null, steadySince: null };

function isSpike(before: Sample | null, suspect: Sample, after: Sample): boolean {
  const fall = -acceleration(suspect, after);
  if (!before) return fall > HARDEST_BRAKING_MPS2;
  const fellBack = Math.abs(after.speedMps - before.speedMps) < SURGE_MPS2;
  const roseSharply = suspect.speedMps - before.speedMps > SURGE_MPS2;
  return roseSharply && fall > (fellBack ? SURGE_MPS2 : HARDEST_BRAKING_MPS2);
}

export function peakMps({ keptMps, latest }: Peak): number {
  return Math.max(keptMps, latest?.isSound ? latest.speedMps : 0);
}

/** `speedMps` is the believed speed of the fix, or null. */
export function advancePeak(peak: Peak, fix: Fix, speedMps: number | null): Peak {
  if (speedMps === null) return { ...peak, steadySince: null };
  const { before, latest } = peak;
  const sample = { speedMps, timeMs: fix.timeMs };

  const isUnbroken = latest !== null && fix.timeMs - latest.timeMs <= SIGNAL_LOST_MS;
  const steadySince = (isUnbroken ? peak.steadySince : null) ?? fix.timeMs;
  const needed = fix.timeMs - steadySince >= SETTLING_MS ? WEAK_ACCURACY_M : SHARP_ACCURACY_M;

  const wasSpike = latest !== null && isSpike(before, latest, sample);
  return {
    keptMps: wasSpike ? peak.keptMps : peakMps(peak),
    before: wasSpike ? before : latest,
    latest: { ...sample, isSound: accuracyOf(fix) <= needed },
    steadySince,
  };
}
