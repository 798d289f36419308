/**
 * Tells movement from a resting receiver's noise, which at a slow walk no single speed can. Speed above a
 * creep builds up evidence, and speed under it wears that away.
 */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import { integrateM, type Sample, secondsBetween, uncertaintyM } from './limits';
import { addTotals, type Totals, ZERO_TOTALS } from './totals';

/** Halfway between a resting receiver's noise and the slowest walk. */
export const CREEP_MPS = 0.4;
/** Evidence of this much beyond a creep shows a start, and as much short of one shows a stop. */
const PROOF_M = 2;
/** No resting receiver keeps up this speed, so it needs no witness. */
const BRISK_MPS = 2;
/** Poor positions cannot show a short walk for certain. From this far, it is enough that they show half. */
const FAIR_TRIAL_M = 40;
/** Speeds that claim this many times the positions' uncertainty, with the positions still inside it, are false. */
const OVERCLAIM = 3;

export interface Movement {
  /** From 0, at rest, to `PROOF_M`, under way. */
  evidenceM: number;
  /** The legs since the evidence last stood at either end. */
  undecided: Totals;
  /** Slow movement that waits for the position to leave `start`. Null once it has. */
  unwitnessed: { start: Fix; totals: Totals } | null;
}

export function movementFrom(fix: Fix): Movement {
  return { evidenceM: 0, undecided: ZERO_TOTALS, unwitnessed: { start: fix, totals: ZERO_TOTALS } };
}

/** Takes the leg between two consecutive speeds. `counted` is what has now been shown to be movement. */
export function advanceMovement(
  movement: Movement,
  from: Sample,
  to: Sample,
): { movement: Movement; counted: Totals } {
  const [legM, legS] = [integrateM(from, to), secondsBetween(from, to)];
  const evidenceM = Math.min(PROOF_M, Math.max(0, movement.evidenceM + legM - CREEP_MPS * legS));
  // A leg that ends in a stop is, on average, half spent standing. A second is too short to halve.
  const isEdge = Math.min(from.speedMps, to.speedMps) < CREEP_MPS / 2;
  const movingS = legM < (CREEP_MPS / 2) * legS ? 0 : isEdge ? Math.max(Math.min(1, legS), legS / 2) : legS;
  const legs = addTotals(movement.undecided, { seenM: legM, movingS });

  if (evidenceM === 0) {
    const unwitnessed = movement.unwitnessed?.totals.seenM
      ? movement.unwitnessed
      : movementFrom(to).unwitnessed;
    return { movement: { evidenceM, undecided: ZERO_TOTALS, unwitnessed }, counted: ZERO_TOTALS };
  }
  if (evidenceM < PROOF_M)
    return { movement: { ...movement, evidenceM, undecided: legs }, counted: ZERO_TOTALS };

  const underWay = { evidenceM, undecided: ZERO_TOTALS, unwitnessed: null };
  if (!movement.unwitnessed) return { movement: underWay, counted: legs };
  const { start } = movement.unwitnessed;
  const totals = addTotals(movement.unwitnessed.totals, legs);
  const marginM = uncertaintyM(start, to);
  const neededM = Math.min(marginM, Math.max(FAIR_TRIAL_M, totals.seenM) / 2);
  const isWitnessed = distanceM(start, to) > neededM && totals.seenM > neededM;
  if (isWitnessed || Math.min(from.speedMps, to.speedMps) >= BRISK_MPS) {
    return { movement: underWay, counted: totals };
  }
  if (totals.seenM > OVERCLAIM * marginM) return { movement: movementFrom(to), counted: ZERO_TOTALS };
  return { movement: { ...underWay, unwitnessed: { start, totals } }, counted: ZERO_TOTALS };
}
