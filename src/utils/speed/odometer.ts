/** Distance and moving time: speed summed over time, and straight lines where there is no speed to sum. */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import { type ChordCheck, checkAgainstChord } from './chordCheck';
import {
  areConsecutive,
  DROPOUT_S,
  integrateM,
  isCoarse,
  type Sample,
  secondsBetween,
  STILL_BELOW_MPS,
  uncertaintyM,
} from './limits';
import { advanceMovement, CREEP_MPS, type Movement, movementFrom } from './movement';
import { addTotals, type Totals, ZERO_TOTALS } from './totals';

/** Stated accuracy holds two times in three. At twice that, a resting phone's wander is very rare. */
const WANDER = 2;
/** With no higher speed to compare, a position that moves faster than this (250 km/h) has jumped. */
const JUMP_MPS = 70;

export interface Odometer {
  total: Totals;
  /** The fix up to which movement is accounted for. */
  anchor: Fix | null;
  /** The last speed, and a zero after it that may yet prove to be a dropout. */
  last: Sample | null;
  zero: Sample | null;
  movement: Movement | null;
  /** The last speed above a creep: what a stretch with no speeds is compared with. */
  cruiseMps: number;
  /** The previous fix, too, lay clear of the anchor. */
  hasLeftAnchor: boolean;
  /** The app has been in the background since the anchor. */
  wasAway: boolean;
  checked: ChordCheck | null;
}

export const NEW_ODOMETER: Odometer = {
  total: ZERO_TOTALS,
  anchor: null,
  last: null,
  zero: null,
  movement: null,
  cruiseMps: 0,
  hasLeftAnchor: false,
  wasAway: false,
  checked: null,
};

function countUpTo(odometer: Odometer, fix: Fix, leg: Partial<Totals> = {}): Odometer {
  return {
    ...odometer,
    total: addTotals(odometer.total, leg),
    anchor: fix,
    hasLeftAnchor: false,
    wasAway: false,
  };
}

function areBothAtRest(a: Fix, b: Fix): boolean {
  return Math.max(a.speedMps ?? 0, b.speedMps ?? 0) < STILL_BELOW_MPS;
}

function hasMoved(from: Fix, to: Fix): boolean {
  return distanceM(from, to) > (areBothAtRest(from, to) ? WANDER : 1) * uncertaintyM(from, to);
}

/** A straight line. Covered at under half the usual speed, it held a stop, and only the rest is moving time. */
function straightLeg({ total, cruiseMps }: Odometer, from: Fix, to: Fix): Partial<Totals> {
  const [seenM, seconds] = [distanceM(from, to), secondsBetween(from, to)];
  const usualMps = Math.max(cruiseMps, to.speedMps ?? 0, total.movingS > 0 ? total.seenM / total.movingS : 0);
  const paceMps = seenM / seconds;
  if (paceMps > Math.max(JUMP_MPS, 2 * usualMps)) return {};
  // A pace that the speed before the gap explains held no stop, whatever speed comes after it.
  const hasHeld = (from.speedMps ?? 0) > CREEP_MPS && Math.abs(paceMps / cruiseMps - 1) < 0.25;
  const movingS = !hasHeld && paceMps < usualMps / 2 ? seenM / usualMps : seconds;
  // Between two stops, a creep is the position's drift.
  const isDrift = paceMps < STILL_BELOW_MPS && areBothAtRest(from, to);
  return isDrift ? {} : { seenM, movingS };
}

/** For a fix whose speed is missing or shows no movement: the positions alone may show it. */
function followPosition(odometer: Odometer, anchor: Fix, fix: Fix): Odometer {
  const [metres, seconds] = [distanceM(anchor, fix), secondsBetween(anchor, fix)];
  const marginM = uncertaintyM(anchor, fix);
  if (metres > WANDER * marginM) {
    // One stray position comes back; a traveller does not.
    if (!odometer.hasLeftAnchor) return { ...odometer, hasLeftAnchor: true };
    return { ...countUpTo(odometer, fix, straightLeg(odometer, anchor, fix)), movement: null };
  }
  const isResting = metres < marginM && seconds * STILL_BELOW_MPS > marginM;
  return isResting ? countUpTo(odometer, fix) : { ...odometer, hasLeftAnchor: false };
}

/** From the anchor to the first speed after a stretch with none, such as a tunnel. */
function bridge(odometer: Odometer, anchor: Fix, to: Sample): Odometer {
  const [metres, marginM] = [distanceM(anchor, to), uncertaintyM(anchor, to)];
  const fromMps = anchor.speedMps ?? to.speedMps;
  if (Math.min(fromMps, to.speedMps) >= STILL_BELOW_MPS) {
    // Where the positions allow that the speed simply held, it is the finer measure.
    const seenM = integrateM({ ...anchor, speedMps: fromMps }, to);
    if (Math.abs(seenM - metres) <= marginM)
      return countUpTo(odometer, to, { seenM, movingS: secondsBetween(anchor, to) });
  }
  return countUpTo(odometer, to, hasMoved(anchor, to) ? straightLeg(odometer, anchor, to) : {});
}

function takeSpeed(odometer: Odometer, anchor: Fix, sample: Sample): Odometer {
  const { last } = odometer;
  const cruiseMps = sample.speedMps > CREEP_MPS ? sample.speedMps : odometer.cruiseMps;
  const taken = { last: sample, zero: null, cruiseMps };
  if (!last || !areConsecutive(last, sample) || last.timeMs < anchor.timeMs) {
    return { ...bridge(odometer, anchor, sample), ...taken };
  }
  const { movement, counted } = advanceMovement(odometer.movement ?? movementFrom(last), last, sample);
  const next = { ...odometer, ...taken, movement };
  if (movement.evidenceM === 0) return followPosition(next, anchor, sample);
  const moved = countUpTo(next, sample, counted);
  const isUnderWay = counted.seenM > 0 && sample.speedMps > CREEP_MPS;
  const checked = isUnderWay && checkAgainstChord(moved.checked, moved.total, sample);
  return checked ? { ...moved, total: checked.total, checked } : moved;
}

/** Phones report an unknown speed as 0. A brief one between two speeds is a stop only if the positions say so. */
function isDropout(before: Sample, zero: Sample, after: Sample): boolean {
  const withStopM = integrateM(before, zero) + integrateM(zero, after);
  const middleM = (withStopM + integrateM(before, after)) / 2;
  return distanceM(before, after) + uncertaintyM(before, after) / 2 > middleM;
}

/** `fix.speedMps` is null unless the spike filter has passed it. */
export function advanceOdometer(odometer: Odometer, fix: Fix): Odometer {
  const { anchor, last, zero } = odometer;
  if (isCoarse(fix)) return odometer;
  const sample = fix.speedMps === null ? null : (fix as Sample);
  const restart = { last: sample, zero: null, movement: null };
  if (!anchor || fix.timeMs < anchor.timeMs) return { ...countUpTo(odometer, fix), ...restart };
  if (fix.timeMs === anchor.timeMs) return odometer;
  if (odometer.wasAway) {
    return {
      ...countUpTo(odometer, fix, { unseenM: hasMoved(anchor, fix) ? distanceM(anchor, fix) : 0 }),
      ...restart,
    };
  }
  if (!sample) return last && areConsecutive(last, fix) ? odometer : followPosition(odometer, anchor, fix);

  if (last && last.speedMps > 0 && areConsecutive(last, zero ?? sample)) {
    if (sample.speedMps === 0 && secondsBetween(zero ?? sample, sample) < DROPOUT_S) {
      return { ...odometer, zero: zero ?? sample };
    }
    if (zero && sample.speedMps > 0 && isDropout(last, zero, sample)) {
      const speedMps = (last.speedMps + sample.speedMps) / 2;
      return advanceOdometer(takeSpeed(odometer, anchor, { ...zero, speedMps }), sample);
    }
  }
  return zero
    ? advanceOdometer(takeSpeed(odometer, anchor, zero), sample)
    : takeSpeed(odometer, anchor, sample);
}
