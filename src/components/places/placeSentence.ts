import type { Strings } from '@/i18n';
import type { Place } from '@/types/place';
import type { PlaceMetrics } from '@/utils/places/metrics';
import { UNKNOWN } from '@/utils/format/speed';

type SpokenMetrics = Pick<
  PlaceMetrics,
  'distance' | 'golfDistance' | 'direction' | 'eta' | 'arrival' | 'isApproximate'
> & { isOld: boolean };

/** What a screen reader says of a row or the card. `extras` follow the metrics. */
export function placeSentence(
  place: Place,
  { distance, golfDistance, direction, eta, arrival, isApproximate, isOld }: SpokenMetrics,
  extras: (string | null | false)[],
  { list, spokenDirection }: Strings,
): string {
  const metrics = [
    golfDistance ?? distance,
    direction !== UNKNOWN && spokenDirection(direction),
    eta,
    arrival && list.arriving(arrival),
    isApproximate && list.approximate,
    isOld && list.oldPosition,
  ];
  return [place.name, ...(distance === UNKNOWN ? [list.noDistance] : metrics), ...extras]
    .filter(Boolean)
    .join(', ');
}
