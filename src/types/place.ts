/** Saved places and the changes that can be made to their list. Both are stored, so each schema is the type. */
import * as v from 'valibot';

import { Latitude, Longitude, Moment } from './fields';
import type { Point } from './position';

export const CATEGORIES = ['home', 'work', 'car', 'fishing', 'hunting', 'golf', 'cache', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

const Id = v.pipe(v.string(), v.nonEmpty());

/** A new field takes a default here, which places that were stored without it then get. */
export const PlaceSchema = v.object({
  id: Id,
  name: v.pipe(v.string(), v.nonEmpty()),
  lat: Latitude,
  lon: Longitude,
  source: v.optional(v.picklist(['address', 'coords', 'current', 'map']), 'coords'),
  address: v.nullish(v.string(), null),
  note: v.nullish(v.string(), null),
  category: v.optional(v.picklist(CATEGORIES), 'other'),
  isCar: v.optional(v.boolean(), false),
  showOnMain: v.optional(v.boolean(), true),
  showOnWidget: v.optional(v.boolean(), true),
  manualOrder: v.optional(v.number(), 0),
  widgetManualOrder: v.optional(v.number(), 0),
  visitCount: v.optional(v.number(), 0),
  lastVisitedAt: v.nullish(Moment, null),
  /** For the car spot, when it was parked. */
  createdAt: Moment,
  updatedAt: Moment,
});
export type Place = v.InferOutput<typeof PlaceSchema>;

/** Where a place is, and how the user gave that position. */
export type PlaceLocation = Pick<Place, 'lat' | 'lon' | 'source' | 'address'>;

/** What the user chooses about a place besides its position. */
export type PlaceDetails = Pick<Place, 'name' | 'note' | 'category' | 'showOnMain' | 'showOnWidget'>;

export const RANK_FIELDS = ['manualOrder', 'widgetManualOrder'] as const;
export type RankField = (typeof RANK_FIELDS)[number];

const SomeFields = v.partial(PlaceSchema);

export const PlaceChangeSchema = v.variant('kind', [
  v.object({
    kind: v.literal('add'),
    place: PlaceSchema,
    replaces: v.nullable(Id),
    /** Goes before the name of a car spot that this one displaces unasked. */
    earlierPrefix: v.optional(v.string()),
  }),
  v.object({ kind: v.literal('edit'), id: Id, fields: SomeFields }),
  v.object({ kind: v.literal('remove'), id: Id }),
  v.object({ kind: v.literal('rank'), field: v.picklist(RANK_FIELDS), ids: v.array(Id) }),
  v.object({ kind: v.literal('addMany'), places: v.array(PlaceSchema) }),
  v.object({ kind: v.literal('editMany'), ids: v.array(Id), fields: SomeFields }),
  v.object({ kind: v.literal('removeMany'), ids: v.array(Id) }),
]);
export type PlaceChange = v.InferOutput<typeof PlaceChangeSchema>;

export interface AddressMatch extends Point {
  label: string;
}

export interface RoadLeg {
  roadMeters: number;
  durationSec: number;
}

export interface RouteEstimate extends RoadLeg {
  placeId: string;
  fromLat: number;
  fromLon: number;
  fetchedAt: string;
}
