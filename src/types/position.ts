/** Positions, from what the device reports to what the app trusts. */
import * as v from 'valibot';

import { Latitude, Longitude, Moment } from './fields';

export interface Point {
  lat: number;
  lon: number;
}

/** A fix as expo-location and browsers report it, sentinels included. */
export interface RawFix {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    heading: number | null;
  };
}

/** A cleaned fix. Null means unknown. `timeMs` is when it was taken, in epoch ms on the device's clock. */
export interface Fix extends Point {
  accuracyM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  timeMs: number;
}

/** The stored last position. An `accuracyM` of 0 means unknown. */
export const PositionSnapshotSchema = v.object({
  lat: Latitude,
  lon: Longitude,
  accuracyM: v.number(),
  speedMs: v.fallback(v.nullable(v.number()), null),
  headingDeg: v.fallback(v.nullable(v.number()), null),
  timestamp: Moment,
});
export type PositionSnapshot = v.InferOutput<typeof PositionSnapshotSchema>;

export type Access = 'granted' | 'approximate' | 'denied' | 'off';

/** Where the top of the screen points. */
export interface Heading {
  degrees: number;
  isMagnetic: boolean;
  needsCalibration: boolean;
}

export type Unsubscribe = () => void;
