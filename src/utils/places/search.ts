/** Finds places by name, note and category, whatever the case, accents, width or kind of kana. */
import { CATEGORIES, type Category, type Place } from '@/types/place';

/** Letters and marks that Unicode does not take apart, as they are typed on a plain keyboard. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u200b-\u200f\u2060\ufe0f\ufeff]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

function simplify(text: string): string {
  // Normalizing is a call into the platform on Hermes, and most text has no need of it.
  if (!/[^\n -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

const searchTexts = new WeakMap<Place, string>();

function searchTextOf(place: Place): string {
  let text = searchTexts.get(place);
  if (text === undefined) searchTexts.set(place, (text = simplify(`${place.name}\n${place.note ?? ''}`)));
  return text;
}

/**
 * The places that match every word of the query, in the given order; the same array for a blank query.
 * A category matches from its start only, or "the" would find all of "Other".
 */
export function searchPlaces(
  places: readonly Place[],
  query: string,
  categoryNames: Record<Category, string>,
): readonly Place[] {
  const words = simplify(query).match(/\S+/g) ?? [];
  return [...new Set(words)].reduce((matches, word) => {
    const categories = CATEGORIES.filter((category) => simplify(categoryNames[category]).startsWith(word));
    return matches.filter(
      (place) => searchTextOf(place).includes(word) || categories.includes(place.category),
    );
  }, places);
}
