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

/** The number on screen. Under 10, a whole one is too coarse for anyone but a driver. */
export function shownSpeed(speedMps: number, unit: Unit, mode: TravelMode): number {
  const speed = mpsToUnit(speedMps, unit);
  return mode !== 'car' && speed < 10 ? Math.round(speed * 10) / 10 : Math.round(speed);
}

export function formatSpeed(speedMps: number | null, unit: Unit, mode: TravelMode): string {
  if (speedMps === null) return UNKNOWN;
  const speed = shownSpeed(speedMps, unit, mode);
  return speed.toFixed(mode !== 'car' && speed < 10 ? 1 : 0);
}
