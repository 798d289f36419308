/** Suggests a name for the next of a series of spots. */
import type { Place } from '@/types/place';

import { nameProblem } from './details';

/** A count at the end of a name, or before a Japanese counter. */
const COUNT = /(?<![\d.,:/])(?:\d{1,6}|[０-９]{1,6})(?=$|[番号])/;
const WIDE_DIGITS = '０１２３４５６７８９';

/** `Green 2` when the newest place is `Green 1`. Null when its name has no count. */
export function nextName(places: readonly Place[]): string | null {
  let newest: Place | undefined;
  for (const place of places) {
    if (!place.isCar && (!newest || place.createdAt >= newest.createdAt)) newest = place;
  }
  if (!newest || !COUNT.test(newest.name)) return null;
  const name = newest.name.replace(COUNT, (count) => {
    const next = String(Number(count.normalize('NFKC')) + 1).padStart(count.length, '0');
    return /\d/.test(count) ? next : next.replace(/\d/g, (digit) => WIDE_DIGITS[Number(digit)]);
  });
  return nameProblem(name) ? null : name;
}
