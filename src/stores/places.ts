/** The saved places. An action that returns false was refused because the list is full, and changed nothing. */
import { PLACES_KEY } from '@/services/storage/keys';
import type { Place, PlaceChange, PlaceDetails, PlaceLocation, RankField } from '@/types/place';
import type { Point } from '@/types/position';
import { hasRoom } from '@/utils/places/capacity';
import { createPlace } from '@/utils/places/createPlace';
import { placesCodec } from '@/utils/stored/placesCodec';

import { createStoredStore } from './storedStore';

export const [usePlacesStore, placesJournal] = createStoredStore(PLACES_KEY, placesCodec);

const nowIso = (): string => new Date().toISOString();

function newPlaceId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}

export function findPlace(id: string | null | undefined): Place | undefined {
  return usePlacesStore.getState().value.find((place) => place.id === id);
}

export function findCar(places: readonly Place[]): Place | undefined {
  return places.find(({ isCar }) => isCar);
}

function commitIfRoom(change: PlaceChange): boolean {
  const places = usePlacesStore.getState().value;
  const fits = hasRoom(places, placesCodec.apply(places, change));
  if (fits) placesJournal.commit(change);
  return fits;
}

export function addPlace(given: PlaceLocation & PlaceDetails): boolean {
  const place = createPlace({ id: newPlaceId(), ...given, createdAt: nowIso() });
  return commitIfRoom({ kind: 'add', place, replaces: null });
}

/** Adds all or none. Their ranks give their order among themselves. */
export function addPlaces(places: Place[]): boolean {
  return commitIfRoom({ kind: 'addMany', places });
}

/** Moves the car spot that is on screen, in one write. It keeps its id, and with that its part as destination. */
export function parkCar({ lat, lon }: Point, words: { name: string; earlierPrefix: string }): void {
  const { id, name, category, showOnMain, showOnWidget, visitCount, lastVisitedAt } =
    findCar(usePlacesStore.getState().value) ??
    createPlace({ id: newPlaceId(), name: words.name, category: 'car', lat, lon, createdAt: nowIso() });
  const kept = { id, name, category, showOnMain, showOnWidget, visitCount, lastVisitedAt };
  const place = createPlace({ ...kept, lat, lon, source: 'current', isCar: true, createdAt: nowIso() });
  placesJournal.commit({ kind: 'add', place, replaces: null, earlierPrefix: words.earlierPrefix });
}

export function editPlace(id: string, fields: Partial<PlaceLocation & PlaceDetails>): boolean {
  const old = findPlace(id);
  const { lat, lon } = { ...old, ...fields };
  const isParkedAgain = old?.isCar && (lat !== old.lat || lon !== old.lon);
  const updatedAt = nowIso();
  const times = isParkedAgain ? { updatedAt, createdAt: updatedAt } : { updatedAt };
  return commitIfRoom({ kind: 'edit', id, fields: { ...fields, ...times } });
}

export function setVisibility(
  ids: string[],
  flags: Partial<Pick<Place, 'showOnMain' | 'showOnWidget'>>,
): void {
  placesJournal.commit({ kind: 'editMany', ids, fields: { ...flags, updatedAt: nowIso() } });
}

export function removePlace(id: string): void {
  placesJournal.commit({ kind: 'remove', id });
}

export function removePlaces(ids: string[]): void {
  placesJournal.commit({ kind: 'removeMany', ids });
}

/** Returns the way to undo it. */
export function countVisit({ id, visitCount, lastVisitedAt }: Place): () => void {
  placesJournal.commit({ kind: 'edit', id, fields: { visitCount: visitCount + 1, lastVisitedAt: nowIso() } });
  return () => placesJournal.commit({ kind: 'edit', id, fields: { visitCount, lastVisitedAt } });
}

export function rankPlaces(field: RankField, ordered: readonly Place[]): void {
  placesJournal.commit({ kind: 'rank', field, ids: ordered.map(({ id }) => id) });
}
