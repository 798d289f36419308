/** The saved places. An action that returns false was refused for lack of room and changed nothing. */
import { PLACES_KEY } from '@/services/storage/keys';
import type { Place, PlaceChange, PlaceDetails, RankField, PlaceLocation } from '@/types/place';
import type { Point } from '@/types/position';
import { hasRoom, placesCodec } from '@/utils/stored/placesCodec';

import { createStoredStore } from './storedStore';

export const [usePlacesStore, placesJournal] = createStoredStore(PLACES_KEY, placesCodec);

function commitIfRoom(change: PlaceChange): boolean {
  const places = usePlacesStore.getState().value;
  const fits = hasRoom(places, placesCodec.apply(places, change));
  if (fits) placesJournal.commit(change);
  return fits;
}

function newPlace(given: PlaceLocation & PlaceDetails, isCar: boolean): Place {
  const now = new Date().toISOString();
  return {
    id: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`,
    ...given,
    isCar,
    manualOrder: 0,
    widgetManualOrder: 0,
    visitCount: 0,
    lastVisitedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function addPlace(given: PlaceLocation & PlaceDetails): boolean {
  return commitIfRoom({ kind: 'add', place: newPlace(given, false), replaces: null });
}

export function findCar(places: readonly Place[]): Place | undefined {
  return places.find(({ isCar }) => isCar);
}

/** Replaces the car spot that is on screen, in one write. */
export function parkCar({ lat, lon }: Point, name: string): boolean {
  const old = findCar(usePlacesStore.getState().value);
  const details = {
    name,
    note: null,
    showOnMain: old?.showOnMain ?? true,
    showOnWidget: old?.showOnWidget ?? true,
  };
  const place = newPlace({ lat, lon, source: 'current', address: null, category: 'car', ...details }, true);
  return commitIfRoom({ kind: 'add', place, replaces: old?.id ?? null });
}

export function editPlace(id: string, fields: Partial<PlaceLocation & PlaceDetails>): boolean {
  return commitIfRoom({ kind: 'edit', id, fields: { ...fields, updatedAt: new Date().toISOString() } });
}

export function removePlace(id: string): void {
  placesJournal.commit({ kind: 'remove', id });
}

export function countVisit(id: string): void {
  const place = usePlacesStore.getState().value.find((candidate) => candidate.id === id);
  if (!place) return;
  const fields = { visitCount: place.visitCount + 1, lastVisitedAt: new Date().toISOString() };
  placesJournal.commit({ kind: 'edit', id, fields });
}

export function rankPlaces(field: RankField, ordered: readonly Place[]): void {
  placesJournal.commit({ kind: 'rank', field, ids: ordered.map(({ id }) => id) });
}
