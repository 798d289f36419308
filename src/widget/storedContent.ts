/** The widget's content straight from storage, for a refresh with no app running. It never writes. */
import { readLocale } from '@/services/locale';
import { locationService } from '@/services/location';
import { PLACES_KEY, SETTINGS_KEY } from '@/services/storage/keys';
import { loadLastPosition } from '@/services/storage/lastPosition';
import { readWithChanges } from '@/services/storage/journal';
import { placesCodec } from '@/utils/stored/placesCodec';
import { settingsCodec } from '@/utils/stored/settingsCodec';

import { type WidgetContent, widgetContent } from './content';

export async function storedWidgetContent(): Promise<WidgetContent> {
  const locale = readLocale();
  const [places, settings, snapshot, access] = await Promise.all([
    readWithChanges(PLACES_KEY, placesCodec),
    readWithChanges(SETTINGS_KEY, settingsCodec(locale.region)),
    loadLastPosition(),
    // Permission can be withdrawn while the app is closed. Asking starts no sensor.
    locationService.readAccess().catch(() => null),
  ]);
  return widgetContent(places, settings, access === 'denied' ? null : snapshot, locale, Date.now());
}
