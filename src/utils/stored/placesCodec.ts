/** The stored list of places, and its limits. */
import * as v from 'valibot';

import { CATEGORIES, type Place, PLACE_SOURCES, type PlaceChange } from '@/types/place';
import type { Codec, Decoded } from '@/types/storage';

import { applyPlaceChange, withOneCar } from '../places/changes';
import { Latitude, Longitude, Moment } from './fields';

const MAX_PLACES = 2000;
/** Android can write a value over about 2 MB, but cannot read it back. */
const MAX_BYTES = 1_800_000;

const StoredPlace = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty()),
  lat: Latitude,
  lon: Longitude,
  source: v.picklist(PLACE_SOURCES),
  address: v.nullable(v.string()),
  note: v.nullable(v.string()),
  category: v.picklist(CATEGORIES),
  isCar: v.boolean(),
  showOnMain: v.boolean(),
  showOnWidget: v.boolean(),
  manualOrder: v.number(),
  widgetManualOrder: v.number(),
  visitCount: v.number(),
  lastVisitedAt: v.nullable(Moment),
  createdAt: Moment,
  updatedAt: Moment,
});

const StoredChange = v.variant('kind', [
  v.object({ kind: v.literal('add'), place: StoredPlace, replaces: v.nullable(v.string()) }),
  v.object({ kind: v.literal('edit'), id: v.string(), fields: v.partial(StoredPlace) }),
  v.object({ kind: v.literal('remove'), id: v.string() }),
  v.object({
    kind: v.literal('rank'),
    field: v.picklist(['manualOrder', 'widgetManualOrder']),
    ids: v.array(v.string()),
  }),
]);

/** The first record of each id, and only the newest car spot as the car. */
function distinct(records: Place[]): Place[] {
  const ids = new Set<string>();
  const places = records.filter(({ id }) => !ids.has(id) && ids.add(id));
  const cars = places
    .filter(({ isCar }) => isCar)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return cars.length > 1 ? withOneCar(places, cars[0]) : places;
}

function decode(data: unknown): Decoded<Place[]> {
  if (!Array.isArray(data)) return { value: [], whole: false };
  const value = distinct(data.filter((record): record is Place => v.is(StoredPlace, record)));
  return { value, whole: value.length === data.length };
}

export const placesCodec: Codec<Place[], PlaceChange> = {
  empty: [],
  decode,
  isChange: (data): data is PlaceChange => v.is(StoredChange, data),
  apply: applyPlaceChange,
  mend: (rescued, spare) => distinct([...rescued, ...spare]),
};

const sizes = new WeakMap<Place, number>();

function bytesOf(places: Place[]): number {
  return places.reduce((total, place) => {
    const size = sizes.get(place) ?? new TextEncoder().encode(JSON.stringify(place)).length + 1;
    sizes.set(place, size);
    return total + size;
  }, 0);
}

/** Whether the list may go from one state to the other. One that is over a limit may always shrink. */
export function hasRoom(before: Place[], after: Place[]): boolean {
  if (after.length > Math.max(MAX_PLACES, before.length)) return false;
  const bytes = bytesOf(after);
  return bytes <= MAX_BYTES || bytes <= bytesOf(before);
}
