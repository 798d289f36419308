/** Addresses that hand a place to a navigation app. */
import type { Place } from '@/types/place';

import { formatDegrees } from '../format/coordinates';

const HALF_AN_EMOJI = /^[\ud800-\udfff]$/;

/** Brackets end a geo: label, and `encodeURIComponent` leaves them alone. It throws on half an emoji. */
function encodeLabel(name: string): string {
  const whole = [...name].filter((character) => !HALF_AN_EMOJI.test(character)).join('');
  return encodeURIComponent(whole).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export function navigationUrl(place: Pick<Place, 'lat' | 'lon' | 'name'>, platform: string): string {
  const pair = `${formatDegrees(place.lat)},${formatDegrees(place.lon)}`;
  return platform === 'android'
    ? `geo:${pair}?q=${pair}(${encodeLabel(place.name)})`
    : `http://maps.apple.com/?daddr=${pair}`;
}
