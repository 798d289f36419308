/** The stored settings. */
import * as v from 'valibot';

import {
  type Settings,
  type SettingsChange,
  SettingsChangeSchema,
  SettingsSchema,
  UNITS,
} from '@/types/settings';
import type { Codec } from '@/types/storage';

import { recordCodec } from './recordCodec';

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

export function settingsCodec(region: string | null): Codec<Settings, SettingsChange> {
  const unit = v.fallback(v.picklist(UNITS), MILE_REGIONS.includes(region ?? '') ? 'mi' : 'km');
  return {
    ...recordCodec(v.object({ ...SettingsSchema.entries, unit })),
    changeSchema: SettingsChangeSchema,
    apply: (settings, change) =>
      v.parse(SettingsSchema, {
        ...settings,
        ...change,
        modeSpeedsKmh: { ...settings.modeSpeedsKmh, ...change.modeSpeedsKmh },
      }),
  };
}
