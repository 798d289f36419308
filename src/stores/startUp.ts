/** Connects the stores to the device and to each other. */
import { removeStaleExport } from '@/services/files';
import { watchForeground } from '@/services/foreground';
import type { Unsubscribe } from '@/types/position';
import { enterBackground, enterForeground } from '@/utils/speed/trip';

import { startDestination } from './destination';
import { updateFacing } from './facing';
import { updateListOrder } from './listOrder';
import { refreshLocale } from './locale';
import { usePlacesStore } from './places';
import { updateTrip, usePositionStore } from './position';
import { startRange } from './range';
import { pruneRoads } from './roads';
import { useSettingsStore } from './settings';
import { saveSnapshot, startSnapshots } from './snapshot';
import { updateWarning } from './speedWarning';
import { startStorage } from './storageHealth';
import { setTracking } from './tracker';
import { startWidgetFeed } from './widgetFeed';

export function startUp(): Unsubscribe {
  removeStaleExport();
  const stops = [
    usePlacesStore.subscribe(({ value }, old) => {
      if (value === old.value) return;
      updateListOrder();
      pruneRoads();
    }),
    useSettingsStore.subscribe(({ value }, old) => {
      if (value === old.value) return;
      updateListOrder();
      updateWarning();
    }),
    usePositionStore.subscribe(() => {
      updateListOrder();
      updateFacing();
      updateWarning();
    }),
    startDestination(),
    startRange(),
    startWidgetFeed(),
    startStorage(),
    startSnapshots(),
    watchForeground((isInFront) => {
      if (isInFront) refreshLocale();
      else saveSnapshot();
      updateTrip(isInFront ? enterForeground : enterBackground);
      setTracking(isInFront);
    }),
    () => setTracking(false),
  ];
  return () => stops.forEach((stop) => stop());
}
