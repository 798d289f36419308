/** Road distance and time. The app has no routing vendor, so there is never an estimate. */
import type { RoadLeg } from '@/types/place';
import type { Point } from '@/types/position';

export async function routeEstimate(_from: Point, _to: Point): Promise<RoadLeg | null> {
  return null;
}
