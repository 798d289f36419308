/** Applies one change to the list of places. */
import type { Place, PlaceChange, RankField } from '@/types/place';

/** One car spot at most. A spot that the user did not agree to replace stays, as an ordinary place. */
export function withOneCar(places: Place[], car: Place): Place[] {
  return places.map((place) => (place.isCar && place.id !== car.id ? { ...place, isCar: false } : place));
}

function add(places: Place[], place: Place, replaces: string | null): Place[] {
  const others = places.filter(({ id }) => id !== replaces && id !== place.id);
  const existing = places.find(({ id }) => id === place.id);
  const rank = (field: RankField): number =>
    existing?.[field] ?? others.reduce((next, other) => Math.max(next, other[field] + 1), 0);
  const added = { ...place, manualOrder: rank('manualOrder'), widgetManualOrder: rank('widgetManualOrder') };
  return [...(place.isCar ? withOneCar(others, place) : others), added];
}

/** The listed places come first, in that order; any others keep their order behind them. */
function rank(places: Place[], field: RankField, ids: string[]): Place[] {
  const listed = new Set(ids);
  const rest = places.filter(({ id }) => !listed.has(id)).sort((a, b) => a[field] - b[field]);
  const ranks = new Map([...ids, ...rest.map(({ id }) => id)].map((id, index) => [id, index]));
  return places.map((place) =>
    place[field] === ranks.get(place.id) ? place : { ...place, [field]: ranks.get(place.id) },
  );
}

export function applyPlaceChange(places: Place[], change: PlaceChange): Place[] {
  switch (change.kind) {
    case 'add':
      return add(places, change.place, change.replaces);
    case 'edit':
      return places.map((place) => (place.id === change.id ? { ...place, ...change.fields } : place));
    case 'remove':
      return places.filter(({ id }) => id !== change.id);
    case 'rank':
      return rank(places, change.field, change.ids);
  }
}
