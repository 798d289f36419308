/** The saved places, for components. */
import { usePlacesStore } from '@/stores/places';
import type { Place } from '@/types/place';

export function usePlace(id: string | null | undefined): Place | undefined {
  return usePlacesStore((state) => state.value.find((place) => place.id === id));
}

/** True until the first read of the places has succeeded or failed. */
export function useIsReadingPlaces(): boolean {
  return usePlacesStore(({ isLoaded, fault }) => !isLoaded && (fault === null || fault === 'slow'));
}
