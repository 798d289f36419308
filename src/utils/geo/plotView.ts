/** The part of the world that the pin plot shows. It is a Mercator view, in which a drag moves all pins alike. */
import type { Point } from '@/types/position';

import { shortestTurn } from './angles';
import { boundsOf } from './frame';
import { EARTH_RADIUS_M, RADIANS } from './sphere';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Camera {
  /** In world units: degrees of longitude, and their like in size from north to south. */
  centre: Pixel;
  pxPerUnit: number;
}

export type PlotView = Camera & Size;

/** From the whole world in 180 px to about 5 cm a pixel. */
const MIN_PX_PER_UNIT = 0.5;
const MAX_PX_PER_UNIT = 2_000_000;
/** The poles lie infinitely far out. */
const MAX_LAT = 89.9;

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
const clampZoom = (pxPerUnit: number): number => clamp(pxPerUnit, MIN_PX_PER_UNIT, MAX_PX_PER_UNIT);
const worldY = (lat: number): number =>
  -Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS)) / RADIANS;
const latOf = (y: number): number => Math.atan(Math.sinh(-y * RADIANS)) / RADIANS;
const metresPerUnit = (y: number): number => EARTH_RADIUS_M * RADIANS * Math.cos(latOf(y) * RADIANS);
const MAX_Y = worldY(-MAX_LAT);

export function toWorld({ lat, lon }: Point): Pixel {
  return { x: lon, y: worldY(lat) };
}

export function worldToPixel({ centre, pxPerUnit, width, height }: PlotView, { x, y }: Pixel): Pixel {
  return { x: width / 2 + shortestTurn(centre.x, x) * pxPerUnit, y: height / 2 + (y - centre.y) * pxPerUnit };
}

export function toPixel(view: PlotView, point: Point): Pixel {
  return worldToPixel(view, toWorld(point));
}

/** Null off the edge of the world. */
export function toPoint({ centre, pxPerUnit, width, height }: PlotView, pixel: Pixel): Point | null {
  const east = (pixel.x - width / 2) / pxPerUnit;
  const y = centre.y + (pixel.y - height / 2) / pxPerUnit;
  return Math.abs(east) > 180 || Math.abs(y) > MAX_Y
    ? null
    : { lat: latOf(y), lon: shortestTurn(0, centre.x + east) };
}

/** The closest camera that shows one or more points within `room`, and at least `minSpanM` of ground. */
export function fitCamera(points: readonly Point[], room: Size, minSpanM: number): Camera {
  const { lat, lon, latSpan, lonSpan } = boundsOf(points);
  const [top, bottom] = [worldY(lat + latSpan / 2), worldY(lat - latSpan / 2)];
  const centre = { x: lon, y: (top + bottom) / 2 };
  const minSpan = minSpanM / metresPerUnit(centre.y);
  const across = room.width / Math.max(lonSpan, minSpan);
  return { centre, pxPerUnit: clampZoom(Math.min(across, room.height / Math.max(bottom - top, minSpan))) };
}

export function panCamera({ centre, pxPerUnit }: Camera, by: Pixel): Camera {
  const x = shortestTurn(0, centre.x - by.x / pxPerUnit);
  return { centre: { x, y: clamp(centre.y - by.y / pxPerUnit, -MAX_Y, MAX_Y) }, pxPerUnit };
}

/** What lies at `focus` stays there. */
export function zoomCamera(view: PlotView, factor: number, focus: Pixel): Camera {
  const pxPerUnit = clampZoom(view.pxPerUnit * factor);
  const shift = 1 - pxPerUnit / view.pxPerUnit;
  const by = { x: (focus.x - view.width / 2) * shift, y: (focus.y - view.height / 2) * shift };
  return panCamera({ centre: view.centre, pxPerUnit }, by);
}

/** At the centre of the view. */
export function metresPerPixel({ centre, pxPerUnit }: Camera): number {
  return metresPerUnit(centre.y) / pxPerUnit;
}
