/** Cuts text into the pieces that coordinates are made of. Whatever is not one of them is a `word`. */

export type TokenKind =
  | 'number'
  | 'degrees'
  | 'minutes'
  | 'seconds'
  /** After units in letters, an S that may be seconds, a plural or south. */
  | 'unitOrSouth'
  | 'direction'
  | 'foreignDirection'
  | 'label'
  | 'sign'
  /** A hyphen that is not plainly a minus. */
  | 'dash'
  /** A comma before digits, which may be a decimal mark. */
  | 'comma'
  /** The colon of `2:17:42`. */
  | 'colon'
  | 'separator'
  | 'word';

export interface Token {
  kind: TokenKind;
  /** As written, except that a direction is `n`, `s`, `e` or `w`, and a label `lat` or `lon`. */
  text: string;
  /** Nothing stands between it and the token before. */
  isJoined: boolean;
}

/** Gives look-alike characters one form. It never changes what a character means. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u02d7\u2010-\u2015\u2043\u207b\u2212\u2500\u2796\ufe58\ufe63\uff70]|(?<![ぁ-ヺ])ー/g, '-')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“„ʺ˝〃]|''/g, '"')
    .replace(/[º˚⁰∘*]/g, '°')
    .replace(/(?<=\d)。(?=\d)/g, '.');
}

const LETTER = 'a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0370-\u04ff';
const LABEL = 'latitude|longitude|lat|long?|lng|緯度|経度';
const PIECE = new RegExp(
  [
    // Geocache listings break `28.674` after the point.
    String.raw`\d+\. \d{3,}(?!\d|[.,]\d{4})`,
    String.raw`\d+(?:\.\d+)*`,
    String.raw`(?<![${LETTER}])\.\d+`,
    // A heading such as `Lat/Long` labels neither number.
    `(?:${LABEL})[^${LETTER}\\d]{1,3}(?:${LABEL})(?![${LETTER}])`,
    `[${LETTER}]+(?:'[${LETTER}]+)*`,
    '北緯|南緯|東経|西経|緯度|経度',
    String.raw`\S`,
    String.raw`\n`,
  ].join('|'),
  'gi',
);

const DIRECTION =
  /^(?:(n|north|northern|北緯?)|(s|south|southern|南緯?)|(e|east|eastern|東経?)|(w|west|western|西経?))$/i;
const FOREIGN_DIRECTION =
  /^(?:[OØÖVZJLPСЮВЗ]|[Nn](?:ord|orte|oord)|[Ss](?:[uü]d|ur|ul|yd)|[Zz]uid|[Oo](?:st|ost|uest|este|vest)|Este?|[Ll]este|[Mm]inus|[Nn]egative)$/;
const UNIT = /^(?:(d|deg|degree|o)|(m|min|minute)|(sec|second))?(s)?(n|s|e|w|north|south|east|west)?$/i;
const MARKS: Record<string, TokenKind | undefined> = {
  '°': 'degrees',
  度: 'degrees',
  "'": 'minutes',
  分: 'minutes',
  '"': 'seconds',
  秒: 'seconds',
};

type Piece = Pick<Token, 'kind' | 'text'>;

const isUpperCase = (text: string): boolean => text !== text.toLowerCase();

/** Letters after a number, such as `deg`, `minS` or `sE`. Null unless they begin with a unit. */
function readUnit(text: string, before: Token[]): Piece[] | null {
  const [, degrees, minutes, seconds, s, direction] = UNIT.exec(text) ?? [];
  const word = degrees ?? minutes ?? seconds;
  const minutesMark = before[before.length - 2];
  const isSeconds = s && minutesMark?.kind === 'minutes' && /^m/i.test(minutesMark.text);
  if (!word && !isSeconds) return null;

  const pieces: Piece[] = [];
  if (word) pieces.push({ kind: degrees ? 'degrees' : minutes ? 'minutes' : 'seconds', text: word });
  if (s && !direction && isUpperCase(s) && !isUpperCase((word ?? minutesMark.text).slice(-1))) {
    pieces.push({ kind: 'direction', text: 's' });
  } else if (s && !(word?.length > 3)) pieces.push({ kind: 'unitOrSouth', text: s });
  if (direction) pieces.push({ kind: 'direction', text: direction[0].toLowerCase() });
  return pieces;
}

function readWord(text: string, isAfterValue: boolean): Piece {
  const direction = DIRECTION.exec(text)?.slice(1).findIndex(Boolean);
  if (direction !== undefined) return { kind: 'direction', text: 'nsew'[direction] };
  if (new RegExp(`^(?:${LABEL})$`, 'i').test(text)) {
    return { kind: 'label', text: /^(?:la|緯)/i.test(text) ? 'lat' : 'lon' };
  }
  // Anywhere else, a small letter is more likely a preposition or a unit.
  const spellings = isAfterValue ? [text, text[0].toUpperCase() + text.slice(1).toLowerCase()] : [text];
  const isForeign = spellings.some((spelling) => FOREIGN_DIRECTION.test(spelling));
  return { kind: isForeign ? 'foreignDirection' : 'word', text };
}

/** Null for punctuation that says nothing, such as the colon after a label. */
function readPunctuation(
  text: string,
  last: Token | undefined,
  isJoined: boolean,
  rest: string,
): TokenKind | null {
  const isBeforeDigits = /^[.,]?\d/.test(rest);
  if (text === '+') return isBeforeDigits ? 'sign' : 'word';
  if (text === '-') {
    const isAfterBreak = last?.kind === 'separator' || last?.kind === 'comma';
    const isMinus = isBeforeDigits && (!isJoined || isAfterBreak || /^[@=ぁ-ん]$/.test(last?.text ?? ''));
    return isMinus || (last?.text === ',' && /^ \d/.test(rest)) ? 'sign' : 'dash';
  }
  if (/^(?:[:=.]|is)$/i.test(text) && last?.kind === 'label') return null;
  if (/^[:=]$/.test(text) && last?.kind === 'direction') return null;
  if (text === ':' && isJoined && last?.kind === 'number' && isBeforeDigits) return 'colon';
  const isAfterDecimals =
    isJoined && (last?.kind !== 'number' ? last?.kind !== 'sign' : last.text.includes('.'));
  if (text === ',' && !isAfterDecimals && /^\d+(?!\d|\.\d)/.test(rest)) return 'comma';
  return /^(?:[,.:;&|/\\、。\n()[\]{}<>]|and)$/i.test(text) ? 'separator' : 'word';
}

/** A number that runs into unknown letters, or into another through a symbol, is part of a word: `48.8abc`. */
function isInWord(tokens: Token[], index: number): boolean {
  const touches = (word: number, joint: number, beyond: number): boolean => {
    if (tokens[word]?.kind !== 'word' || !tokens[joint].isJoined) return false;
    const joinsNumbers =
      tokens[word].isJoined && tokens[word + 1]?.isJoined && /^\d/.test(tokens[beyond].text);
    return joinsNumbers || new RegExp(`^[${LETTER}]`, 'i').test(tokens[word].text);
  };
  const hasTwoPoints = /\..*\./.test(tokens[index].text);
  return hasTwoPoints || touches(index - 1, index, index - 2) || touches(index + 1, index + 1, index + 2);
}

/** Takes text from `normalizeCharacters`. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let lastEnd = -1;
  let isInQuotes = false;

  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    const last = tokens[tokens.length - 1] as Token | undefined;
    const isJoined = index === lastEnd;
    const isAfterNumber = last?.kind === 'number';
    const end = index + piece.length;
    const mark = MARKS[piece.length === 1 ? piece : ''];
    let pieces: Piece[] | null = null;

    if (/^\.?\d/.test(piece)) pieces = [{ kind: 'number', text: piece.replace(' ', '') }];
    else if (/^['"]$/.test(piece) && (isInQuotes || !isAfterNumber)) {
      // Quotes around a value are no minutes or seconds.
      isInQuotes = !isInQuotes && !(isJoined && last?.kind === 'direction');
      continue;
    } else if (mark) pieces = [{ kind: isAfterNumber ? mark : 'word', text: piece }];
    // A letter O stands for the degree sign only between digits.
    else if (isAfterNumber && (!/^o/i.test(piece) || /^\do ?\d+[ ']/.test(text.slice(index - 1)))) {
      pieces = readUnit(piece, tokens);
    }

    if (!pieces) {
      const kind = readPunctuation(piece, last, isJoined, text.slice(end));
      if (!kind) continue;
      const isAfterValue =
        (isAfterNumber && !isJoined) || ['degrees', 'minutes', 'seconds'].includes(last?.kind ?? '');
      pieces = [kind === 'word' ? readWord(piece, isAfterValue) : { kind, text: piece }];
    }
    if (pieces[0].kind === 'degrees') isInQuotes = false;
    lastEnd = end;
    if (pieces[0].kind === 'separator' && last?.kind === 'separator') continue;
    tokens.push(...pieces.map((each, i) => ({ ...each, isJoined: isJoined || i > 0 })));
  }
  return tokens.map((token, i) =>
    token.kind === 'number' && isInWord(tokens, i) ? { ...token, kind: 'word' } : token,
  );
}
