/** A travel mode's speed: stored in km/h, edited in the chosen unit. */
import { MODE_SPEED_KMH, type Unit } from '@/types/settings';

import { kmhToUnit, unitToKmh } from '../format/speed';

export function formatModeSpeed(kmh: number, unit: Unit): string {
  return String(Math.round(kmhToUnit(kmh, unit) * 10) / 10);
}

/** The speed in km/h, or null. The limits are those shown, so that the figure in the message is accepted. */
export function parseModeSpeed(typed: string, unit: Unit): number | null {
  const text = typed.normalize('NFKC').trim().replace(',', '.');
  if (!/^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(text)) return null;
  const { min, max } = MODE_SPEED_KMH;
  const speed = Number(text);
  if (speed < Number(formatModeSpeed(min, unit)) || speed > Number(formatModeSpeed(max, unit))) return null;
  return Math.min(max, Math.max(min, unitToKmh(speed, unit)));
}
