/** Saved places and the changes that can be made to their list. */
import type { Point } from './position';

export const CATEGORIES = ['home', 'work', 'car', 'fishing', 'hunting', 'golf', 'cache', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const PLACE_SOURCES = ['address', 'coords', 'current', 'map'] as const;
export type PlaceSource = (typeof PLACE_SOURCES)[number];

/** Where a place is, and how the user gave that position. */
export interface PlaceLocation extends Point {
  source: PlaceSource;
  address: string | null;
}

/** What the user chooses about a place besides its position. */
export interface PlaceDetails {
  name: string;
  note: string | null;
  category: Category;
  showOnMain: boolean;
  showOnWidget: boolean;
}

export interface Place extends PlaceLocation, PlaceDetails {
  id: string;
  isCar: boolean;
  manualOrder: number;
  widgetManualOrder: number;
  visitCount: number;
  lastVisitedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export type RankField = 'manualOrder' | 'widgetManualOrder';

/** Stored until it is folded into the list, so its shape is part of the stored format. */
export type PlaceChange =
  | { kind: 'add'; place: Place; replaces: string | null }
  | { kind: 'edit'; id: string; fields: Partial<Place> }
  | { kind: 'remove'; id: string }
  | { kind: 'rank'; field: RankField; ids: string[] };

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
