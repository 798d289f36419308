/** The settings record and its choices. A field that is missing or unusable takes its default. */
import * as v from 'valibot';

import { CATEGORIES } from './place';

export const UNITS = ['km', 'mi'] as const;
export type Unit = (typeof UNITS)[number];

export const TRAVEL_MODES = ['car', 'bike', 'hike', 'walk'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const ORDERS = ['nearest', 'alpha', 'visits', 'manual'] as const;
export type Order = (typeof ORDERS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const LANGUAGE_CHOICES = ['system', 'en', 'ja'] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export const FORM_TABS = ['address', 'coords', 'current'] as const;
export type FormTab = (typeof FORM_TABS)[number];

export const MODE_SPEED_KMH = { min: 1, max: 200 };
const ModeSpeed = v.pipe(v.number(), v.minValue(MODE_SPEED_KMH.min), v.maxValue(MODE_SPEED_KMH.max));
const ModeSpeeds = v.object({
  car: v.fallback(ModeSpeed, 80),
  bike: v.fallback(ModeSpeed, 18),
  hike: v.fallback(ModeSpeed, 4),
  walk: v.fallback(ModeSpeed, 5),
});

export const SettingsSchema = v.object({
  /** The codec replaces this default with the region's. */
  unit: v.fallback(v.picklist(UNITS), 'km'),
  travelMode: v.fallback(v.picklist(TRAVEL_MODES), 'car'),
  modeSpeedsKmh: v.fallback(ModeSpeeds, v.parse(ModeSpeeds, {})),
  mainSort: v.fallback(v.picklist(ORDERS), 'nearest'),
  widgetSort: v.fallback(v.picklist(ORDERS), 'visits'),
  widgetMax: v.fallback(v.literal(4), 4),
  appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
  language: v.fallback(v.picklist(LANGUAGE_CHOICES), 'system'),
  /** The speed warning's limit, or null when it is off. */
  warnAboveKmh: v.fallback(v.nullable(v.pipe(v.number(), v.minValue(1))), null),
  speakWarning: v.fallback(v.boolean(), true),
  /** The place that the destination card and the compass follow. */
  destinationId: v.fallback(v.nullable(v.string()), null),
  /** What the last new place was saved with. Add place opens on them. */
  lastFormTab: v.fallback(v.nullable(v.picklist(FORM_TABS)), null),
  lastCategory: v.fallback(v.picklist(CATEGORIES), 'other'),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const SettingsChangeSchema = v.partial(
  v.object({ ...SettingsSchema.entries, modeSpeedsKmh: v.partial(ModeSpeeds) }),
);
export type SettingsChange = v.InferOutput<typeof SettingsChangeSchema>;
