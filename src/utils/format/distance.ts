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

/** The number and its unit, for a place that sets them apart. */
export function distanceParts(metres: number, unit: Unit): { amount: string; label: string } {
  const small = SMALL_UNIT[unit];
  const count = Math.round(metres / small.metres);
  if (count < small.perTenth) return { amount: String(count), label: small.label };
  const amount = metres / METRES_PER[unit];
  const tenths = Math.round(amount * 10);
  return { amount: tenths < 1000 ? (tenths / 10).toFixed(1) : String(Math.round(amount)), label: unit };
}

export function formatDistance(metres: number, unit: Unit): string {
  const { amount, label } = distanceParts(metres, unit);
  return `${amount} ${label}`;
}

/** Metres or yards, under 1 km or 1 mi. Null further off. */
export function formatGolf(metres: number, unit: Unit): string | null {
  if (metres >= METRES_PER[unit]) return null;
  return unit === 'km' ? formatShort(metres, unit) : `${Math.round(metres / METRES_PER_FOOT / 3)} yd`;
}

/** The figure that a geocacher needs under 1 km or 1 mi. Null further off, or where it adds nothing. */
export function formatExact(metres: number, unit: Unit): string | null {
  if (metres >= METRES_PER[unit]) return null;
  const forms = new Set([formatGolf(metres, unit), formatShort(metres, unit)]);
  forms.delete(formatDistance(metres, unit));
  return [...forms].join(' · ') || null;
}

/** Rounded down, so that a range is never overstated. A metre's grace keeps a whole number whole. */
export function wholeUnits(metres: number, unit: Unit): number {
  return Math.floor((metres + 1) / METRES_PER[unit]);
}

export function formatRange(metres: number, unit: Unit): string {
  return `${wholeUnits(metres, unit)} ${unit}`;
}
