/** Reads the two coordinate fields, either of which may hold a whole pair. */
import type { Point } from '@/types/position';

import { type Angle, type AngleProblem, type Axis, problemOn, readAngle, tidy } from './parseAngle';

/** Three times the longest way to write a pair. Trying each cut of a longer text would stall the form. */
const MAX_LENGTH = 200;

export type CoordinateProblem = AngleProblem | 'missing' | 'ambiguous' | 'link' | 'twoPositions';

/** A problem, and the axis that it concerns; in a pair that need not be the field's own. */
export interface CoordinateIssue {
  problem: CoordinateProblem;
  axis: Axis;
}

export interface ParsedCoordinates {
  point: Point | null;
  issues: Partial<Record<Axis, CoordinateIssue>>;
}

type Content = { degrees: number } | { pair: Point } | CoordinateIssue;

/** Each way to cut the text into two angles. */
function cuts(text: string): [Angle, Angle][] {
  const found: [Angle, Angle][] = [];
  const usesPoints = text.includes('.');
  for (let i = 1; i < text.length; i += 1) {
    const halves = [text.slice(0, i).replace(/[ ,]+$/, ''), text.slice(i).replace(/^[ ,]+/, '')];
    if (usesPoints && halves.some((half) => half.includes(','))) continue;
    const [first, second] = halves.map(readAngle);
    if (!first || !second) continue;
    const between = text.slice(halves[0].length, text.length - halves[1].length);
    const bothNamed = first.axis && second.axis;
    const isPlainCut = between !== '' && first.parts === second.parts;
    if (bothNamed || isPlainCut || between.endsWith(', ')) found.push([first, second]);
  }
  return found;
}

function orient([first, second]: [Angle, Angle]): Content {
  const isSwapped = first.axis !== second.axis && (first.axis === 'lon' || second.axis === 'lat');
  const [lat, lon] = isSwapped ? [second, first] : [first, second];
  const [latProblem, lonProblem] = [problemOn('lat', lat), problemOn('lon', lon)];
  if (latProblem) return { problem: latProblem, axis: 'lat' };
  return lonProblem ? { problem: lonProblem, axis: 'lon' } : { pair: { lat: lat.degrees, lon: lon.degrees } };
}

function readField(typed: string, axis: Axis): Content {
  if (/^\s*(https?:|www\.)/i.test(typed)) return { problem: 'link', axis };
  if (typed.length > MAX_LENGTH) return { problem: 'unreadable', axis };
  // A geo: link gives its pin in `q`, or else before any options.
  const text = tidy(/^\s*geo:(?:.*[?&]q=)?([^;?&(]*)/i.exec(typed)?.[1] ?? typed);
  if (text === '') return { problem: typed.trim() ? 'unreadable' : 'missing', axis };

  const single = readAngle(text);
  if (single) {
    const problem = problemOn(axis, single);
    return problem ? { problem, axis } : { degrees: single.degrees };
  }
  const readings = cuts(text).map(orient);
  const pairs = readings.filter((reading) => 'pair' in reading);
  if (pairs.some(({ pair }) => pair.lat !== pairs[0].pair.lat || pair.lon !== pairs[0].pair.lon)) {
    return { problem: 'ambiguous', axis };
  }
  return pairs[0] ?? readings[0] ?? { problem: 'unreadable', axis };
}

/** The position, if the text holds a whole one that can be read in only one way. */
export function parsePair(text: string): Point | null {
  const content = readField(text, 'lat');
  return 'pair' in content ? content.pair : null;
}

export function parseCoordinates(latText: string, lonText: string): ParsedCoordinates {
  const fields = { lat: readField(latText, 'lat'), lon: readField(lonText, 'lon') };
  const { lat, lon } = fields;
  if ('degrees' in lat && 'degrees' in lon)
    return { point: { lat: lat.degrees, lon: lon.degrees }, issues: {} };

  const issues: ParsedCoordinates['issues'] = {};
  for (const [axis, otherText] of [
    ['lat', lonText],
    ['lon', latText],
  ] as const) {
    const content = fields[axis];
    if ('pair' in content && otherText.trim() === '') return { point: content.pair, issues: {} };
    if ('pair' in content) issues[axis] = { problem: 'twoPositions', axis };
    if ('problem' in content) issues[axis] = content;
  }
  return { point: null, issues };
}
