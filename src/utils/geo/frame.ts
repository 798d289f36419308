/** Frames a set of points for a map, the short way round the globe. */
import type { Point } from '@/types/position';

import { shortestTurn, wrapDegrees } from './angles';

export interface Frame extends Point {
  latSpan: number;
  lonSpan: number;
}

const WORLD: Frame = { lat: 0, lon: 0, latSpan: 115, lonSpan: 360 };
/** About 550 m: enough streets around a single pin. */
const MIN_SPAN = 0.005;
const MARGIN = 1.4;

/** The least frame that holds one or more points. */
export function boundsOf(points: readonly Point[]): Frame {
  const lats = points.map((point) => point.lat);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];

  // The frame is what remains once the widest empty stretch of longitude is cut out.
  const lons = Float64Array.from(points, (point) => wrapDegrees(point.lon)).sort();
  let west = lons[0];
  let widestGap = west + 360 - lons[lons.length - 1];
  for (let i = 1; i < lons.length; i += 1) {
    if (lons[i] - lons[i - 1] > widestGap) [west, widestGap] = [lons[i], lons[i] - lons[i - 1]];
  }
  const width = 360 - widestGap;

  return {
    lat: (south + north) / 2,
    lon: shortestTurn(0, west + width / 2),
    latSpan: north - south,
    lonSpan: width,
  };
}

/** With a margin, as a region that both platforms' maps accept. */
export function frameAround(points: readonly Point[]): Frame {
  const { lat, lon, latSpan, lonSpan } = points.length > 0 ? boundsOf(points) : WORLD;
  return {
    lat,
    lon,
    // A region must stop at the poles, and on Android one of a full turn has no width.
    latSpan: Math.min(2 * (90 - Math.abs(lat)), Math.max(MIN_SPAN, latSpan * MARGIN)),
    lonSpan: Math.min(359, Math.max(MIN_SPAN, lonSpan * MARGIN)),
  };
}
