import type { Strings } from '@/i18n';
import type { Place } from '@/types/place';
import { formatAge } from '@/utils/format/time';

/** How long ago the car spot was saved. Null for any other place. */
export function parkedText(place: Place, now: number, { car, time }: Strings): string | null {
  if (!place.isCar) return null;
  const ageMs = now - Date.parse(place.createdAt);
  return car.parked(ageMs < 60_000 ? null : formatAge(ageMs, time));
}
