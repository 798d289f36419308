/** What the widget shows, for both platforms. It holds no null, which iOS's shared storage cannot keep. */
import { stringsFor } from '@/i18n';
import type { DeviceLocale } from '@/services/locale';
import type { Place } from '@/types/place';
import type { Fix } from '@/types/position';
import type { Settings } from '@/types/settings';
import { formatDateTime } from '@/utils/format/time';
import { sortPlaces } from '@/utils/places/order';
import { distanceAndBearing } from '@/utils/places/metrics';
import { shownOn, SURFACES } from '@/utils/places/surfaces';
import { isCoarse } from '@/utils/speed/limits';

import { scheme } from './identity.json';

interface WidgetRow {
  name: string;
  distance: string;
  direction: string;
  link: string;
}

export interface WidgetContent {
  title: string;
  /** Always with its date, since the widget may not be drawn again for days. */
  asOf: string;
  link: string;
  rows: WidgetRow[];
  /** Shown when there are no rows. */
  hint: string;
}

export function widgetContent(
  places: readonly Place[],
  settings: Settings,
  snapshot: Fix | null,
  locale: DeviceLocale,
  now: number,
): WidgetContent {
  const strings = stringsFor(settings.language, locale.languages);
  const { sort, rank } = SURFACES.widget;
  const first = sortPlaces(shownOn('widget', places), settings[sort], rank, snapshot, settings.widgetMax);
  return {
    title: strings.list.title,
    asOf: snapshot
      ? strings.widget.asOf(formatDateTime(snapshot.timeMs, now, locale.is24Hour, strings.time))
      : strings.widget.noPosition,
    link: `${scheme}:///`,
    rows: first.map((place) => {
      const { distance, direction } = distanceAndBearing(place, snapshot, settings.unit, strings);
      return {
        name: place.name,
        distance: snapshot && isCoarse(snapshot) ? `≈ ${distance}` : distance,
        direction,
        link: `${scheme}:///place/${encodeURIComponent(place.id)}`,
      };
    }),
    hint: places.length > 0 ? strings.widget.noneChosen : strings.widget.empty,
  };
}

export type WidgetHost = (content: WidgetContent) => Promise<void>;
