/** The session's maximum, from the speeds that the spike filter has passed. */
import {
  accuracyOf,
  areConsecutive,
  isCoarse,
  LEAP_MPS,
  type Sample,
  secondsBetween,
  SIGNAL_LOST_MS,
  STILL_BELOW_MPS,
} from './limits';

/** After an outage a receiver overshoots for several seconds while it catches up with the vehicle. */
const SETTLING_MS = 20_000;
/** A fix this accurate has a full view of the sky and needs no time to settle. */
const SHARP_ACCURACY_M = 15;
/** A silence of this many of the receiver's usual intervals is an outage. */
const OUTAGE_INTERVALS = 3;

export interface Peak {
  trustedMps: number;
  /** The highest speed from a fix that was too poor or too soon after an outage. */
  doubtfulMps: number;
  last: Sample | null;
  usualIntervalS: number | null;
  /** When the present unbroken run of speeds began. */
  steadySinceMs: number;
  /** When the first run began. */
  firstMs: number;
}

export const NO_PEAK: Peak = {
  trustedMps: 0,
  doubtfulMps: 0,
  last: null,
  usualIntervalS: null,
  steadySinceMs: 0,
  firstMs: Number.MAX_SAFE_INTEGER,
};

export function advancePeak(peak: Peak, sample: Sample): Peak {
  const { last } = peak;
  const intervalS = last && areConsecutive(last, sample) ? secondsBetween(last, sample) : null;
  const usualS = peak.usualIntervalS ?? intervalS ?? 0;
  const isUnbroken =
    intervalS !== null && intervalS <= Math.max(SIGNAL_LOST_MS / 1000, OUTAGE_INTERVALS * usualS);
  const steadySinceMs = isUnbroken ? peak.steadySinceMs : sample.timeMs;

  const hasSettled = sample.timeMs - steadySinceMs >= SETTLING_MS;
  // Straight after an outage there is nothing to tell a glitch by, so a fast new record must outlast one.
  const isUntried =
    steadySinceMs > peak.firstMs &&
    sample.timeMs - steadySinceMs < SIGNAL_LOST_MS &&
    sample.speedMps > LEAP_MPS;
  const isTrusted = hasSettled ? !isCoarse(sample) : accuracyOf(sample) <= SHARP_ACCURACY_M && !isUntried;
  const field = isTrusted ? 'trustedMps' : 'doubtfulMps';
  return {
    ...peak,
    [field]: Math.max(peak[field], sample.speedMps < STILL_BELOW_MPS ? 0 : sample.speedMps),
    last: sample,
    usualIntervalS: intervalS === null ? peak.usualIntervalS : usualS + (intervalS - usualS) / 4,
    steadySinceMs,
    firstMs: Math.min(peak.firstMs, sample.timeMs),
  };
}
