/** The rules for what the user types about a place. Text over a limit is refused, never cut. */

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 200;

export type TextProblem = 'missing' | 'tooLong';

/** Counts code points, so that an emoji is not two halves. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** One line, with accents composed and no invisible padding. */
export function cleanName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/\s*[\r\n\t]\s*/g, ' ')
    .trim();
}

export function cleanNote(typed: string): string | null {
  return typed.normalize('NFC').replace(/\r\n?/g, '\n').trim() || null;
}

export function nameProblem(name: string): TextProblem | null {
  if (name === '') return 'missing';
  return countCharacters(name) > NAME_LIMIT ? 'tooLong' : null;
}

export function noteProblem(note: string | null): TextProblem | null {
  return countCharacters(note ?? '') > NOTE_LIMIT ? 'tooLong' : null;
}
