import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
const HEADER = 't_ms,lat,lon,accuracy_m,speed_ms,course_deg';
const ROWS = ['0,48.8606,2.3376,5,10.5,0', '1000,48.8607,2.3376,5,11.5,0'];
const clean = [HEADER, ...ROWS].join('\n');

afterAll(() => rmSync(folder, { recursive: true }));

function replay(text) {
  const path = join(folder, 'trace.csv');
  writeFileSync(path, text);
  const { stdout, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', path]);
  return `${stdout}${stderr}`.trim();
}

test.each([
  ['as recorded', clean],
  ['with mixed line ends', `${HEADER}\r\n${ROWS[0]}\n${ROWS[1]}\r`],
  ['under a title', `Drive home\n\n${clean}`],
  ['with semicolons and decimal commas', clean.replaceAll(',', ';').replaceAll('.', ',')],
])('a trace %s gives the reading of each second', (_, text) => {
  expect(replay(text)).toBe('t_s,speed_ms,max_ms,distance_m,moving_s\n0,10.5,10.5,0,0\n1,11.5,11.5,11,1');
});

test('a comma that may mark thousands is refused by row and value', () => {
  expect(replay(clean.replace('1000', '"1,000"'))).toMatch(/row 2: t_ms is "1,000"/);
});
