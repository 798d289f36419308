/** The one subscriber that feeds the home-screen widget. */
import type { Unsubscribe } from '@/types/position';
import { widgetContent } from '@/widget/content';
import { showOnHomeScreen } from '@/widget/host';

import { useLocaleStore } from './locale';
import { usePlacesStore } from './places';
import { useSettingsStore } from './settings';
import { useSnapshotStore } from './snapshot';

export function startWidgetFeed(): Unsubscribe {
  let drawn = '';
  let isQueued = false;

  async function draw(): Promise<void> {
    isQueued = false;
    const [places, settings, snapshot] = [
      usePlacesStore.getState(),
      useSettingsStore.getState(),
      useSnapshotStore.getState(),
    ];
    // Until all is read, what the widget shows already is nearer the truth.
    if (!showOnHomeScreen || !places.isLoaded || !settings.isLoaded || !snapshot.isLoaded) return;
    const content = widgetContent(
      places.value,
      settings.value,
      snapshot.fix,
      useLocaleStore.getState(),
      Date.now(),
    );
    const text = JSON.stringify(content);
    if (text === drawn) return;
    await showOnHomeScreen(content);
    drawn = text;
  }

  // Not a timer: Android stops those in the background, where the last snapshot is stored.
  // A widget that fails is drawn again on the next change, and never fails a save.
  function queue(): void {
    if (!isQueued)
      Promise.resolve()
        .then(draw)
        .catch(() => {});
    isQueued = true;
  }

  const stops = [
    usePlacesStore.subscribe((state, old) => (state.value !== old.value || !old.isLoaded) && queue()),
    useSettingsStore.subscribe((state, old) => (state.value !== old.value || !old.isLoaded) && queue()),
    useSnapshotStore.subscribe((state, old) => (state.fix !== old.fix || !old.isLoaded) && queue()),
    useLocaleStore.subscribe(queue),
  ];
  return () => stops.forEach((stop) => stop());
}
