/** Finds a plus code (an Open Location Code) in a text. */
import { decode } from 'pluscodes';

import type { PositionReading } from '@/types/coordinates';

/** Wider than the code's alphabet, so that a mistyped code is named as one. */
const CODE = /(?<![\w.+])(\w{8}|\w{6}|\w{4})\+(\w*)(?![\w+]|\.\d)/g;
/** The first two digits cannot pass 90° and 180°, and zeros only pad the end. */
const FULL_CODE = /^[2-9C][2-9CFGHJMPQRV][^0]*(?:(?:00)+\+|\+[^0]*)$/;
const SHORT_CODE = /^(?=.*[A-Z])[2-9CFGHJMPQRVWX]{4,6}\+[2-9CFGHJMPQRVWX]{2,3}$/;

function readCode(code: string): PositionReading | null {
  if (SHORT_CODE.test(code)) return { problem: 'shortPlusCode' };
  if (!/^\d(?=.*[A-Z]).{7}\+/.test(code) && !/^(?:[2-9]|C[2-9CFGHJMPQRV])[2-9CFGHJMPQRVWX]{6,7}\+/.test(code))
    return null;
  const area = FULL_CODE.test(code) ? decode(code) : null;
  if (!area) return { problem: 'badPlusCode' };
  const point = { lat: area.latitude, lon: area.longitude };
  // With nothing after the plus, the area is 275 m wide or more.
  return code.endsWith('+') ? { point, remark: 'centre' } : { point };
}

/** Null when the text holds none. */
export function findPlusCode(text: string): PositionReading | null {
  const codes = new Set(text.toUpperCase().match(CODE));
  const readings = [...codes].map(readCode).filter((reading) => reading !== null);
  const full = readings.filter((reading) => 'point' in reading);
  return full.length > 1 ? { problem: 'several' } : (full[0] ?? readings[0] ?? null);
}
