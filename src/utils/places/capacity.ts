/** How much the list holds. The car spot is outside the limits, so that parking always works. */
import type { Place } from '@/types/place';

export const MAX_PLACES = 2000;
/** Android cannot read back a value over about 2 MB. The rest is room for flags, ranks and visits to grow. */
const MAX_BYTES = 1_800_000;

const encoder = new TextEncoder();
const bytesIn = (value: unknown): number => encoder.encode(JSON.stringify(value)).length;

/** Sums a size over a list, measuring each place only once. */
function totalOf(measure: (place: Place) => number): (places: readonly Place[]) => number {
  const sizes = new WeakMap<Place, number>();
  return (places) =>
    places.reduce((total, place) => {
      if (!sizes.has(place)) sizes.set(place, place.isCar ? 0 : measure(place));
      return total + sizes.get(place)!;
    }, 0);
}

/** Flags and visits do not count, so a list that fitted once still fits when it is carried to a new phone. */
const UNUSED = { showOnMain: true, showOnWidget: true, visitCount: 0, lastVisitedAt: null };
const storedBytes = totalOf((place) => bytesIn({ ...place, ...UNUSED }) + 1);
const textBytes = totalOf(({ name, note, address }) => bytesIn([name, note ?? '', address ?? '']));
/** Far above the true size, but quick, so most lists need no measuring. JSON gives a character six bytes at most. */
const mostBytes = (places: readonly Place[]): number =>
  places.reduce(
    (total, { id, name, note, address }) => total + 550 + 6 * (id + name + note + address).length,
    0,
  );
const countOf = (places: readonly Place[]): number =>
  places.length - Number(places.some(({ isCar }) => isCar));

/** Whether the list may go from one state to the other. Only more places or more text can be refused. */
export function hasRoom(before: readonly Place[], after: readonly Place[]): boolean {
  if (countOf(after) > Math.max(MAX_PLACES, countOf(before))) return false;
  return (
    mostBytes(after) <= MAX_BYTES || storedBytes(after) <= MAX_BYTES || textBytes(after) <= textBytes(before)
  );
}
