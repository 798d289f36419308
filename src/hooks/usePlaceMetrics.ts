/** Live figures for one place. A component renders only when the text that it picked has changed. */
import { useShallow } from 'zustand/react/shallow';

import type { Strings } from '@/i18n';
import { useLocaleStore } from '@/stores/locale';
import { usePositionStore } from '@/stores/position';
import { useRoadsStore } from '@/stores/roads';
import { useSettingsStore } from '@/stores/settings';
import type { Place } from '@/types/place';
import { formatAge } from '@/utils/format/time';
import { measurePlace, type PlaceMetrics } from '@/utils/places/metrics';

import { useStrings } from './usePreferences';

interface LivePlaceMetrics extends PlaceMetrics {
  hasArrow: boolean;
  /** The figures come from an old position, and are to be dimmed. */
  isOld: boolean;
  /** What the travel time rests on, when that is not the chosen mode: the road, or a walk to the car. */
  way: string | null;
  /** How long ago the car spot was saved. Null for any other place. */
  parked: string | null;
}

function parkedText(place: Place, now: number, { car, time }: Strings): string {
  const ageMs = now - Date.parse(place.createdAt);
  return car.parked(ageMs < 60_000 ? null : formatAge(ageMs, time));
}

export function usePlaceMetrics<Picked extends object>(
  place: Place,
  pick: (metrics: LivePlaceMetrics) => Picked,
): Picked {
  const words = useStrings();
  const settings = useSettingsStore((state) => state.value);
  const is24Hour = useLocaleStore((locale) => locale.is24Hour);
  const road = useRoadsStore((state) => state.roads.get(place.id)?.estimate);
  return usePositionStore(
    useShallow(({ origin, now, signal }) => {
      const metrics = measurePlace(place, road, { origin, now, settings, words, is24Hour });
      const onFoot = metrics.journey && place.isCar ? words.list.onFoot : null;
      return pick({
        ...metrics,
        hasArrow: metrics.bearing !== null,
        isOld: signal === 'old',
        way: metrics.journey?.isRoad ? words.list.road : onFoot,
        parked: place.isCar ? parkedText(place, now, words) : null,
      });
    }),
  );
}
