/**
 * Decides which speeds the maximum and the odometer may use. One that follows from those before it passes at
 * once. A surge waits for the next fix, and passes only if that fix or the positions bear it out.
 */
import { distanceM } from '../geo/sphere';
import {
  accelerationMps2,
  areConsecutive,
  integrateM,
  LEAP_MPS,
  type Sample,
  secondsBetween,
  STILL_BELOW_MPS,
  uncertaintyM,
} from './limits';

/** A fast car's best. */
const HARDEST_ACCELERATION_MPS2 = 6;
/** Tyres give about 1 g, so no vehicle sheds more speed than this in a second. */
const HARDEST_BRAKING_MPS2 = 12;
/** A glitch dies away within this time. */
const GLITCH_S = 5;

export interface SpikeFilter {
  /** The last speed that passed, and how fast it was rising. */
  last: Sample | null;
  trendMps2: number;
  suspect: Sample | null;
  /** A suspect has been thrown out since `last`. */
  isInGlitch: boolean;
}

export const NEW_SPIKE_FILTER: SpikeFilter = { last: null, trendMps2: 0, suspect: null, isInGlitch: false };

/** What noise and an ordinary change of pace can add from one fix to the next. */
function ceilingMps(speedMps: number): number {
  return 2 + 1.1 * speedMps;
}

function referenceFor({ last }: SpikeFilter, sample: Sample): Sample | null {
  return last && areConsecutive(last, sample) ? last : null;
}

/** A reported zero may mean "unknown", so a start from rest proves nothing against a speed, short of a leap. */
export function isPresumedTrue(filter: SpikeFilter, suspect: Sample): boolean {
  const reference = referenceFor(filter, suspect);
  return !reference || (reference.speedMps < STILL_BELOW_MPS && suspect.speedMps <= LEAP_MPS);
}

/** Which of two distances the positions show, or null when they cannot tell. */
function witness(from: Sample, to: Sample, withM: number, withoutM: number): boolean | null {
  const leadM = distanceM(from, to) - (withM + withoutM) / 2;
  return Math.abs(leadM) > uncertaintyM(from, to) ? leadM > 0 : null;
}

function isBorneOut(filter: SpikeFilter, suspect: Sample, next: Sample): boolean {
  const { last, isInGlitch } = filter;
  const isPresumed = isPresumedTrue(filter, suspect);
  if (!areConsecutive(suspect, next)) return isPresumed;
  const fallMps = suspect.speedMps - next.speedMps;
  const canBrake = -accelerationMps2(suspect, next) <= HARDEST_BRAKING_MPS2;
  const wasMoving = last !== null && last.speedMps >= STILL_BELOW_MPS;
  // From rest there is nothing to compare with, so only a fall of more than a second's braking marks a peak.
  const isPeak = wasMoving
    ? suspect.speedMps > ceilingMps(Math.max(last.speedMps, next.speedMps))
    : fallMps > HARDEST_BRAKING_MPS2;

  const before = referenceFor(filter, suspect);
  if (!before) {
    const withoutM = next.speedMps * secondsBetween(suspect, next);
    return !isPeak || (canBrake && witness(suspect, next, integrateM(suspect, next), withoutM) === true);
  }
  const withM = integrateM(before, suspect) + integrateM(suspect, next);
  const isReachable =
    accelerationMps2(before, suspect) <= HARDEST_ACCELERATION_MPS2 &&
    (!isInGlitch || secondsBetween(before, suspect) > GLITCH_S);
  if (isPeak || next.speedMps <= ceilingMps(before.speedMps)) {
    return isReachable && canBrake && witness(before, next, withM, integrateM(before, next)) === true;
  }
  const verdict = witness(before, next, withM, before.speedMps * secondsBetween(before, next));
  // A start that the positions deny hands its presumption on to an equal speed, so a pair is not yet kept.
  const isHandedOn = verdict === false && fallMps <= 0 && !isInGlitch;
  return (isPresumed && !isHandedOn) || (verdict ?? isReachable);
}

function pass(filter: SpikeFilter, sample: Sample): SpikeFilter {
  const before = referenceFor(filter, sample);
  const trendMps2 = before ? accelerationMps2(before, sample) : 0;
  const isPossible = trendMps2 > 0 && trendMps2 <= HARDEST_ACCELERATION_MPS2;
  return { last: sample, trendMps2: isPossible ? trendMps2 : 0, suspect: null, isInGlitch: false };
}

function isSurge(filter: SpikeFilter, sample: Sample): boolean {
  const before = referenceFor(filter, sample);
  if (!before) return sample.speedMps > ceilingMps(0);
  // The tail of a glitch is still part of it.
  if (filter.isInGlitch) return sample.speedMps > (before.speedMps + ceilingMps(before.speedMps)) / 2;
  const gainMps = filter.trendMps2 * Math.min(1, secondsBetween(before, sample));
  return sample.speedMps > ceilingMps(before.speedMps + gainMps);
}

/** `passed` holds none, one or both of the last suspect and this sample, oldest first. */
export function filterSpikes(filter: SpikeFilter, sample: Sample): { filter: SpikeFilter; passed: Sample[] } {
  const { suspect } = filter;
  const passed = suspect && isBorneOut(filter, suspect, sample) ? [suspect] : [];
  const judged = passed[0] ? pass(filter, passed[0]) : { ...filter, isInGlitch: suspect !== null };
  return isSurge(judged, sample)
    ? { filter: { ...judged, suspect: sample }, passed }
    : { filter: pass(judged, sample), passed: [...passed, sample] };
}
