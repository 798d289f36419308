/** Reads one latitude or longitude as people type and paste it. It never guesses. */

export type Axis = 'lat' | 'lon';

export const AXIS_LIMIT: Record<Axis, number> = { lat: 90, lon: 180 };

export type AngleProblem = 'unreadable' | 'range' | 'sixty' | 'signClash' | 'wrongAxis';

/** Rewrites look-alike symbols and words to the few that the grammar knows. Order matters. */
const SPELLINGS: [RegExp, string | ((match: string) => string)][] = [
  [/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''],
  [/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC')],
  [/[\u2010-\u2015\u2212\ufe63\u30fc]/g, '-'],
  [/[′’‘´`ʹʼ分]/g, "'"],
  [/[″”“ʺ˝〃秒]|''/g, '"'],
  [/"?(?:latitude|lat|緯度)"?\.?\s*[:=]?/g, 'y'],
  [/"?(?:longitude|long|lon|lng|経度)"?\.?\s*[:=]?/g, 'x'],
  [/north|北緯|北/g, 'n'],
  [/south|南緯|南/g, 's'],
  [/east|東経|東/g, 'e'],
  [/west|西経|西/g, 'w'],
  [/min(?:ute)?s?/g, "'"],
  [/sec(?:ond)?s?/g, '"'],
  [/[º˚⁰∘*度]|deg(?:ree)?s?/g, '°'],
  [/(\d) ?d ?(\d+) ?m ?([\d.,]+) ?s/g, '$1°$2\'$3"'],
  [/(\d) ?d ?([\d.,]+) ?m/g, "$1°$2'"],
  [/[、;|/]/g, ', '],
  [/。/g, '.'],
  [/\s+/g, ' '],
  [/^[ ,([{<"']+|[ ,.)\]}>]+$/g, ''],
];

export function tidy(text: string): string {
  // A pair of quotes around the whole text is not a seconds mark.
  const unquoted = text.trim().replace(/^["“](.*)["”]$/, '$1');
  return SPELLINGS.reduce(
    (result, [pattern, by]) => result.replace(pattern, by as string),
    unquoted.toLowerCase(),
  );
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([xy])? ?([nsew])? ?([+-])? ?${NUMBER}` +
    `(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER}(?: ?")?|(?: ?')?)|(?: ?°)?) ?([nsew])?$`,
);

export interface Angle {
  /** The axis that its letter or label names. */
  axis: Axis | null;
  /** Degrees alone, with minutes, or with seconds too: 1 to 3. */
  parts: number;
  degrees: number;
  problem: AngleProblem | null;
}

const AXIS_OF: Record<string, Axis | undefined> = {
  n: 'lat',
  s: 'lat',
  y: 'lat',
  e: 'lon',
  w: 'lon',
  x: 'lon',
};

/** Takes tidied text. Null when it is not one angle at all. */
export function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, label, before, sign, , , , after] = match;
  const numbers = match.slice(4, 7).filter(Boolean);
  if ((before && after) || numbers.slice(0, -1).some((number) => /[.,]/.test(number))) return null;

  const [whole, minutes = 0, seconds = 0] = numbers.map((number) => Number(number.replace(',', '.')));
  const letter = before ?? after;
  const isNegative = letter ? 'sw'.includes(letter) : sign === '-';
  const size = whole + minutes / 60 + seconds / 3600;

  let problem: AngleProblem | null = null;
  if (minutes >= 60 || seconds >= 60) problem = 'sixty';
  if (sign && isNegative !== (sign === '-')) problem = 'signClash';
  if (label && letter && AXIS_OF[label] !== AXIS_OF[letter]) problem = 'wrongAxis';
  return {
    axis: AXIS_OF[letter ?? label] ?? null,
    parts: numbers.length,
    degrees: isNegative && size > 0 ? -size : size,
    problem,
  };
}

export function problemOn(axis: Axis, angle: Angle): AngleProblem | null {
  if (angle.axis && angle.axis !== axis) return 'wrongAxis';
  return angle.problem ?? (Math.abs(angle.degrees) > AXIS_LIMIT[axis] ? 'range' : null);
}
