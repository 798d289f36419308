/** Great-circle distance and bearing on the mean Earth sphere. */
import type { Point } from '@/types/position';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

// Bound once: an interpreter pays for every property look-up, and these run for each place on each fix.
const { sin, cos, tan, asin, atan2, sqrt } = Math;

/** The haversine formula, with the part that depends on `from` worked out once for a whole list. */
export function distancesFrom({ lat, lon }: Point): (to: Point) => number {
  const fromCos = cos(lat * RADIANS);
  const half = RADIANS / 2;
  const diameter = 2 * EARTH_RADIUS_M;
  return (to) => {
    const north = sin((to.lat - lat) * half);
    const east = sin((to.lon - lon) * half);
    const h = north * north + fromCos * cos(to.lat * RADIANS) * east * east;
    return diameter * asin(h < 1 ? sqrt(h) : 1);
  };
}

export function distanceM(from: Point, to: Point): number {
  return distancesFrom(from)(to);
}

/** The initial bearing from true north, from 0 up to 360. */
export function bearingDeg(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS;
  const across = (to.lon - from.lon) * RADIANS;
  const north = cos(fromLat) * tan(to.lat * RADIANS) - sin(fromLat) * cos(across);
  return (atan2(sin(across), north) / RADIANS + 360) % 360;
}

export function isOnEarth({ lat, lon }: Point): boolean {
  return Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
