/** The rules for what the user types about a place. Text over a limit is refused, never cut. */

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 200;

export type TextProblem = 'missing' | 'tooLong';

/** Counts code points, so that an emoji is not two halves. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Anything but spaces, controls, direction marks, joiners, fillers and the blank Braille cell. */
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** One line, with accents composed and no invisible padding. Joiners stay, since emoji and Persian need them. */
export function cleanName(typed: string): string {
  if (!VISIBLE.test(typed)) return '';
  return typed
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .normalize('NFC')
    .split(/[\p{Cc}\u2028\u2029]/u)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

export function cleanNote(typed: string): string | null {
  return VISIBLE.test(typed) ? typed.normalize('NFC').replace(/\r\n?/g, '\n').trim() : null;
}

export function nameProblem(name: string): TextProblem | null {
  if (name === '') return 'missing';
  return countCharacters(name) > NAME_LIMIT ? 'tooLong' : null;
}

export function noteProblem(note: string | null): TextProblem | null {
  return countCharacters(note ?? '') > NOTE_LIMIT ? 'tooLong' : null;
}
