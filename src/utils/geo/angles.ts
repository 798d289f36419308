/** Compass angles, in degrees clockwise from north. */

export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The signed short way from one angle to another, from -180 up to 180. */
export function shortestTurn(from: number, to: number): number {
  return wrapDegrees(to - from + 180) - 180;
}

export function wholeDegrees(degrees: number): number {
  return wrapDegrees(Math.round(degrees));
}

/** Which of the 16 points, from N at 0. Rounds first, so that it agrees with the degrees shown beside it. */
export function compassPoint(degrees: number): number {
  return Math.round(wholeDegrees(degrees) / 22.5) % 16;
}
