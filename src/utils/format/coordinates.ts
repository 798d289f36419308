/** Coordinates as text: six decimals (about 10 cm), never an exponent, a locale's comma or a negative zero. */
import type { Point } from '@/types/position';

export function formatDegrees(degrees: number): string {
  return Number(degrees.toFixed(6)).toFixed(6);
}

/** As `formatDegrees`, less the trailing zeros, for a field that the user may edit. */
export function formatDegreesBriefly(degrees: number): string {
  return formatDegrees(degrees).replace(/\.?0+$/, '');
}

export function formatPoint({ lat, lon }: Point): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** Whether the two read the same on screen. */
export function isSamePoint(a: Point, b: Point): boolean {
  return formatPoint(a) === formatPoint(b);
}
