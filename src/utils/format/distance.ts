/** Distances as text. Every form rounds first and then picks its unit, so 99.6 m is never `100 m`. */
import type { Unit } from '@/types/settings';

export const METRES_PER: Record<Unit, number> = { km: 1000, mi: 1609.344 };
const METRES_PER_FOOT = 0.3048;

const SMALL_UNIT: Record<Unit, { label: string; metres: number; perTenth: number }> = {
  km: { label: 'm', metres: 1, perTenth: 100 },
  mi: { label: 'ft', metres: METRES_PER_FOOT, perTenth: 528 },
};

/** Whole metres or feet, however long. */
export function formatShort(metres: number, unit: Unit): string {
  return `${Math.round(metres / SMALL_UNIT[unit].metres)} ${SMALL_UNIT[unit].label}`;
}

export function formatDistance(metres: number, unit: Unit): string {
  if (Math.round(metres / SMALL_UNIT[unit].metres) < SMALL_UNIT[unit].perTenth)
    return formatShort(metres, unit);
  const amount = metres / METRES_PER[unit];
  const tenths = Math.round(amount * 10);
  return `${tenths < 1000 ? (tenths / 10).toFixed(1) : Math.round(amount)} ${unit}`;
}

/** The figure that a golfer or geocacher needs under 1 km or 1 mi. Null further off, or where it adds nothing. */
export function formatExact(metres: number, unit: Unit): string | null {
  if (metres >= METRES_PER[unit]) return null;
  const short = formatShort(metres, unit);
  const parts = short === formatDistance(metres, unit) ? [] : [short];
  if (unit === 'mi') parts.unshift(`${Math.round(metres / METRES_PER_FOOT / 3)} yd`);
  return parts.join(' · ') || null;
}
