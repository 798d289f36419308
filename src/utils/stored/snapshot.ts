/** The stored last position. */
import * as v from 'valibot';

import type { Fix, PositionSnapshot } from '@/types/position';

import { Latitude, Longitude, Moment } from './fields';

const StoredSnapshot = v.object({ lat: Latitude, lon: Longitude, accuracyM: v.number(), timestamp: Moment });

export function toSnapshot({ lat, lon, accuracyM, speedMps, courseDeg, timeMs }: Fix): PositionSnapshot {
  return {
    lat,
    lon,
    accuracyM: accuracyM ?? 0,
    speedMs: speedMps,
    headingDeg: courseDeg,
    timestamp: new Date(timeMs).toISOString(),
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
    speedMps: null,
    courseDeg: null,
    timeMs: Date.parse(timestamp),
  };
}
