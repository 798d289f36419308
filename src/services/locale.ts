/** The device's language, region and clock form. */
import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** Language tags such as `en-US`, most preferred first. */
  languages: string[];
  region: string | null;
  is24Hour: boolean;
}

export function readLocale(): DeviceLocale {
  const locales = getLocales();
  // Browsers do not say which clock the user has chosen, so there the language decides.
  const is24Hour =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
  return {
    languages: locales.map((locale) => locale.languageTag),
    region: locales[0].regionCode,
    is24Hour,
  };
}
