/** Reads a recorded trace, and plays it a second at a time. */
import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { RawFix } from '@/types/position';

const COLUMNS = ['t_ms', 'lat', 'lon', 'accuracy_m', 'speed_ms', 'course_deg'];
/** A week of output. A larger time is an epoch stamp, which would print a row for each second since 1970. */
const MAX_TIME_MS = 7 * 86_400_000;

export function readTrace(path: string): RawFix[] {
  const text = readFileSync(path, 'utf8').replace(/\r\n?/g, '\n');
  // Spreadsheets put titles above the header.
  const table = text.slice(Math.max(0, text.search(/^.*\bt_ms\b/im)));
  const { data, meta } = Papa.parse<Record<string, string | undefined>>(table, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
  });
  const missing = COLUMNS.filter((name) => !meta.fields?.includes(name));
  if (missing.length > 0) throw new Error(`the header lacks the columns ${missing.join(', ')}`);

  return data.map((row, index) => {
    const [time, lat, lon, accuracy, speed, heading] = COLUMNS.map((name) => {
      // A comma is a decimal mark, unless it could be marking thousands.
      const cell = row[name]?.trim().replace(/,(?!\d{3}$)/, '.');
      if (cell && Number.isNaN(Number(cell)) && cell !== 'NaN') {
        throw new Error(`row ${index + 1}: ${name} is "${cell}", not a number such as 12.5`);
      }
      return cell ? Number(cell) : null;
    });
    if (time === null || !(time <= MAX_TIME_MS)) {
      throw new Error(`row ${index + 1}: t_ms must count from the start of the trace, up to a week`);
    }
    return {
      timestamp: time,
      coords: { latitude: lat ?? NaN, longitude: lon ?? NaN, accuracy, speed, heading },
    };
  });
}

/** Hands over each fix at its time, or at once if that has passed, and calls `onSecond` at each whole second. */
export function playTrace(
  fixes: RawFix[],
  onFix: (fix: RawFix, nowMs: number) => void,
  onSecond: (second: number) => void,
): void {
  let nowMs = 0;
  let next = 0;
  for (let second = 0; next < fixes.length; second += 1) {
    for (; next < fixes.length && fixes[next].timestamp <= second * 1000; next += 1) {
      nowMs = Math.max(nowMs, fixes[next].timestamp);
      onFix(fixes[next], nowMs);
    }
    onSecond(second);
  }
}

/** Prints the command's lines, or its error under its name. */
export function runCommand(name: string, command: (args: string[]) => string[]): void {
  try {
    console.log(command(process.argv.slice(2)).join('\n'));
  } catch (error) {
    console.error(`${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
