/** The two surfaces that list places, and the fields that belong to each. */
import type { Place } from '@/types/place';

export const SURFACES = {
  main: { sort: 'mainSort', rank: 'manualOrder', flag: 'showOnMain' },
  widget: { sort: 'widgetSort', rank: 'widgetManualOrder', flag: 'showOnWidget' },
} as const;

export type Surface = keyof typeof SURFACES;

export function shownOn(surface: Surface, places: readonly Place[]): Place[] {
  const { flag } = SURFACES[surface];
  return places.filter((place) => place[flag]);
}
