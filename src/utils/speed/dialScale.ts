/** The dial's scale: eight equal steps of a round size. */
import type { TravelMode, Unit } from '@/types/settings';

export const DIAL_STEPS = 8;

const STEP_SIZES = [1, 2, 5, 10, 15, 20, 30, 40, 50, 100, 150, 250];

const USUAL_STEP: Record<Unit, Record<TravelMode, number>> = {
  km: { car: 20, bike: 5, hike: 1, walk: 1 },
  mi: { car: 15, bike: 5, hike: 1, walk: 1 },
};

/** The top of the scale. It follows the session's maximum, so it does not flap with the live speed. */
export function dialTop(maximum: number, unit: Unit, mode: TravelMode): number {
  const needed = Math.max(USUAL_STEP[unit][mode], maximum / DIAL_STEPS);
  return DIAL_STEPS * (STEP_SIZES.find((size) => size >= needed) ?? Math.ceil(needed));
}
