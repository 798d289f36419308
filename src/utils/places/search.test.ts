import { expect, test } from 'vitest';

import { EIFFEL, place } from '../../../tests/support/samples';
import { en } from '../../i18n/en';
import { ja } from '../../i18n/ja';
import { searchPlaces } from './search';

const PLACES = [
  place('Café Étoile', EIFFEL, { note: 'Level 4\nby the lift' }),
  place("Bob's (old) pond", EIFFEL, { category: 'fishing' }),
  place('Tromsø Straße'),
  place('İzmir'),
  place('ガソリンスタンド'),
];
const names = (query: string, words = en) =>
  searchPlaces(PLACES, query, words.categories).map(({ name }) => name);

test.each([
  ['CAFE', 0],
  ['e\u0301toile  café ', 0],
  ['ｃａｆｅ　４', 0],
  ['the', 0],
  ['bob’s', 1],
  ['(old', 1],
  ['fish pond', 1],
  ['tromso STRASSE', 2],
  ['\u200eizmir', 3],
  ['がそりん', 4],
  ['ｶﾞｿﾘﾝ', 4],
])('"%s" finds one place', (query, index) => {
  expect(names(query)).toEqual([PLACES[index].name]);
});

test.each(['.*', 'cafe pond', 'null', 'かそりん'])('"%s" finds nothing', (query) => {
  expect(names(query)).toEqual([]);
});

test('a category is found by its name in the language of the app', () => {
  expect([names(ja.categories.fishing, ja), names('fishing', ja)]).toEqual([[PLACES[1].name], []]);
});

test('matches keep their order, and a blank query gives the list itself', () => {
  expect(names('l')).toEqual([PLACES[0].name, PLACES[1].name]);
  expect(searchPlaces(PLACES, ' \u3000', en.categories)).toBe(PLACES);
});
