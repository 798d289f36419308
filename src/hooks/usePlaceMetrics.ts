/** Live metrics for one place. A component renders only when the text that it picked has changed. */
import { useShallow } from 'zustand/react/shallow';

import type { Strings } from '@/i18n';
import { useLocaleStore } from '@/stores/locale';
import { usePositionStore } from '@/stores/position';
import { useRangeStore } from '@/stores/range';
import { useRoadsStore } from '@/stores/roads';
import { useSettingsStore } from '@/stores/settings';
import type { Place } from '@/types/place';
import { judgeRange, type RangeVerdict } from '@/utils/arrival/range';
import { formatElapsed } from '@/utils/format/time';
import { distanceM } from '@/utils/geo/sphere';
import { travelTo } from '@/utils/places/eta';
import { measurePlace, type PlaceMetrics } from '@/utils/places/metrics';

import { useStrings } from './usePreferences';

interface LivePlaceMetrics extends PlaceMetrics {
  hasArrow: boolean;
  /** The position is old, so everything is dimmed and there is no arrival time. */
  isOld: boolean;
  /** What the travel time rests on, when that is not the chosen mode: the road, or a walk to the car. */
  way: string | null;
  /** How long ago the car spot was saved. Null for any other place. */
  parked: string | null;
}

function parkedText(place: Place, now: number, { car, time }: Strings): string {
  const ageMs = now - Date.parse(place.createdAt);
  return car.parked(ageMs < 60_000 ? null : formatElapsed(ageMs, time));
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
      const onFoot = metrics.travel && place.isCar ? words.list.onFoot : null;
      const isOld = signal === 'old';
      return pick({
        ...metrics,
        arrival: isOld ? null : metrics.arrival,
        hasArrow: metrics.bearing !== null,
        isOld,
        way: metrics.travel?.isRoad ? words.list.road : onFoot,
        parked: place.isCar ? parkedText(place, now, words) : null,
      });
    }),
  );
}

/** Null with no range, no position to judge from, or a way on foot. */
export function useRangeVerdict(place: Place): RangeVerdict | null {
  const settings = useSettingsStore((state) => state.value);
  const road = useRoadsStore((state) => state.roads.get(place.id)?.estimate);
  return useRangeStore(({ range, origin }) => {
    if (!range || !origin) return null;
    const metres = distanceM(origin, place);
    return judgeRange(range, metres, travelTo(place, metres, road, { origin, now: origin.timeMs, settings }));
  });
}
