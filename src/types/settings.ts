/** The settings record and its choices. */

export const UNITS = ['km', 'mi'] as const;
export type Unit = (typeof UNITS)[number];

export const TRAVEL_MODES = ['car', 'bike', 'hike', 'walk'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const ORDERS = ['nearest', 'alpha', 'visits', 'manual'] as const;
export type Order = (typeof ORDERS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const LANGUAGE_CHOICES = ['system', 'en', 'ja'] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export interface Settings {
  unit: Unit;
  travelMode: TravelMode;
  modeSpeedsKmh: Record<TravelMode, number>;
  mainSort: Order;
  widgetSort: Order;
  widgetMax: number;
  appearance: Appearance;
  language: LanguageChoice;
  /** The speed warning's limit, or null when it is off. */
  warnAboveKmh: number | null;
  /** The place that the speedometer and the compass follow. */
  destinationId: string | null;
}

export type SettingsChange = Partial<Omit<Settings, 'modeSpeedsKmh'>> & {
  modeSpeedsKmh?: Partial<Settings['modeSpeedsKmh']>;
};
