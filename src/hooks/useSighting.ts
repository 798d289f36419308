/** Live figures for one place. A component renders only when the text that it picked has changed. */
import { useShallow } from 'zustand/react/shallow';

import { useLocaleStore } from '@/stores/locale';
import { type PositionState, usePositionStore } from '@/stores/position';
import { useRoadsStore } from '@/stores/roads';
import { useSettingsStore } from '@/stores/settings';
import type { Place } from '@/types/place';
import { sight, type Sighting } from '@/utils/places/sighting';

import { useStrings } from './usePreferences';

export function useSighting<Picked extends object>(
  place: Place,
  pick: (sighting: Sighting, position: PositionState) => Picked,
): Picked {
  const words = useStrings();
  const settings = useSettingsStore((state) => state.value);
  const is24Hour = useLocaleStore((locale) => locale.is24Hour);
  const road = useRoadsStore((state) => state.roads.get(place.id)?.estimate);
  return usePositionStore(
    useShallow((position) => {
      const { from, now } = position;
      return pick(sight(place, road, { from, now, settings, words, is24Hour }), position);
    }),
  );
}
