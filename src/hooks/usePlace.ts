import { usePlacesStore } from '@/stores/places';
import type { Place } from '@/types/place';

export function usePlace(id: string | null | undefined): Place | undefined {
  return usePlacesStore((state) => state.value.find((place) => place.id === id));
}
