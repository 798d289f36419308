/** Positions and places that the tests and the benchmark share. */
import type { Place } from '../../src/types/place';
import type { Point } from '../../src/types/position';
import { createPlace } from '../../src/utils/places/createPlace';

export const LOUVRE = { lat: 48.8606, lon: 2.3376 };
export const EIFFEL = { lat: 48.8584, lon: 2.2945 };
export const AWKWARD_NAME = "Bob's (old) café & <b>bar</b> #2 🚗";

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

export function offset(from: Point, northM: number, eastM = 0): Point {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: from.lon + eastM / METRES_PER_DEGREE / Math.cos((from.lat * Math.PI) / 180),
  };
}

export function place(name: string, at: Point = EIFFEL, fields: Partial<Place> = {}): Place {
  const id = name.toLowerCase().replace(/\W+/g, '-');
  return createPlace({ id, name, ...at, createdAt: '2027-01-01T10:00:00.000Z', ...fields });
}

export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271 + 11) % 2_147_483_647) / 2_147_483_647;
}

/** Places scattered within `radiusM` of the Louvre. The same seed gives the same places. */
export function scatter(count: number, seed = 1, radiusM = 50_000): Place[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const at = offset(LOUVRE, (2 * random() - 1) * radiusM, (2 * random() - 1) * radiusM);
    const name = `${['Lake', 'Hole', 'Café', 'Stand', 'Cache'][Math.floor(random() * 5)]} ${Math.floor(random() * 1e5)}`;
    return place(name, at, { id: `p${index}`, manualOrder: index, widgetManualOrder: index });
  });
}

export const serialized = (data: unknown, version = 1) => JSON.stringify({ version, data });

export interface Saved {
  places?: Place[];
  settings?: object;
  position?: object;
  /** Exact text, by key. */
  raw?: Record<string, string>;
}

/** Format 1 storage. The unit is km unless the settings say otherwise. */
export function storageOf({ places, settings, position, raw }: Saved): Record<string, string> {
  return {
    'ddf.settings': serialized({ unit: 'km', ...settings }),
    ...(places && { 'ddf.places': serialized(places) }),
    ...(position && { 'ddf.position': serialized(position) }),
    ...raw,
  };
}

export function snapshotAt(at: Point, time: number) {
  return { ...at, accuracyM: 5, speedMs: 20, headingDeg: 90, timestamp: new Date(time).toISOString() };
}

/** A destination with a deadline in three hours, and 100 km of range. */
export function plannedDrive(placeId: string, now = Date.now()): Saved {
  const deadline = { placeId, timeMs: now + 3 * 3_600_000, hasLeft: true };
  const range = { leftM: 100_000, setAtMs: now, unseenS: 0, countedTo: null };
  return { settings: { destinationId: placeId }, raw: { 'ddf.journey': serialized({ deadline, range }) } };
}
