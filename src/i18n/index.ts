/** Picks the dictionary. */
import type { LanguageChoice } from '@/types/settings';

import { en, type Strings } from './en';
import { ja } from './ja';

export type { Strings };

const byLocale = new Map<string, Strings>();

/** `languageTags` are the device's, most preferred first. The one in the app's language decides the form of dates. */
export function stringsFor(choice: LanguageChoice, languageTags: readonly string[]): Strings {
  const languageOf = (tag: string): string => tag.split('-')[0];
  const wanted = [choice, ...languageTags.map(languageOf)].find((code) => code === 'en' || code === 'ja');
  const strings = wanted === 'ja' ? ja : en;
  const locale = languageTags.find((tag) => languageOf(tag) === strings.code) ?? strings.code;
  if (!byLocale.has(locale)) byLocale.set(locale, { ...strings, time: { ...strings.time, locale } });
  return byLocale.get(locale)!;
}
