/** A place as seen from a position: the one source of figures for rows, detail, compass and widget. */
import type { Place, RouteEstimate } from '@/types/place';
import type { Fix, Point } from '@/types/position';
import type { Settings, Unit } from '@/types/settings';
import type { RowWords } from '@/types/words';

import { formatDistance, formatGolf } from '../format/distance';
import { UNKNOWN } from '../format/speed';
import { arrivalMs, formatClock, formatDuration } from '../format/time';
import { compassPoint } from '../geo/angles';
import { bearingDeg, distanceM } from '../geo/sphere';
import { isCoarse } from '../speed/limits';
import { type TravelEstimate, travelTo } from './eta';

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
  const accuracyM = from.accuracyM ?? 0;
  const distance = formatDistance(metres, unit);
  // Inside a coarse position's circle, the place may lie any way at all.
  if (isCoarse(from) && metres < accuracyM) return { metres, bearing: null, distance, direction: UNKNOWN };
  const isHere = metres < Math.min(HERE_MAX_M, Math.max(HERE_MIN_M, accuracyM));
  const bearing = isHere ? null : bearingDeg(from, place);
  const direction = bearing === null ? words.here : words.points[compassPoint(bearing)];
  return { metres, bearing, distance, direction };
}

export interface MeasureContext {
  origin: Fix | null;
  now: number;
  settings: Settings;
  words: RowWords;
  is24Hour: boolean;
}

export interface PlaceMetrics extends DistanceAndBearing {
  /** For a golf place within a shot or two: yards or metres, which then lead. */
  golfDistance: string | null;
  isApproximate: boolean;
  travel: TravelEstimate | null;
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
  const { metres } = straightLine;
  if (!origin || metres === null) {
    return {
      ...straightLine,
      golfDistance: null,
      isApproximate: false,
      travel: null,
      eta: UNKNOWN,
      arrival: null,
    };
  }
  const travel = travelTo(place, metres, road, { origin, now, settings });
  const isApproximate = isCoarse(origin);
  return {
    ...straightLine,
    golfDistance: place.category === 'golf' && !isApproximate ? formatGolf(metres, settings.unit) : null,
    isApproximate,
    travel,
    eta: formatDuration(travel.seconds, words.time),
    arrival: formatClock(arrivalMs(now, travel.seconds), now, is24Hour, words.time),
  };
}
