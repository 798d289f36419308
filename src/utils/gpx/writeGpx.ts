/** Writes places as GPX 1.1. What the standard elements do not give back exactly goes into an extension, as JSON. */
import { escape } from 'html-escaper';

import type { Category, Place } from '@/types/place';

import { readDetails, readPosition } from './waypoint';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Distance Direction Finder" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ddf="urn:distance-direction-finder:gpx:1">
`;

/** Garmin's symbol names, which most programs know. */
const SYMBOLS: Record<Category, string> = {
  home: 'Residence',
  work: 'Building',
  car: 'Car',
  fishing: 'Fishing Area',
  hunting: 'Hunting Area',
  golf: 'Golf Course',
  cache: 'Geocache',
  other: 'Waypoint',
};

/** Control characters and halves of an emoji: XML cannot hold them, even escaped. */
const NOT_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** The schema's decimals have no exponent. */
function decimal(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(9) : String(degrees);
}

function jsonInCdata(value: object): string {
  const unicodeEscape = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return `<![CDATA[${JSON.stringify(value).replace(NOT_XML, unicodeEscape).replace(/>/g, unicodeEscape)}]]>`;
}

function writeWaypoint(place: Place): string {
  const waypoint = {
    lat: decimal(place.lat),
    // The schema's longitudes stop short of 180.
    lon: decimal(place.lon === 180 ? -180 : place.lon),
    name: place.name.replace(NOT_XML, ''),
    desc: place.note?.replace(NOT_XML, ''),
  };
  const position = readPosition(waypoint);
  const { name, note } = readDetails(waypoint);
  const standard: Record<string, unknown> = { ...(typeof position === 'object' && position), name, note };
  const rest = Object.entries(place).filter(([key, value]) => standard[key] !== value);
  const elements = [
    `<time>${new Date(place.createdAt).toISOString()}</time>`,
    `<name>${escape(waypoint.name)}</name>`,
    waypoint.desc && `<desc>${escape(waypoint.desc)}</desc>`,
    `<sym>${SYMBOLS[place.category]}</sym>`,
    `<extensions><ddf:savedPlace>${jsonInCdata(Object.fromEntries(rest))}</ddf:savedPlace></extensions>`,
  ];
  const body = elements.filter(Boolean).join('\n    ');
  return `  <wpt lat="${waypoint.lat}" lon="${waypoint.lon}">\n    ${body}\n  </wpt>\n`;
}

export function writeGpx(places: readonly Place[]): string {
  return `${HEADER}${places.map(writeWaypoint).join('')}</gpx>\n`;
}

/** Named by the local date, so that exports sort in order. */
export function exportFileName(nowMs: number): string {
  const localMs = nowMs - new Date(nowMs).getTimezoneOffset() * 60_000;
  return `places-${new Date(localMs).toISOString().slice(0, 10)}.gpx`;
}
