/** Tells a true stop from the zero that phones report when they do not know their speed. */
import type { Fix } from '@/types/position';

import { distanceM } from '../geo/sphere';
import { accuracyOf, POOR_ACCURACY_M, secondsBetween } from './limits';

/** Between two fixes, a position that moves slower than this has stopped. */
const CREEP_MPS = 1;
/** The last second of a real stop covers less ground than this. */
const ROLLING_MPS = 5;
/** Travel leaves the circle of accuracy within this time; drift does not. */
const EVIDENCE_S = 10;

export interface ZeroRun {
  /** Where movement is measured from. */
  anchor: Fix;
  isFalse: boolean;
}

/** Judges a fix that reports exactly 0. `run` is the verdict on the previous fix, if that did too. */
export function judgeZero(run: ZeroRun | null, previous: Fix | null, fix: Fix): ZeroRun {
  if (accuracyOf(fix) > POOR_ACCURACY_M) return { anchor: fix, isFalse: true };
  if (!previous) return { anchor: fix, isFalse: false };

  const paceMps = distanceM(previous, fix) / secondsBetween(previous, fix);
  if (!(paceMps >= CREEP_MPS)) return { anchor: fix, isFalse: false };
  if (paceMps > ROLLING_MPS && (previous.speedMps ?? 0) > ROLLING_MPS) return { anchor: fix, isFalse: true };

  const anchor = run?.anchor ?? previous;
  if (distanceM(anchor, fix) > accuracyOf(anchor) + accuracyOf(fix)) return { anchor: fix, isFalse: true };
  if (secondsBetween(anchor, fix) > EVIDENCE_S) return { anchor: fix, isFalse: false };
  return { anchor, isFalse: run?.isFalse ?? false };
}
