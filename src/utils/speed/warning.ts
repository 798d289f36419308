/** The speed warning. It judges the digits on screen, so 50 never warns at a limit of 50. */
import type { Settings } from '@/types/settings';

import { kmhToUnit, shownSpeed } from '../format/speed';

/** To warn again, speed must first fall this far below the limit: more than a cruising foot wavers. */
const REARM_SHARE = 0.95;

export interface Warning {
  isOver: boolean;
  /** True from a crossing until speed is clearly under the limit again. */
  hasFired: boolean;
}

export const NO_WARNING: Warning = { isOver: false, hasFired: false };

/** The limit as the whole number that the user sees, or null when the warning is off. */
export function shownLimit({ warnAboveKmh, unit }: Settings): number | null {
  return warnAboveKmh === null ? null : Math.max(1, Math.round(kmhToUnit(warnAboveKmh, unit)));
}

export function advanceWarning(warning: Warning, speedMps: number | null, settings: Settings): Warning {
  const limit = shownLimit(settings);
  if (limit === null) return NO_WARNING;
  if (speedMps === null) return { isOver: false, hasFired: warning.hasFired };
  const speed = shownSpeed(speedMps, settings.unit, settings.travelMode);
  const isOver = speed > limit;
  return { isOver, hasFired: isOver || (warning.hasFired && speed >= limit * REARM_SHARE) };
}
