/** Addresses that hand a place to another app. */
import type { Place } from '@/types/place';

import { formatDegrees, formatPoint } from '../format/coordinates';

const HALF_AN_EMOJI = /^[\ud800-\udfff]$/;

/** Brackets end a geo: label, and `encodeURIComponent` leaves them alone. It throws on half an emoji. */
function encodeLabel(name: string): string {
  const whole = [...name].filter((character) => !HALF_AN_EMOJI.test(character)).join('');
  return encodeURIComponent(whole).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

type NamedPoint = Pick<Place, 'lat' | 'lon' | 'name'>;

const pairOf = ({ lat, lon }: NamedPoint): string => `${formatDegrees(lat)},${formatDegrees(lon)}`;

export function navigationUrl(place: NamedPoint, platform: string): string {
  const pair = pairOf(place);
  return platform === 'android'
    ? `geo:${pair}?q=${pair}(${encodeLabel(place.name)})`
    : `http://maps.apple.com/?daddr=${pair}`;
}

/** The name, the coordinates and a web link, since messaging apps do not open `geo:`. The form reads it back. */
export function shareText(place: NamedPoint, platform: string): string {
  const link =
    platform === 'ios'
      ? `https://maps.apple.com/?ll=${pairOf(place)}&q=${encodeLabel(place.name)}`
      : `https://www.google.com/maps/search/?api=1&query=${pairOf(place)}`;
  return [place.name, formatPoint(place), link].join('\n');
}
