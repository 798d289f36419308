/** Feeds a recorded trace through the app's speed code and prints what the screen shows each second. */
import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { RawFix } from '@/types/position';
import { NEW_TRIP, readTrip, receiveFix } from '@/utils/speed/trip';

const COLUMNS = ['t_ms', 'lat', 'lon', 'accuracy_m', 'speed_ms', 'course_deg'];
/** A week of output. A larger time is an epoch stamp, which would print a row for each second since 1970. */
const MAX_TIME_MS = 7 * 86_400_000;

function readTrace(path: string): RawFix[] {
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

function replay(fixes: RawFix[]): string {
  const lines = ['t_s,speed_ms,max_ms,distance_m'];
  let trip = NEW_TRIP;
  let clock = 0;
  let next = 0;
  for (let second = 0; next < fixes.length; second += 1) {
    for (; next < fixes.length && fixes[next].timestamp <= second * 1000; next += 1) {
      clock = Math.max(clock, fixes[next].timestamp);
      trip = receiveFix(trip, fixes[next], clock);
    }
    const { speedMps, maxMps, distanceM } = readTrip(trip, second * 1000);
    lines.push([second, speedMps, maxMps, distanceM].join());
  }
  return lines.join('\n');
}

try {
  if (!process.argv[2]) throw new Error('name a trace: npm run --silent replay -- FILE');
  console.log(replay(readTrace(process.argv[2])));
} catch (error) {
  console.error(`replay: ${(error as Error).message}`);
  process.exitCode = 1;
}
