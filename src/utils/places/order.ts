/** The four orders. */
import type { Place, RankField } from '@/types/place';
import type { Point } from '@/types/position';
import type { Order } from '@/types/settings';

import { distancesFrom } from '../geo/sphere';

/** Jitter of 3 m can shift the difference between two distances by 12 m. */
const OVERTAKE_M = 15;

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

type Comparison = (a: Place, b: Place) => number;

const byName: Comparison = (a, b) => collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);

const visitTime = (place: Place): number => (place.lastVisitedAt ? Date.parse(place.lastVisitedAt) : 0);

const byVisits: Comparison = (a, b) =>
  b.visitCount - a.visitCount || visitTime(b) - visitTime(a) || byName(a, b);

function nearestFirst(places: readonly Place[], from: Point): Place[] {
  // Centimetres and the index share one number, so the engine sorts without calling back for each pair.
  const count = places.length;
  const metresTo = distancesFrom(from);
  const keys = new Float64Array(count);
  for (let i = 0; i < count; i += 1) keys[i] = Math.round(metresTo(places[i]) * 100) * count + i;
  keys.sort();

  const sorted: Place[] = [];
  let tieStart = 0;
  for (let i = 0; i < count; i += 1) {
    const index = keys[i] % count;
    sorted[i] = places[index];
    if (keys[i + 1] < keys[i] - index + count) continue;
    if (i > tieStart) sorted.push(...sorted.splice(tieStart).sort(byName));
    tieStart = i + 1;
  }
  return sorted;
}

/** The first few, for about one comparison a place. Comparing names is slow on Android. */
function leading(places: readonly Place[], compare: Comparison, count: number): Place[] {
  let best: Place[] = [];
  for (const place of places) {
    if (best.length === count && compare(place, best[count - 1]) > 0) continue;
    best = [...best, place].sort(compare).slice(0, count);
  }
  return best;
}

/** All the places in order, or only the first `count` of them. */
export function sortPlaces(
  places: readonly Place[],
  order: Order,
  rank: RankField,
  from: Point | null,
  count?: number,
): Place[] {
  if (order === 'nearest' && from) return nearestFirst(places, from).slice(0, count);
  const byRank: Comparison = (a, b) => a[rank] - b[rank] || byName(a, b);
  const compare = { manual: byRank, visits: byVisits, alpha: byName, nearest: byName }[order];
  return count ? leading(places, compare, count) : [...places].sort(compare);
}

/**
 * Updates a nearest-first order after a short move: a place passes another only once it is clearly nearer.
 * One pass for an order that is nearly right. Returns the same array when nothing has passed.
 * With a `count`, only that many places at the front are looked at.
 */
export function keepNearestFirst(
  places: readonly Place[],
  from: Point,
  count: number = places.length,
): readonly Place[] {
  const metresTo = distancesFrom(from);
  let moved: Place[] | null = null;
  // farthest[i] is the greatest distance among the first i + 1 places.
  const farthest = new Float64Array(count);
  for (let i = 0; i < count; i += 1) {
    const metres = metresTo(places[i]);
    let slot = i;
    for (; slot > 0 && farthest[slot - 1] > metres + OVERTAKE_M; slot -= 1) {
      moved ??= [...places];
      moved[slot] = moved[slot - 1];
      farthest[slot] = farthest[slot - 1];
    }
    if (moved) moved[slot] = places[i];
    farthest[slot] = slot > 0 && farthest[slot - 1] > metres ? farthest[slot - 1] : metres;
  }
  return moved ?? places;
}

/** In a nearest-first order, how many places at the front could be among the first `top` after a move of `moveM`. */
export function countContenders(places: readonly Place[], from: Point, top: number, moveM: number): number {
  if (places.length <= top) return places.length;
  const metresTo = distancesFrom(from);
  const limitM = metresTo(places[top - 1]) + 2 * (moveM + OVERTAKE_M);
  const firstOut = places.findIndex((place) => metresTo(place) > limitM);
  return firstOut < 0 ? places.length : firstOut;
}
