/** What the odometer counts. */

export interface Totals {
  /** The distance and the moving time that the app saw. */
  seenM: number;
  movingS: number;
  /** The straight lines across the time that the app spent in the background, and that time. */
  unseenM: number;
  awayS: number;
}

export const ZERO_TOTALS: Totals = { seenM: 0, movingS: 0, unseenM: 0, awayS: 0 };

/** `a` plus `share` times `b`. */
export function addTotals(a: Totals, b: Partial<Totals>, share: number = 1): Totals {
  const { seenM = 0, movingS = 0, unseenM = 0, awayS = 0 } = b;
  return {
    seenM: a.seenM + share * seenM,
    movingS: a.movingS + share * movingS,
    unseenM: a.unseenM + share * unseenM,
    awayS: a.awayS + share * awayS,
  };
}
