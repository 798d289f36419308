/** Connects the stores to the device and to each other. */
import { watchForeground } from '@/services/foreground';
import type { Unsubscribe } from '@/types/position';

import { updateFacing } from './facing';
import { updateListOrder } from './listOrder';
import { refreshLocale } from './locale';
import { placesJournal, usePlacesStore } from './places';
import { updateWarning, usePositionStore } from './position';
import { pruneRoads } from './roads';
import { settingsJournal, useSettingsStore } from './settings';
import { saveSnapshot, startSnapshots } from './snapshot';
import { setTracking } from './tracker';
import { startWidgetFeed } from './widgetFeed';

export function startUp(): Unsubscribe {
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
    }),
    startWidgetFeed(),
    settingsJournal.start(),
    placesJournal.start(),
    startSnapshots(),
    watchForeground((isInFront) => {
      if (isInFront) refreshLocale();
      else saveSnapshot();
      setTracking(isInFront);
    }),
    () => setTracking(false),
  ];
  return () => stops.forEach((stop) => stop());
}
