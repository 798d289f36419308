/** Tells a true stop from the zero that phones report when they do not know their speed. */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import { secondsBetween, uncertaintyM } from './limits';

/** Between two fixes, a position that moves slower than this has stopped. */
const CREEP_MPS = 1;
/** The last second of a real stop covers less ground than this. */
const ROLLING_MPS = 5;
/** Travel leaves the circle of accuracy within this time; drift does not. */
const EVIDENCE_S = 10;

export interface ZeroRun {
  /** Where movement is measured from. */
  anchor: Fix;
  isMoving: boolean;
  /** The last of these zeros that the positions disproved. For a while after it, any movement does the same. */
  disproved: Fix | null;
}

/** Judges a fix that reports exactly 0. `run` is the verdict on the previous fix, if that did too. */
export function judgeZero(run: ZeroRun | null, previous: Fix | null, fix: Fix): ZeroRun {
  const isRecent = (earlier: Fix): boolean => secondsBetween(earlier, fix) <= EVIDENCE_S;
  const disproved = run?.disproved ?? null;
  const paceMps = previous ? distanceM(previous, fix) / secondsBetween(previous, fix) : 0;
  if (!previous || !(paceMps >= CREEP_MPS)) return { anchor: fix, isMoving: false, disproved };

  const anchor = run?.anchor ?? previous;
  const isRolling = paceMps > ROLLING_MPS && (disproved !== null || (previous.speedMps ?? 0) > ROLLING_MPS);
  if (isRolling || distanceM(anchor, fix) > uncertaintyM(anchor, fix))
    return { anchor: fix, isMoving: true, disproved: fix };
  return {
    anchor: isRecent(anchor) ? anchor : fix,
    isMoving: disproved !== null && isRecent(disproved),
    disproved,
  };
}
