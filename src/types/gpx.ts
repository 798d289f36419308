/** What a GPX file holds, and what importing it would do. */
import type { Place } from './place';

/** A waypoint's text, as the file has it. */
export interface Waypoint {
  lat?: string;
  lon?: string;
  name?: string;
  desc?: string;
  cmt?: string;
  urlname?: string;
  sym?: string;
  type?: string;
  /** A geocache's title, from Groundspeak's extension. */
  cacheName?: string;
  /** The rest of a place as JSON, from this app's extension. */
  savedPlace?: string;
}

export interface GpxCounts {
  waypoints: number;
  routes: number;
  tracks: number;
}

/** Why a whole file is refused. */
export type ImportProblem =
  | { kind: 'tooLarge' | 'empty' | 'zip' | 'kml' | 'notGpx' | 'cutShort' | 'tooMuchText' | 'unreadable' }
  | { kind: 'unknownEncoding' | 'wrongEncoding'; encoding: string }
  | { kind: 'malformed'; line: number }
  | { kind: 'tooManyPlaces'; room: number };

/** What the preview says of single waypoints, in its order: first those left out, then those changed. */
export const REMARKS = [
  'alreadySaved',
  'repeated',
  'noPosition',
  'badPosition',
  'nameShortened',
  'noteShortened',
  'detailsLost',
  'secondCar',
] as const;
export type Remark = (typeof REMARKS)[number];

export interface ImportPlan extends GpxCounts {
  places: Place[];
  /** How many waypoints each remark is about, and the names of the first few. */
  remarks: Partial<Record<Remark, { count: number; names: string[] }>>;
}

export interface PickedFile {
  name: string;
  /** Some of Android's document providers do not give it. */
  sizeBytes: number | undefined;
  read: () => Promise<Uint8Array>;
  /** Removes any copy that picking the file made. */
  release: () => void;
}
