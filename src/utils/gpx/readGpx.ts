/** Reads the waypoints of GPX 1.0 or 1.1. It builds no tree, so tracks and logs take no memory. */
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

import type { GpxCounts, Waypoint } from '@/types/gpx';

import { ImportError } from './importError';

const CHUNK_LENGTH = 64 * 1024;
/** Far more than a place can hold. The rest of a longer text is dropped as it is read. */
const MAX_FIELD_LENGTH = 20_000;

/** Each field, by the local names of its parent and itself. Logs and travel bugs have names of their own. */
const FIELDS = new Map<string, Map<string, keyof Waypoint>>([
  ['wpt', new Map((['name', 'desc', 'cmt', 'urlname', 'sym', 'type'] as const).map((key) => [key, key]))],
  ['cache', new Map([['name', 'cacheName']])],
  ['extensions', new Map([['savedPlace', 'savedPlace']])],
]);

const localName = (tag: string): string => tag.slice(tag.indexOf(':') + 1);
const ignore = (): void => {};

/** Yields the share of the text read so far. Throws an `ImportError`. Declared entities are left as written. */
export function* readGpx(
  text: string,
  onWaypoint: (waypoint: Waypoint) => void,
): Generator<number, GpxCounts> {
  const counts = { waypoints: 0, routes: 0, tracks: 0 };
  const openTags: string[] = [];
  let hasRoot = false;
  let waypoint: Waypoint | null = null;
  let waypointDepth = 0;
  /** The field that text now goes to: an attribute or an element of the waypoint. */
  let field: keyof Waypoint | undefined;
  let fieldDepth = 0;

  function malformed(index: number): ImportError {
    return new ImportError({ kind: 'malformed', line: text.slice(0, index).split('\n').length });
  }

  function beginField(key: keyof Waypoint | undefined): void {
    if (!waypoint || !key || key in waypoint) return;
    waypoint[key] = '';
    field = key;
    fieldDepth = openTags.length;
  }

  function addToField(part: string): void {
    if (waypoint && field) waypoint[field] += part.slice(0, MAX_FIELD_LENGTH - waypoint[field]!.length);
  }

  function openTag(start: number, end: number): void {
    const tag = text.slice(start, end);
    const depth = openTags.push(tag);
    const name = localName(tag);
    if (depth === 1) {
      if (name !== 'gpx') throw new ImportError({ kind: name === 'kml' ? 'kml' : 'notGpx' });
      hasRoot = true;
    } else if (name === 'wpt') {
      if (waypoint) throw malformed(start);
      waypoint = {};
      waypointDepth = depth;
    } else if (waypoint && !field) beginField(FIELDS.get(localName(openTags[depth - 2]))?.get(name));
    else if (depth === 2 && name === 'rte') counts.routes += 1;
    else if (depth === 2 && name === 'trk') counts.tracks += 1;
  }

  function closeTag(): void {
    if (openTags.length === fieldDepth) field = undefined;
    if (waypoint && openTags.length === waypointDepth) {
      counts.waypoints += 1;
      onWaypoint(waypoint);
      waypoint = null;
    }
    openTags.pop();
  }

  const addText = (start: number, end: number): void => field && addToField(text.slice(start, end));
  const addEntity = (codePoint: number): void => field && addToField(String.fromCodePoint(codePoint));
  const isInWaypointTag = (): boolean => openTags.length === waypointDepth;
  const callbacks: TokenizerCallbacks = {
    onopentagname: openTag,
    onattribname(start, end) {
      const name = text.slice(start, end);
      if (isInWaypointTag() && (name === 'lat' || name === 'lon')) beginField(name);
    },
    onattribdata: (start, end) => isInWaypointTag() && addText(start, end),
    onattribentity: (codePoint) => isInWaypointTag() && addEntity(codePoint),
    onattribend() {
      if (isInWaypointTag()) field = undefined;
    },
    ontext: addText,
    ontextentity: addEntity,
    oncdata: (start, end, markerLength) => addText(start, end - markerLength),
    onselfclosingtag: closeTag,
    onclosetag(start, end) {
      if (text.slice(start, end) !== openTags[openTags.length - 1]) throw malformed(start);
      closeTag();
    },
    onopentagend: ignore,
    oncomment: ignore,
    ondeclaration: ignore,
    onprocessinginstruction: ignore,
    onend: ignore,
  };

  // A long file need not be read to its end to see that it has none.
  if (text.length > CHUNK_LENGTH && !/gpx\s*>/.test(text.slice(-CHUNK_LENGTH)))
    throw new ImportError({ kind: 'cutShort' });
  const tokenizer = new Tokenizer({ xmlMode: true }, callbacks);
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    if (start > 0) yield start / text.length;
    tokenizer.write(text.slice(start, start + CHUNK_LENGTH));
  }
  if (!hasRoot || openTags.length > 0) throw new ImportError({ kind: 'cutShort' });
  return counts;
}
