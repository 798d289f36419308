/** Frames a set of points for a map, the short way round the globe. */
import type { Point } from '@/types/position';

import { shortestTurn, wrapDegrees } from './angles';
import { RADIANS } from './sphere';

export interface Frame extends Point {
  latSpan: number;
  lonSpan: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

const WORLD: Frame = { lat: 0, lon: 0, latSpan: 160, lonSpan: 360 };
/** About 550 m: enough streets around a single pin. */
const MIN_SPAN = 0.005;
const MARGIN = 1.4;

export function frameAround(points: readonly Point[]): Frame {
  if (points.length === 0) return WORLD;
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
    latSpan: Math.min(180, Math.max(MIN_SPAN, (north - south) * MARGIN)),
    lonSpan: Math.min(360, Math.max(MIN_SPAN, width * MARGIN)),
  };
}

export interface Projection {
  toPixel: (point: Point) => Pixel;
  /** Null off the edge of the world. */
  toPoint: (pixel: Pixel) => Point | null;
}

/** An equirectangular view of a frame, true to shape at its centre. */
export function projectFrame(frame: Frame, { width, height }: Size): Projection {
  const squeeze = Math.max(0.05, Math.cos(frame.lat * RADIANS));
  const perLat = Math.min(height / frame.latSpan, width / (frame.lonSpan * squeeze));
  const perLon = perLat * squeeze;
  return {
    toPixel: ({ lat, lon }) => ({
      x: width / 2 + shortestTurn(frame.lon, lon) * perLon,
      y: height / 2 - (lat - frame.lat) * perLat,
    }),
    toPoint: ({ x, y }) => {
      const lat = frame.lat - (y - height / 2) / perLat;
      return Math.abs(lat) > 90 ? null : { lat, lon: shortestTurn(0, frame.lon + (x - width / 2) / perLon) };
    },
  };
}
