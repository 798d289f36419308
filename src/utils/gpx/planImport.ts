/** Works out what importing a file would add, and what it would skip or change. It changes nothing. */
import type { ImportPlan, Remark, Waypoint } from '@/types/gpx';
import type { Place } from '@/types/place';

import { hasRoom, MAX_PLACES } from '../places/capacity';
import { withOneCar } from '../places/changes';
import { gpxText } from './gpxText';
import { ImportError } from './importError';
import { readGpx } from './readGpx';
import { derivedId, toPlace } from './toPlace';

const NAMES_SHOWN = 3;

export interface ImportContext {
  saved: readonly Place[];
  nowIso: string;
  /** Goes before the name of a car spot that comes in as an ordinary place. */
  earlierPrefix: string;
}

/** The same for positions within about 10 cm. */
const spotOf = ({ lat, lon }: Place): string => `${Math.round(lat * 1e6)},${Math.round(lon * 1e6)}`;
const nameAt = (spot: string, { name }: Place): string => `${spot} ${name.toLowerCase()}`;

/** Yields the share of the file read so far. Throws an `ImportError`, for a full list as soon as it is full. */
export function* planImport(
  bytes: Uint8Array,
  { saved, nowIso, earlierPrefix }: ImportContext,
): Generator<number, ImportPlan> {
  const places: Place[] = [];
  const remarks: ImportPlan['remarks'] = {};
  const savedIds = new Set(saved.map(({ id }) => id));
  const savedKeys = new Set(saved.flatMap((place) => [spotOf(place), nameAt(spotOf(place), place)]));
  const addedIds = new Set<string>();
  const addedKeys = new Set<string>();
  let car = saved.find(({ isCar }) => isCar);
  const room = Math.max(0, MAX_PLACES - saved.length + (car ? 1 : 0));
  let roomLeft = room;

  function remark(kind: Remark, name: string): void {
    const entry = (remarks[kind] ??= { count: 0, names: [] });
    entry.count += 1;
    if (name && entry.names.length < NAMES_SHOWN && !entry.names.includes(name)) entry.names.push(name);
  }

  function consider(waypoint: Waypoint): void {
    const candidate = toPlace(waypoint, places.length, nowIso);
    if ('reason' in candidate) return remark(candidate.reason, candidate.name);
    const { hasOwnId, hasOwnName, changes } = candidate;
    let { place } = candidate;
    const spot = spotOf(place);
    const namedSpot = nameAt(spot, place);
    // A waypoint with no name of its own is known by its position alone.
    const key = hasOwnName ? namedSpot : spot;

    // An export may hold two places that differ only by id, and another program may copy a waypoint, id and all.
    const isIdTaken = addedIds.has(place.id);
    if ((isIdTaken || !hasOwnId) && addedKeys.has(key)) return remark('repeated', place.name);
    if (isIdTaken) place.id = derivedId(place, place.name);
    if (savedIds.has(place.id) || savedKeys.has(key)) return remark('alreadySaved', place.name);
    addedIds.add(place.id);
    addedKeys.add(spot).add(namedSpot);

    changes.forEach((change) => remark(change, place.name));
    if (place.isCar && car) {
      remark('secondCar', place.name);
      [place] = withOneCar([place], car, earlierPrefix);
    }
    if (place.isCar) car = place;
    else if (--roomLeft < 0) throw new ImportError({ kind: 'tooManyPlaces', room });
    places.push(place);
  }

  const counts = yield* readGpx(gpxText(bytes), consider);
  if (!hasRoom(saved, [...saved, ...places])) throw new ImportError({ kind: 'tooMuchText' });
  return { ...counts, places, remarks };
}
