/** The stored last position. */
import * as v from 'valibot';

import { type Fix, type PositionSnapshot, PositionSnapshotSchema } from '@/types/position';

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
  const { success, output } = v.safeParse(PositionSnapshotSchema, data);
  if (!success) return null;
  const { lat, lon, accuracyM, timestamp } = output;
  return {
    lat,
    lon,
    accuracyM: accuracyM || null,
    speedMps: null,
    courseDeg: null,
    timeMs: Date.parse(timestamp),
  };
}
