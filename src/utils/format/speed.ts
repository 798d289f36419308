/** Speeds in the chosen unit: converted first, rounded last. */
import type { TravelMode, Unit } from '@/types/settings';

import { METRES_PER } from './distance';

/** Shown wherever a figure is unknown. */
export const UNKNOWN = '--';

export const SPEED_LABEL: Record<Unit, string> = { km: 'km/h', mi: 'mph' };

function mpsToUnit(speedMps: number, unit: Unit): number {
  return (speedMps * 3600) / METRES_PER[unit];
}

export function kmhToUnit(kmh: number, unit: Unit): number {
  return (kmh * 1000) / METRES_PER[unit];
}

export function unitToKmh(speed: number, unit: Unit): number {
  return (speed * METRES_PER[unit]) / 1000;
}

/** Under 10, a whole number is too coarse for anyone but a driver. */
export function formatSpeed(speedMps: number | null, unit: Unit, mode: TravelMode): string {
  if (speedMps === null) return UNKNOWN;
  const speed = mpsToUnit(speedMps, unit);
  const tenths = Math.round(speed * 10);
  return mode !== 'car' && tenths < 100 ? (tenths / 10).toFixed(1) : String(Math.round(speed));
}
