/** Reads the two coordinate fields, either of which may hold a whole position: a pair, a link or a plus code. */
import type {
  Axis,
  CoordinateIssue,
  CoordinateProblem,
  CoordinateRemark,
  FoundPosition,
  PositionReading,
} from '@/types/coordinates';
import type { Point } from '@/types/position';

import { formatPoint } from '../format/coordinates';
import { type Angle, joinAngles, problemOn, readAngle } from './parseAngle';
import { LINK, readLink } from './parseLink';
import { cutInTwo, findPair, orient, trimTokens } from './parsePair';
import { findPlusCode } from './parsePlusCode';
import { normalizeCharacters, tokenize } from './parseTokens';
import { distanceM } from './sphere';

/** Room for a message with a long link. More would stall the form. */
const MAX_LENGTH = 2000;
/** Two spellings of a position that lie this near are one place. */
const SAME_PLACE_M = 50;
/** UTM, MGRS and the British grid. */
const GRID =
  /\b\d{1,2} ?[c-x]\b.{0,8}\d{6}|\b\d{1,2}[c-x] ?(?:[a-z]{2} ?)?\d{4}|\b[hnost][a-z] ?\d{3,5} ?\d{3,5}\b|\butm\b/i;

export interface ParsedCoordinates extends Omit<FoundPosition, 'point'> {
  point: Point | null;
  issues: Partial<Record<Axis, CoordinateIssue>>;
}

interface Half {
  angle: Angle;
  /** Set when the same text would also make a whole pair, as `52 13.4` and `52,13` would. */
  doubt?: CoordinateRemark;
}

/** A pin, a pair and a plus code must agree, and each outranks the centre of a view. */
function choose(readings: PositionReading[]): PositionReading | null {
  const found = readings.filter((reading) => 'point' in reading);
  const exact = found.filter(({ remark }) => remark !== 'centre');
  const candidates = exact.length > 0 ? exact : found;
  if (candidates.length === 0) return readings[0] ?? null;
  const [best] = candidates;
  return candidates.every(({ point }) => distanceM(point, best.point) < SAME_PLACE_M)
    ? best
    : { problem: 'several' };
}

function findPosition(typed: string): PositionReading | null {
  const links = (typed.match(LINK) ?? []).map(readLink);
  const prose = typed.replace(LINK, ' … ');
  // Share writes the name, the coordinates and a link, and a name may hold anything.
  const shared = links[links.length - 1];
  const nameEnd = shared && 'point' in shared ? typed.lastIndexOf(formatPoint(shared.point)) : -1;
  if (nameEnd > 0 && /^\S+ \S+\s*https:\S+$/.test(typed.slice(nameEnd))) {
    return { ...shared, name: typed.slice(0, nameEnd).trim() };
  }
  const text = normalizeCharacters(prose);
  return choose([...links, findPair(text), findPlusCode(text)].filter((reading) => reading !== null));
}

function readHalf(text: string): Half | null {
  // With nothing before it, a dash can only be a minus.
  const tokens = trimTokens(tokenize(text.replace(/^\s*-\s+(?=[\d.,])/, '-')));
  const angle = readAngle(tokens);
  if (!angle) return null;
  const isBare = !angle.axis && (!angle.hasUnit || tokens.some(({ kind }) => kind === 'separator'));
  const isAlsoPair = isBare && cutInTwo(tokens).some((halves) => 'point' in orient(halves));
  return isAlsoPair ? { angle, doubt: angle.parts > 1 ? 'minutes' : 'decimalComma' } : { angle };
}

function whyUnreadable(text: string): CoordinateProblem {
  if (GRID.test(text)) return 'grid';
  const tokens = tokenize(text);
  const has = (kind: string): boolean => tokens.some((token) => token.kind === kind);
  return has('foreignDirection') && has('number') ? 'foreignLetter' : 'unreadable';
}

function readField(typed: string): Half | PositionReading {
  const trimmed = typed.trim();
  if (trimmed.length > MAX_LENGTH) return { problem: 'tooLong' };
  const text = normalizeCharacters(trimmed);
  if (text.trim() === '') return { problem: 'missing' };
  return readHalf(text) ?? findPosition(trimmed) ?? { problem: whyUnreadable(text) };
}

/** The position, if the text holds a whole one that can be read in only one way. */
export function parsePosition(text: string): FoundPosition | null {
  const content = readField(text);
  return 'point' in content ? content : null;
}

function joinHalves(halves: Record<Axis, Half>): ParsedCoordinates {
  const reading = joinAngles(halves.lat.angle, halves.lon.angle);
  if ('problem' in reading) return { point: null, issues: { [reading.axis ?? 'lat']: reading } };
  for (const [axis, other] of [
    ['lat', halves.lon.angle],
    ['lon', halves.lat.angle],
  ] as const) {
    const { doubt } = halves[axis];
    // Beside a half that is written another way, it may be a new pair pasted over an old position.
    if (doubt === 'minutes' && other.parts === 1)
      return { point: null, issues: { [axis]: { problem: 'pairOrMinutes' } } };
    if (doubt === 'minutes' || (doubt && !other.hasDecimalComma)) reading.remark = doubt;
  }
  return { ...reading, issues: {} };
}

export function parseCoordinates(latText: string, lonText: string): ParsedCoordinates {
  const fields = { lat: readField(latText), lon: readField(lonText) };
  const issues: ParsedCoordinates['issues'] = {};
  for (const [axis, other] of [
    ['lat', fields.lon],
    ['lon', fields.lat],
  ] as const) {
    const content = fields[axis];
    if ('point' in content) {
      if ('problem' in other && other.problem === 'missing') return { ...content, issues: {} };
      issues[axis] = { problem: 'twoPositions' };
    } else if ('problem' in content) issues[axis] = content;
    else {
      const problem = problemOn(axis, content.angle);
      if (problem) issues[axis] = { problem };
    }
  }
  const { lat, lon } = fields;
  if ('angle' in lat && 'angle' in lon && !issues.lat && !issues.lon) return joinHalves({ lat, lon });
  // A field that was meant to hold the whole position leaves the other rightly empty.
  if (issues.lat?.problem === 'missing' && 'problem' in lon && lon.problem !== 'missing') delete issues.lat;
  if (issues.lon?.problem === 'missing' && 'problem' in lat && lat.problem !== 'missing') delete issues.lon;
  return { point: null, issues };
}
