/** A place as seen from a position: the one source of figures for rows, detail, compass and widget. */
import type { Place, RouteEstimate } from '@/types/place';
import type { Fix, Point } from '@/types/position';
import type { Settings, Unit } from '@/types/settings';
import type { RowWords } from '@/types/words';

import { formatDistance } from '../format/distance';
import { UNKNOWN } from '../format/speed';
import { formatClock, formatDuration } from '../format/time';
import { compassPoint } from '../geo/angles';
import { bearingDeg, distanceM } from '../geo/sphere';
import { freshRoad, type TravelEstimate, modeFor, estimateTravel } from './eta';

/** Inside the fix's accuracy a bearing is noise. The bounds keep a poor fix from calling a far place near. */
const HERE_MIN_M = 5;
const HERE_MAX_M = 20;

export interface DistanceAndBearing {
  metres: number | null;
  /** Null with no position, and on arrival. */
  bearing: number | null;
  distance: string;
  direction: string;
}

export function distanceAndBearing(
  place: Point,
  from: Fix | null,
  unit: Unit,
  words: RowWords,
): DistanceAndBearing {
  if (!from) return { metres: null, bearing: null, distance: UNKNOWN, direction: UNKNOWN };
  const metres = distanceM(from, place);
  const isHere = metres < Math.min(HERE_MAX_M, Math.max(HERE_MIN_M, from.accuracyM ?? 0));
  const bearing = isHere ? null : bearingDeg(from, place);
  const direction = bearing === null ? words.here : words.points[compassPoint(bearing)];
  return { metres, bearing, distance: formatDistance(metres, unit), direction };
}

export interface MeasureContext {
  origin: Fix | null;
  now: number;
  settings: Settings;
  words: RowWords;
  is24Hour: boolean;
}

export interface PlaceMetrics extends DistanceAndBearing {
  journey: TravelEstimate | null;
  eta: string;
  arrival: string | null;
}

export function measurePlace(
  place: Place,
  road: RouteEstimate | undefined,
  context: MeasureContext,
): PlaceMetrics {
  const { origin, now, settings, words, is24Hour } = context;
  const straightLine = distanceAndBearing(place, origin, settings.unit, words);
  if (!origin || straightLine.metres === null)
    return { ...straightLine, journey: null, eta: UNKNOWN, arrival: null };

  const mode = modeFor(place, settings);
  const journey = estimateTravel(
    straightLine.metres,
    mode,
    settings.modeSpeedsKmh,
    freshRoad(road, origin, now),
  );
  return {
    ...straightLine,
    journey,
    eta: formatDuration(journey.seconds, words.time),
    arrival: formatClock(now + journey.seconds * 1000, now, is24Hour, words.time),
  };
}
