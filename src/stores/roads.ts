/** The cache of road estimates. They last ten minutes, so they live in memory. */
import { create } from 'zustand';

import { routeEstimate } from '@/services/routing';
import type { Place, RouteEstimate } from '@/types/place';
import type { Point } from '@/types/position';

import { usePlacesStore } from './places';
import { advanceClock, usePositionStore } from './position';

interface Road {
  estimate: RouteEstimate;
  to: Point;
}

export const useRoadsStore = create<{ roads: ReadonlyMap<string, Road> }>(() => ({ roads: new Map() }));

/** Drops the estimates of places that have moved or gone. */
export function pruneRoads(roads: ReadonlyMap<string, Road> = useRoadsStore.getState().roads): void {
  const places = usePlacesStore.getState().value;
  const kept = [...roads].filter(([placeId, { to }]) =>
    places.some(({ id, lat, lon }) => id === placeId && lat === to.lat && lon === to.lon),
  );
  useRoadsStore.setState({ roads: new Map(kept) });
}

/** Asks the routing service. When it has no answer, the place has no estimate. */
export async function fetchRoad({ id, lat, lon }: Place): Promise<void> {
  const { origin } = usePositionStore.getState();
  if (!origin) return;
  const leg = await routeEstimate(origin, { lat, lon }).catch(() => null);
  const roads = new Map(useRoadsStore.getState().roads);
  if (leg) {
    const estimate = {
      ...leg,
      placeId: id,
      fromLat: origin.lat,
      fromLon: origin.lon,
      fetchedAt: new Date().toISOString(),
    };
    roads.set(id, { estimate, to: { lat, lon } });
  } else {
    roads.delete(id);
  }
  // The estimate must not be younger than the moment at which the screen judges its age.
  advanceClock();
  pruneRoads(roads);
}
