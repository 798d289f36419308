/** A map's scale bar: the longest round distance that fits. */
import type { Unit } from '@/types/settings';

import { METRES_PER } from './distance';

const SMALL_UNITS = { km: { label: 'm', perLarge: 1000 }, mi: { label: 'ft', perLarge: 5280 } };

export function scaleBar(
  metresPerPx: number,
  maxWidthPx: number,
  unit: Unit,
): { label: string; widthPx: number } {
  const large = (metresPerPx * maxWidthPx) / METRES_PER[unit];
  const { label, perLarge } = large < 1 ? SMALL_UNITS[unit] : { label: unit, perLarge: 1 };
  const most = large * perLarge;
  const power = 10 ** Math.floor(Math.log10(most));
  const round = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { label: `${Number(round.toPrecision(1))} ${label}`, widthPx: (maxWidthPx * round) / most };
}
