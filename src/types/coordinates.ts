/** What comes of reading typed or pasted coordinates. */
import type { Point } from './position';

export type Axis = 'lat' | 'lon';

export type CoordinateProblem =
  | 'missing'
  | 'unreadable'
  | 'tooLong'
  | 'range'
  | 'swapped'
  | 'lonFirst'
  | 'sixty'
  | 'signClash'
  | 'wrongAxis'
  | 'dash'
  | 'secondsOrDecimals'
  | 'secondsOrSouth'
  | 'pairOrMinutes'
  | 'foreignLetter'
  | 'ambiguous'
  | 'several'
  | 'twoPositions'
  | 'link'
  | 'shortLink'
  | 'shortPlusCode'
  | 'badPlusCode'
  | 'grid';

export interface CoordinateIssue {
  problem: CoordinateProblem;
  /** The half of a pair that it concerns, which need not be the field's own. */
  axis?: Axis;
}

/** What the user should know about a position that was accepted. */
export type CoordinateRemark = 'centre' | 'minutes' | 'decimalComma';

export interface FoundPosition {
  point: Point;
  remark?: CoordinateRemark;
  /** The label that came with it. */
  name?: string;
}

export type PositionReading = FoundPosition | CoordinateIssue;
