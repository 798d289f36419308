/** The last import. It can be undone until the list next changes, so undoing never costs a later edit. */
import { create } from 'zustand';

import type { Place } from '@/types/place';

import { addPlaces, removePlaces, usePlacesStore } from './places';

export const useLastImportStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Adds all, or none when the list is full. */
export function importPlaces(places: Place[]): boolean {
  const known = new Set(usePlacesStore.getState().value.map(({ id }) => id));
  if (!addPlaces(places)) return false;
  useLastImportStore.setState({ ids: places.map(({ id }) => id).filter((id) => !known.has(id)) });
  const stopWatching = usePlacesStore.subscribe(({ value }, old) => {
    if (value === old.value) return;
    stopWatching();
    useLastImportStore.setState({ ids: [] });
  });
  return true;
}

export function undoImport(): void {
  removePlaces(useLastImportStore.getState().ids);
}
