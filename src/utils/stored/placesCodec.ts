/** The stored list of places. */
import * as v from 'valibot';

import { type Place, type PlaceChange, PlaceChangeSchema, PlaceSchema } from '@/types/place';
import type { Codec, Decoded } from '@/types/storage';

import { applyPlaceChange, withOneCar } from '../places/changes';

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
  if (!Array.isArray(data)) return { value: [], fragments: [JSON.stringify(data)] };
  const places = new Map<string, Place>();
  const fragments: string[] = [];
  for (const record of data) {
    const { success, output } = v.safeParse(PlaceSchema, record);
    if (success && !places.has(output.id)) places.set(output.id, output);
    else fragments.push(JSON.stringify(record));
  }
  return { value: distinct([...places.values()]), fragments };
}

export const placesCodec: Codec<Place[], PlaceChange> = {
  empty: [],
  decode,
  changeSchema: PlaceChangeSchema,
  apply: applyPlaceChange,
  mergeSpare: (rescued, spare) => distinct([...rescued, ...spare]),
  recordIds: (places) => places.map(({ id }) => id),
};
