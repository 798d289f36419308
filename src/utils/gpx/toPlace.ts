/** Turns one waypoint into a place that keeps the app's rules. */
import * as v from 'valibot';

import type { Remark, Waypoint } from '@/types/gpx';
import { type Place, PlaceSchema } from '@/types/place';
import type { Point } from '@/types/position';

import { formatPoint } from '../format/coordinates';
import { createPlace } from '../places/createPlace';
import { NAME_LIMIT, NOTE_LIMIT } from '../places/details';
import { readDetails, readPosition } from './waypoint';

interface Candidate {
  place: Place;
  /** Whether the file gave the place's id, as this app's own files do. */
  hasOwnId: boolean;
  hasOwnName: boolean;
  changes: Remark[];
}

interface LeftOut {
  name: string;
  reason: Remark;
}

const SavedFields = v.pipe(v.string(), v.parseJson(), v.partial(PlaceSchema));

/** A waypoint gets the same id on each import, so it is known again after it has been renamed or moved here. */
export function derivedId({ lat, lon }: Point, name: string): string {
  let high = Math.imul(Math.round(lat * 1e6), 0x9e3779b1);
  let low = Math.imul(Math.round(lon * 1e6) ^ high, 0x85ebca6b);
  for (let i = 0; i < name.length; i += 1) {
    high = Math.imul(high ^ (low >>> 13) ^ name.charCodeAt(i), 0x5bd1e995);
    low = Math.imul(low ^ (high >>> 15), 0x01000193);
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}

function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const characters = [...text.slice(0, 2 * limit + 1)];
  if (characters.length <= limit) return text;
  const kept = characters.slice(0, limit - 1).join('');
  return `${kept.replace(/[\s\u200d]+$/, '')}…`;
}

/** The fields of this app's extension that the schema accepts, and whether that is all of them. */
function readSavedFields(json: string): { fields: Partial<Place>; isWhole: boolean } {
  const { success, output, issues = [] } = v.safeParse(SavedFields, json);
  if (success) return { fields: output, isWhole: true };
  const refused = new Set(issues.map(({ path }) => path?.[0].key));
  const accepted = refused.has(undefined) ? [] : Object.entries(output as object);
  return { fields: Object.fromEntries(accepted.filter(([key]) => !refused.has(key))), isWhole: false };
}

/** `rank` is its position in both manual orders, unless the file gives those. */
export function toPlace(waypoint: Waypoint, rank: number, nowIso: string): Candidate | LeftOut {
  const details = readDetails(waypoint);
  const saved = waypoint.savedPlace === undefined ? null : readSavedFields(waypoint.savedPlace);
  const { lat, lon, id, name = details.name, note = details.note } = saved?.fields ?? {};
  const position = lat !== undefined && lon !== undefined ? { lat, lon } : readPosition(waypoint);
  const shortName = shorten(name, NAME_LIMIT);
  if (typeof position === 'string') return { name: shortName, reason: position };

  const wholeNote = shortName === name ? note : [name, note].filter(Boolean).join('\n');
  const shortNote = wholeNote && shorten(wholeNote, NOTE_LIMIT);
  const changes: Remark[] = [];
  if (shortName !== name) changes.push('nameShortened');
  if (shortNote !== wholeNote) changes.push('noteShortened');
  if (saved?.isWhole === false) changes.push('detailsLost');

  const place = createPlace({
    id: id ?? derivedId(position, name),
    name,
    lat: position.lat,
    lon: position.lon,
    category: details.category,
    showOnWidget: false,
    manualOrder: rank,
    widgetManualOrder: rank,
    createdAt: nowIso,
  });
  Object.assign(place, saved?.fields, { name: shortName || formatPoint(position), note: shortNote });
  return { place, hasOwnId: id !== undefined, hasOwnName: details.hasOwnName, changes };
}
