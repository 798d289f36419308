/** The stored last position. */
import * as v from 'valibot';

import type { Fix, PositionSnapshot } from '@/types/position';

import { Latitude, Longitude, Moment } from './fields';

const StoredSnapshot = v.object({ lat: Latitude, lon: Longitude, accuracyM: v.number(), timestamp: Moment });

export function toSnapshot({ lat, lon, accuracyM, speedMs, courseDeg, at }: Fix): PositionSnapshot {
  return {
    lat,
    lon,
    accuracyM: accuracyM ?? 0,
    speedMs,
    headingDeg: courseDeg,
    timestamp: new Date(at).toISOString(),
  };
}

/** A stored position never gives a speed or a course. */
export function fromSnapshot(data: unknown): Fix | null {
  if (!v.is(StoredSnapshot, data)) return null;
  const { lat, lon, accuracyM, timestamp } = data;
  return {
    lat,
    lon,
    accuracyM: accuracyM || null,
    speedMs: null,
    courseDeg: null,
    at: Date.parse(timestamp),
  };
}
