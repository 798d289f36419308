/**
 * Checks the coordinate fields against a table. After a header, its tab-separated columns are the two fields
 * as typed, then the latitude and longitude that they give, or `error` and the reason.
 */
import { readFileSync } from 'node:fs';

import { parseCoordinates } from '@/utils/geo/parseCoordinates';

/** The table has six decimals. */
const TOLERANCE_DEG = 1.5e-6;

/** What is wrong with the row's result, or null. */
function checkRow(row: string): string | null {
  const cells = row.split('\t');
  if (cells.length < 4) return 'the row has fewer than four columns';
  const [latText, lonText, lat, lon] = cells;
  const { point, issues } = parseCoordinates(latText, lonText);
  const isNear = (got: number, expected: string): boolean =>
    Math.abs(got - parseFloat(expected)) <= TOLERANCE_DEG;
  const isRight = point ? isNear(point.lat, lat) && isNear(point.lon, lon) : lat === 'error';
  return isRight ? null : `expected ${lat} ${lon}, got ${JSON.stringify(point ?? issues)}`;
}

const path = process.argv[2];
if (!path) {
  console.error('Usage: tsx scripts/checkCoordinates.ts TABLE.tsv');
  process.exit(2);
}

const rows = readFileSync(path, 'utf8')
  .split(/\r\n?|\n/)
  .map((text, index) => ({ text, line: index + 1 }))
  .filter(({ text, line }) => line > 1 && text.trim() !== '');
const faults = rows.flatMap(({ text, line }) => {
  const fault = checkRow(text);
  return fault ? [`line ${line}: ${JSON.stringify(text)}: ${fault}`] : [];
});
faults.forEach((fault) => console.error(fault));
console.log(`${rows.length - faults.length} of ${rows.length} rows are right`);
process.exitCode = faults.length > 0 || rows.length === 0 ? 1 : 0;
