/** Picks the dictionary. */
import type { LanguageChoice } from '@/types/settings';

import { en, type Strings } from './en';
import { ja } from './ja';

export type { Strings };

export function stringsFor(choice: LanguageChoice, deviceLanguages: readonly string[]): Strings {
  const wanted = [choice, ...deviceLanguages].find((code) => code === 'en' || code === 'ja');
  return wanted === 'ja' ? ja : en;
}
