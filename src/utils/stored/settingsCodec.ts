/** The stored settings. A field that is missing or unusable takes its default. */
import * as v from 'valibot';

import {
  APPEARANCES,
  LANGUAGE_CHOICES,
  ORDERS,
  type Settings,
  type SettingsChange,
  TRAVEL_MODES,
  UNITS,
} from '@/types/settings';
import type { Codec } from '@/types/storage';

import { MODE_SPEED_KMH } from '../settings/modeSpeed';

/** Where road signs give miles. */
const MILE_REGIONS = [
  'US',
  'GB',
  'LR',
  'MM',
  'PR',
  'GU',
  'AS',
  'VI',
  'MP',
  'IM',
  'JE',
  'GG',
  'BS',
  'BZ',
  'KY',
  'VG',
];

const ModeSpeed = v.pipe(v.number(), v.minValue(MODE_SPEED_KMH.min), v.maxValue(MODE_SPEED_KMH.max));

export function settingsCodec(region: string | null): Codec<Settings, SettingsChange> {
  const speeds = { car: 80, bike: 18, hike: 4, walk: 5 };
  const StoredSettings = v.object({
    unit: v.fallback(v.picklist(UNITS), MILE_REGIONS.includes(region ?? '') ? 'mi' : 'km'),
    travelMode: v.fallback(v.picklist(TRAVEL_MODES), 'car'),
    modeSpeedsKmh: v.fallback(
      v.object({
        car: v.fallback(ModeSpeed, speeds.car),
        bike: v.fallback(ModeSpeed, speeds.bike),
        hike: v.fallback(ModeSpeed, speeds.hike),
        walk: v.fallback(ModeSpeed, speeds.walk),
      }),
      speeds,
    ),
    mainSort: v.fallback(v.picklist(ORDERS), 'nearest'),
    widgetSort: v.fallback(v.picklist(ORDERS), 'visits'),
    widgetMax: v.fallback(v.literal(4), 4),
    appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
    language: v.fallback(v.picklist(LANGUAGE_CHOICES), 'system'),
    warnAboveKmh: v.fallback(v.nullable(v.pipe(v.number(), v.minValue(1))), null),
    destinationId: v.fallback(v.nullable(v.string()), null),
  });
  const empty = v.parse(StoredSettings, {});

  return {
    empty,
    decode: (data) => {
      const result = v.safeParse(StoredSettings, data);
      return { value: result.success ? result.output : empty, whole: result.success };
    },
    isChange: (data): data is SettingsChange => v.is(StoredSettings, data),
    apply: (settings, change) =>
      v.parse(StoredSettings, {
        ...settings,
        ...change,
        modeSpeedsKmh: { ...settings.modeSpeedsKmh, ...change.modeSpeedsKmh },
      }),
    mend: (_rescued, spare) => spare,
  };
}
