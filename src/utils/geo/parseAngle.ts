/** Reads one latitude or longitude from its tokens, and joins two into a position. It never guesses. */
import type { Axis, CoordinateProblem, PositionReading } from '@/types/coordinates';

import type { Token, TokenKind } from './parseTokens';

export const AXIS_LIMIT: Record<Axis, number> = { lat: 90, lon: 180 };

export interface Angle {
  degrees: number;
  /** The axis that its letter or label names. */
  axis: Axis | null;
  /** Degrees alone, with minutes, or with seconds too: 1 to 3. */
  parts: number;
  /** The digits after the decimal mark of its last part. */
  decimals: number;
  hasLetter: boolean;
  hasUnit: boolean;
  hasDecimalComma: boolean;
  /** Its numbers end in a seconds mark or an S that is no direction. */
  endsInUnit: boolean;
  /** It ends in an S that only the other half can tell to be a unit or south. */
  mayBeSouth: boolean;
  problem: CoordinateProblem | null;
}

interface Part {
  digits: string;
  unit?: Token;
  isAfterDash: boolean;
}

const UNITS: TokenKind[] = ['degrees', 'minutes', 'seconds'];

class Cursor {
  index = 0;
  constructor(private readonly tokens: readonly Token[]) {}

  peek(ahead: number = 0): Token | undefined {
    return this.tokens[this.index + ahead];
  }

  take(kind: TokenKind): Token | undefined {
    return this.peek()?.kind === kind ? this.tokens[this.index++] : undefined;
  }
}

/** A number with the decimal mark as it was written. */
function takeDigits(cursor: Cursor, isFirst: boolean): string | null {
  if (isFirst && cursor.take('comma')) return `0,${cursor.take('number')?.text}`;
  const digits = cursor.take('number')?.text;
  if (!digits || (digits.startsWith('.') && !isFirst)) return null;
  const hasComma = cursor.peek()?.isJoined && cursor.take('comma');
  return hasComma ? `${digits},${cursor.take('number')?.text}` : digits;
}

function takeParts(cursor: Cursor): Part[] | null {
  const parts: Part[] = [];
  let isAfterDash = false;
  for (const unitKind of UNITS) {
    const digits = takeDigits(cursor, parts.length === 0);
    if (!digits) return null;
    const part: Part = { digits, unit: cursor.take(unitKind), isAfterDash };
    parts.push(part);
    if (/[.,]/.test(digits)) break;

    // Decimals may follow the unit: `31".5` and `31秒5`.
    const next = cursor.peek();
    if (
      part.unit &&
      next?.kind === 'number' &&
      next.isJoined &&
      (next.text[0] === '.' || part.unit.text === '秒')
    ) {
      part.digits += `.${cursor.take('number')?.text.replace(/^\./, '')}`;
      break;
    }
    if (unitKind === 'seconds') break;

    const { index } = cursor;
    cursor.take('unitOrSouth');
    isAfterDash = Boolean(next?.isJoined && cursor.peek(1)?.isJoined && cursor.take('dash'));
    if (!isAfterDash && !cursor.take('colon') && part.unit && cursor.peek()?.text === ',') cursor.index += 1;
    if (cursor.peek()?.kind === 'number') continue;
    cursor.index = index;
    break;
  }
  return parts;
}

const AXIS_OF: Record<string, Axis> = { n: 'lat', s: 'lat', lat: 'lat', e: 'lon', w: 'lon', lon: 'lon' };

/** Null when the tokens are not exactly one angle. */
export function readAngle(tokens: readonly Token[]): Angle | null {
  const cursor = new Cursor(tokens);
  // Before a label or a letter, a dash only sets it apart.
  if (cursor.peek(1)?.kind === 'label' || cursor.peek(1)?.kind === 'direction') cursor.take('dash');
  let label = cursor.take('label');
  if (cursor.peek(1)?.kind === 'direction') cursor.take('dash');
  let letter = cursor.take('direction');
  label ??= cursor.take('label');
  const sign = cursor.take('sign') ?? cursor.take('dash');
  const parts = takeParts(cursor);
  const finalS = cursor.take('unitOrSouth');
  letter ??= cursor.take('direction');
  label ??= cursor.take('label');
  if (!parts || cursor.peek()) return null;
  // `48-51.5` could as well be a pair.
  if (parts[1]?.isAfterDash && parts.length === 2 && !letter) return null;

  const [whole, minutes = 0, seconds = 0] = parts.map(({ digits }) => Number(digits.replace(',', '.')));
  const size = whole + minutes / 60 + seconds / 3600;
  if (Number.isNaN(size)) return null;
  const isNegative = letter ? 'sw'.includes(letter.text) : sign?.text === '-';
  const last = parts[parts.length - 1];

  let problem: CoordinateProblem | null = null;
  if (minutes >= 60 || seconds >= 60) problem = 'sixty';
  if (parts.length > 1 && !last.unit && /^\d{3,}$/.test(last.digits)) problem = 'secondsOrDecimals';
  if (sign?.kind === 'dash' && !letter) problem = 'dash';
  if (sign?.kind === 'sign' && isNegative !== (sign.text === '-')) problem = 'signClash';
  if (label && letter && AXIS_OF[label.text] !== AXIS_OF[letter.text]) problem = 'wrongAxis';
  const named = letter ?? label;
  return {
    degrees: isNegative && size > 0 ? -size : size,
    axis: named ? AXIS_OF[named.text] : null,
    parts: parts.length,
    decimals: last.digits.split(/[.,]/)[1]?.length ?? 0,
    hasLetter: Boolean(letter),
    hasUnit: parts.some(({ unit }) => unit),
    hasDecimalComma: last.digits.includes(','),
    endsInUnit: Boolean(finalS) || last.unit?.kind === 'seconds',
    mayBeSouth: Boolean(finalS) && !letter && !sign,
    problem,
  };
}

export function problemOn(axis: Axis, angle: Angle): CoordinateProblem | null {
  if (angle.axis && angle.axis !== axis) return 'wrongAxis';
  return angle.problem ?? (Math.abs(angle.degrees) > AXIS_LIMIT[axis] ? 'range' : null);
}

export function joinAngles(lat: Angle, lon: Angle): PositionReading {
  const [latProblem, lonProblem] = [problemOn('lat', lat), problemOn('lon', lon)];
  if (latProblem) return { problem: latProblem, axis: 'lat' };
  if (lonProblem) return { problem: lonProblem, axis: 'lon' };
  if (!lat.mayBeSouth || lon.endsInUnit) return { point: { lat: lat.degrees, lon: lon.degrees } };
  // The S of `33D55M12S` stands where `18D25M26E` has its E.
  return lon.hasLetter && lon.parts === lat.parts
    ? { point: { lat: -lat.degrees, lon: lon.degrees } }
    : { problem: 'secondsOrSouth', axis: 'lat' };
}
