/** What the standard elements of a waypoint mean as a place. */
import type { Waypoint } from '@/types/gpx';
import type { Place } from '@/types/place';
import type { Point } from '@/types/position';

import { cleanName, cleanNote } from '../places/details';

/** Some programs write their locale's decimal comma. No coordinate is large enough for it to group thousands. */
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Geocaching programs write 0, 0 or a millionth beside it for a stage whose position is not known yet. */
const NO_POSITION_DEG = 1e-5;

function readDegrees(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function readPosition(waypoint: Waypoint): Point | 'noPosition' | 'badPosition' {
  const [latText, lonText] = [waypoint.lat?.trim() ?? '', waypoint.lon?.trim() ?? ''];
  if (latText === '' && lonText === '') return 'noPosition';
  const [lat, lon] = [readDegrees(latText), readDegrees(lonText)];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return 'badPosition';
  return Math.abs(lat) < NO_POSITION_DEG && Math.abs(lon) < NO_POSITION_DEG ? 'noPosition' : { lat, lon };
}

interface WaypointDetails extends Pick<Place, 'name' | 'note' | 'category'> {
  /** False when the name stands in from a description, or is empty. */
  hasOwnName: boolean;
}

/** Text from web pages has no-break spaces, which would make a saved place look new. */
const plainSpaces = (text: string): string => text.replace(/\u00a0/g, ' ');
const nameIn = (text: string | undefined): string => (text ? cleanName(plainSpaces(text)) : '');
const noteIn = (text: string | undefined): string | null => (text ? cleanNote(plainSpaces(text)) : null);

/** A geocache's `name` is its code, which goes to the note. Texts are whole, whatever their length. */
export function readDetails({ name, desc, cmt, urlname, sym, type, cacheName }: Waypoint): WaypointDetails {
  const isCache = cacheName !== undefined || /^\s*geocache/im.test(`${sym}\n${type}`);
  const title = isCache ? nameIn(cacheName) || nameIn(urlname) : '';
  const ownName = title || nameIn(name);
  const shownName = ownName || nameIn(desc) || nameIn(cmt) || nameIn(urlname);
  const texts = new Set([title && noteIn(name), noteIn(desc), noteIn(cmt)]);
  return {
    name: shownName,
    note: [...texts].filter((text) => text && text !== shownName).join('\n') || null,
    category: isCache ? 'cache' : 'other',
    hasOwnName: ownName !== '',
  };
}
