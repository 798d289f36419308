/** Finds a latitude and a longitude in one text, alone or inside a sentence. */
import type { FoundPosition, PositionReading } from '@/types/coordinates';

import { type Angle, AXIS_LIMIT, joinAngles, readAngle } from './parseAngle';
import { type Token, type TokenKind, tokenize } from './parseTokens';

type Halves = [Angle, Angle];

/** More than the longest way to write a pair. It bounds the number of cuts to try. */
const MAX_PAIR_TOKENS = 40;

/** GeoJSON, KML, WKT and headings that put the longitude first. */
const LON_FIRST =
  /coordinates\W*\[|<coordinates|\bpoint ?z? ?\(|\b(?:longitude|long?|lng)[^a-z\d]{0,5}(?:and )?lat|\bx ?[,/] ?y\b|経度.?緯度/i;

/** Without the punctuation around it. */
export function trimTokens(tokens: readonly Token[]): Token[] {
  let [start, end] = [0, tokens.length];
  const isLoose = ({ kind, isJoined }: Token): boolean =>
    kind === 'separator' || (kind === 'dash' && !isJoined);
  while (start < end && tokens[start].kind === 'separator') start += 1;
  while (end > start && isLoose(tokens[end - 1])) end -= 1;
  return tokens.slice(start, end);
}

function splitAt(tokens: readonly Token[], kind: TokenKind): Token[][] {
  const groups: Token[][] = [[]];
  for (const token of tokens) {
    if (token.kind === kind) groups.push([]);
    else groups[groups.length - 1].push(token);
  }
  return groups.filter((group) => group.length > 0);
}

/** Each way to cut the tokens into two angles. */
export function cutInTwo(tokens: readonly Token[]): Halves[] {
  if (tokens.length > MAX_PAIR_TOKENS) return [];
  const found: Halves[] = [];
  const usesPoints = tokens.some(({ kind, text }) => kind === 'number' && text.includes('.'));
  for (let i = 1; i < tokens.length; i += 1) {
    const { kind, isJoined } = tokens[i];
    const isBreak = kind === 'separator' || kind === 'comma';
    // A comma after a space may also begin a number.
    const starts = kind === 'comma' && !isJoined ? [i, i + 1] : [isBreak ? i + 1 : i];
    for (const start of starts) {
      const [first, second] = [readAngle(tokens.slice(0, i)), readAngle(tokens.slice(start))];
      if (!first || !second) continue;
      // In `48.5,2,35` the last comma is no decimal mark.
      if (usesPoints && (first.hasDecimalComma || (second.hasDecimalComma && tokens[start].kind !== 'comma')))
        continue;
      const isApart = isBreak || !isJoined || kind === 'dash' || kind === 'sign';
      const areNamed = first.axis && second.axis;
      if (areNamed || kind === 'separator' || (isApart && first.parts === second.parts))
        found.push([first, second]);
    }
  }
  return found;
}

export function orient([first, second]: Halves): PositionReading {
  const isLonFirst = first.axis !== second.axis && (first.axis === 'lon' || second.axis === 'lat');
  // One letter alone does not turn the usual order round.
  if (isLonFirst && !(first.axis && second.axis)) return { problem: 'ambiguous' };
  const reading = isLonFirst ? joinAngles(second, first) : joinAngles(first, second);
  const fitsSwapped =
    !first.axis &&
    !second.axis &&
    Math.abs(first.degrees) <= AXIS_LIMIT.lon &&
    Math.abs(second.degrees) <= AXIS_LIMIT.lat;
  return 'problem' in reading && reading.problem === 'range' && fitsSwapped
    ? { problem: 'swapped', axis: 'lat' }
    : reading;
}

/** The one position that the cuts give, or why there is none. */
function settle(cuts: Halves[]): PositionReading {
  const readings = cuts.map(orient);
  if (readings.some((reading) => 'problem' in reading && reading.problem === 'ambiguous'))
    return { problem: 'ambiguous' };
  const [first, ...others] = readings.filter((reading) => 'point' in reading);
  const differs = ({ point }: FoundPosition): boolean =>
    point.lat !== first.point.lat || point.lon !== first.point.lon;
  return others.some(differs) ? { problem: 'ambiguous' } : (first ?? readings[0]);
}

/** Among other words and numbers, the halves must look like coordinates and be written alike. */
function standsOut([first, second]: Halves): boolean {
  const isMarked = (angle: Angle): boolean => angle.axis !== null || angle.hasUnit || angle.decimals >= 2;
  const areNamedAlike = (first.axis === null) === (second.axis === null);
  return isMarked(first) && isMarked(second) && areNamedAlike && first.parts === second.parts;
}

function standingCuts(tokens: readonly Token[]): Halves[] {
  if (readAngle(tokens)) return [];
  const cuts = cutInTwo(tokens).filter(standsOut);
  // The number of `Stage 1 N 48° …` belongs to the word before it.
  const startsWithCount = /^\d+$/.test(tokens[0]?.text) && ['direction', 'label'].includes(tokens[1]?.kind);
  return cuts.length === 0 && startsWithCount ? cutInTwo(tokens.slice(1)).filter(standsOut) : cuts;
}

const BREAK: Token = { kind: 'separator', text: ';', isJoined: false };

/** The pairs in a stretch without words, each as its cuts, and the tokens that belong to none. */
function scanStretch(stretch: Token[]): { pairs: Halves[][]; leftOver: Token[] } {
  const whole = standingCuts(trimTokens(stretch));
  if (whole.length > 0) return { pairs: [whole], leftOver: [] };

  const segments = splitAt(trimTokens(stretch), 'separator');
  const pairs: Halves[][] = [];
  const leftOver: Token[] = [];
  for (let i = 0; i < segments.length; i += 1) {
    let cuts = standingCuts(segments[i]);
    if (cuts.length === 0 && segments[i + 1]) {
      cuts = standingCuts([...segments[i], BREAK, ...segments[i + 1]]);
      if (cuts.length > 0) i += 1;
    }
    if (cuts.length > 0) pairs.push(cuts);
    else leftOver.push(...segments[i]);
  }
  return { pairs, leftOver };
}

/** The size of its last digit, in degrees. */
const stepOf = ([{ parts, decimals }]: Halves): number => 1 / 60 ** (parts - 1) / 10 ** decimals;

/** One place may be written twice, as encyclopedias do. The finest spelling counts. */
function agree(pairs: Halves[][]): PositionReading {
  const readings = pairs
    .map((cuts) => ({ reading: settle(cuts), stepDeg: stepOf(cuts[0]) }))
    .sort((a, b) => a.stepDeg - b.stepDeg);
  const finest = readings[0].reading;
  if ('problem' in finest) return finest;
  for (const { reading, stepDeg } of readings) {
    if ('problem' in reading) return reading;
    const gapDeg = Math.max(
      Math.abs(reading.point.lat - finest.point.lat),
      Math.abs(reading.point.lon - finest.point.lon),
    );
    if (gapDeg > 0.7 * stepDeg) return { problem: 'several' };
  }
  return finest;
}

/** Takes text from `normalizeCharacters`. Null when it holds nothing like a pair. */
export function findPair(text: string): PositionReading | null {
  const tokens = trimTokens(tokenize(text));
  const isSentence = tokens.some(({ kind }) => kind === 'word');
  if (!isSentence && readAngle(tokens)) return null;
  const cuts = isSentence ? [] : cutInTwo(tokens);
  if (cuts.length > 0) return settle(cuts);

  const scans = splitAt(tokens, 'word').map(scanStretch);
  const found = scans.filter(({ pairs }) => pairs.length > 0);
  const pairs = found.flatMap((scan) => scan.pairs);
  if (pairs.length === 0) {
    const hasDoubtfulPair = splitAt(tokens, 'word').some((stretch) =>
      cutInTwo(trimTokens(stretch)).some((halves) => halves.every(({ decimals }) => decimals >= 2)),
    );
    return hasDoubtfulPair ? { problem: 'ambiguous' } : null;
  }

  // A count or a time may stand beside a pair in a sentence. Anything else might be a part of it.
  const isHarmless = ({ kind, text: digits }: Token): boolean =>
    isSentence &&
    (kind === 'number' ? !digits.includes('.') : ['colon', 'minutes', 'dash', 'label'].includes(kind));
  if (!found.every(({ leftOver }) => leftOver.every(isHarmless))) return { problem: 'ambiguous' };
  if (LON_FIRST.test(text) && pairs.some(([[first]]) => !first.axis)) return { problem: 'lonFirst' };
  return agree(pairs);
}
