/** Great-circle distance and bearing on the mean Earth sphere. */
import type { Point } from '@/types/position';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

// Bound once: an interpreter pays for every property look-up, and these run for each place on each fix.
const { sin, cos, asin, atan2, sqrt } = Math;

/** The haversine formula. */
export function distanceM(from: Point, to: Point): number {
  const north = sin((to.lat - from.lat) * (RADIANS / 2));
  const east = sin((to.lon - from.lon) * (RADIANS / 2));
  const h = north * north + cos(from.lat * RADIANS) * cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * asin(h < 1 ? sqrt(h) : 1);
}

/** The initial bearing from true north, from 0 up to 360. */
export function bearingDeg(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const across = (to.lon - from.lon) * RADIANS;
  const toCos = cos(toLat);
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * toCos * cos(across);
  return (atan2(sin(across) * toCos, north) / RADIANS + 360) % 360;
}

export function isOnEarth({ lat, lon }: Point): boolean {
  return Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
