import { expect, test } from 'vitest';

import { cleanName, cleanNote, nameProblem } from './details';

test.each(['\u200e', ' \u200f\u200d\ufe0f ', '\u3164', '\u2800', '\u00ad\0', ' '.repeat(400_000)])(
  'text with nothing to see is no name and no note: case %#',
  (typed) => expect([nameProblem(cleanName(typed)), cleanNote(typed)]).toEqual(['missing', null]),
);

test.each([
  ['\u200e Cafe\u0301 \r\n\t du Nord\u200b ', 'Café du Nord'],
  ['Two  spaces', 'Two  spaces'],
  ['👨‍👩‍👧 ❤️', '👨‍👩‍👧 ❤️'],
  ['می\u200cروم', 'می\u200cروم'],
])('the name %j is kept as %j', (typed, name) => expect(cleanName(typed)).toBe(name));

test('a long run of spaces inside a name is refused', () => {
  expect(nameProblem(cleanName(`a${' '.repeat(400_000)}b`))).toBe('tooLong');
});
