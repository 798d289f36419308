/** The way is never shorter than its straight line, whatever the speeds in between have missed. */
import { distanceM } from '../geo/sphere';
import { type Sample, secondsBetween, uncertaintyM } from './limits';
import { addTotals, type Totals } from './totals';

/** A straight line this many times its uncertainty is a measure of the way, and no longer only a hint. */
const CHORD_MARGINS = 5;

/** Where the count was last held against the positions, and how far they were ahead of it. */
export interface ChordCheck {
  fix: Sample;
  total: Totals;
  leadM: number;
}

/**
 * Takes a moving fix, and gives null until that is far enough from the last check. The result's `total` has gained
 * whatever the positions lead by, beyond their uncertainty.
 */
export function checkAgainstChord(last: ChordCheck | null, total: Totals, fix: Sample): ChordCheck | null {
  if (!last) return { fix, total, leadM: 0 };
  const [chordM, marginM] = [distanceM(last.fix, fix), uncertaintyM(last.fix, fix)];
  if (chordM < CHORD_MARGINS * marginM) return null;

  const seconds = secondsBetween(last.fix, fix);
  const since = addTotals(total, last.total, -1);
  const cruiseMps = Math.max(last.fix.speedMps, fix.speedMps);
  const hasJumped = chordM > 2 * cruiseMps * seconds + marginM;
  const leadM = hasJumped ? 0 : Math.max(-marginM, last.leadM + chordM - since.seenM - since.unseenM);
  const seenM = Math.max(0, leadM - marginM);
  const movingS = Math.max(0, Math.min(seenM / cruiseMps, seconds - since.movingS));
  const missed = since.awayS > 0 ? { unseenM: seenM } : { seenM, movingS };
  return { fix, total: addTotals(total, missed), leadM: leadM - seenM };
}
