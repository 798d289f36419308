/** Travel time. It ignores live speed, so a red light does not move it. */
import type { Place, RouteEstimate } from '@/types/place';
import type { Point } from '@/types/position';
import type { Settings, TravelMode } from '@/types/settings';

import { distanceM } from '../geo/sphere';

export const DETOUR: Record<TravelMode, number> = { car: 1.3, bike: 1.2, hike: 1.1, walk: 1.1 };
const ROAD_FRESH_MS = 10 * 60_000;
const ROAD_WITHIN_M = 200;

export interface TravelEstimate {
  mode: TravelMode;
  metres: number;
  seconds: number;
  isRoad: boolean;
}

export function isOnFoot(mode: TravelMode): boolean {
  return mode === 'hike' || mode === 'walk';
}

/** The way back to a parked car is always on foot. */
export function modeFor(place: Pick<Place, 'isCar'>, settings: Settings): TravelMode {
  return place.isCar ? 'walk' : settings.travelMode;
}

export function freshRoad(road: RouteEstimate | undefined, from: Point, now: number): RouteEstimate | null {
  if (!road) return null;
  const ageMs = now - Date.parse(road.fetchedAt);
  const isNear = distanceM(from, { lat: road.fromLat, lon: road.fromLon }) <= ROAD_WITHIN_M;
  return isNear && ageMs >= 0 && ageMs < ROAD_FRESH_MS ? road : null;
}

export function estimateTravel(
  straightM: number,
  mode: TravelMode,
  speedsKmh: Settings['modeSpeedsKmh'],
  road: RouteEstimate | null,
): TravelEstimate {
  if (road && mode === 'car')
    return { mode, metres: road.roadMeters, seconds: road.durationSec, isRoad: true };
  const metres = straightM * DETOUR[mode];
  return { mode, metres, seconds: (metres * 3.6) / speedsKmh[mode], isRoad: false };
}

interface TravelContext {
  origin: Point;
  now: number;
  settings: Settings;
}

/** The way to a place that lies `straightM` off, by its cached road estimate while that is fresh. */
export function travelTo(
  place: Place,
  straightM: number,
  road: RouteEstimate | undefined,
  { origin, now, settings }: TravelContext,
): TravelEstimate {
  return estimateTravel(
    straightM,
    modeFor(place, settings),
    settings.modeSpeedsKmh,
    freshRoad(road, origin, now),
  );
}
