/** Applies one change to the list of places. */
import { type Place, type PlaceChange, RANK_FIELDS, type RankField } from '@/types/place';

import { NAME_LIMIT } from './details';

/** One car spot at most. A spot that the user did not agree to replace stays, named as an earlier one. */
export function withOneCar(places: Place[], car: Place, earlierPrefix: string = 'Earlier: '): Place[] {
  return places.map((place) => {
    if (!place.isCar || place.id === car.id) return place;
    return { ...place, isCar: false, name: [...(earlierPrefix + place.name)].slice(0, NAME_LIMIT).join('') };
  });
}

/** The new places go behind the others in both manual orders, and keep their own order. */
function append(places: Place[], added: Place[]): Place[] {
  const copies = added.map((place) => ({ ...place }));
  for (const field of RANK_FIELDS) {
    const firstFree = places.reduce((next, place) => Math.max(next, place[field] + 1), 0);
    for (const copy of copies) copy[field] += firstFree;
  }
  return [...places, ...copies];
}

function add(places: Place[], { place, replaces, earlierPrefix }: PlaceChange & { kind: 'add' }): Place[] {
  const kept = places.filter(({ id }) => id !== replaces && id !== place.id);
  const others = place.isCar ? withOneCar(kept, place, earlierPrefix) : kept;
  const existing = places.find(({ id }) => id === place.id);
  if (!existing) return append(others, [{ ...place, manualOrder: 0, widgetManualOrder: 0 }]);
  const { manualOrder, widgetManualOrder } = existing;
  return [...others, { ...place, manualOrder, widgetManualOrder }];
}

/** A place that is there already stays as it is, and so does the car spot. */
function addMany(places: Place[], added: Place[]): Place[] {
  const ids = new Set(places.map(({ id }) => id));
  const fresh = added.filter(({ id }) => !ids.has(id) && ids.add(id));
  const car = [...places, ...fresh].find(({ isCar }) => isCar);
  return append(places, car ? withOneCar(fresh, car) : fresh);
}

function edit(places: Place[], ids: string[], fields: Partial<Place>): Place[] {
  const chosen = new Set(ids);
  return places.map((place) => (chosen.has(place.id) ? { ...place, ...fields } : place));
}

function without(places: Place[], ids: string[]): Place[] {
  const chosen = new Set(ids);
  return places.filter(({ id }) => !chosen.has(id));
}

/** The listed places come first, in that order; any others keep their order behind them. */
function rank(places: Place[], field: RankField, ids: string[]): Place[] {
  const rest = without(places, ids).sort((a, b) => a[field] - b[field]);
  const ranks = new Map([...ids, ...rest.map(({ id }) => id)].map((id, index) => [id, index]));
  return places.map((place) =>
    place[field] === ranks.get(place.id) ? place : { ...place, [field]: ranks.get(place.id) },
  );
}

export function applyPlaceChange(places: Place[], change: PlaceChange): Place[] {
  switch (change.kind) {
    case 'add':
      return add(places, change);
    case 'addMany':
      return addMany(places, change.places);
    case 'edit':
      return edit(places, [change.id], change.fields);
    case 'editMany':
      return edit(places, change.ids, change.fields);
    case 'remove':
      return without(places, [change.id]);
    case 'removeMany':
      return without(places, change.ids);
    case 'rank':
      return rank(places, change.field, change.ids);
  }
}
