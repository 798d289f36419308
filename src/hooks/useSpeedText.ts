/** One of the trip's speeds, as the digits to show. */
import { usePositionStore } from '@/stores/position';
import { formatSpeed } from '@/utils/format/speed';
import { useWarningStore } from '@/stores/speedWarning';

import { useSetting } from './usePreferences';

export function useSpeedText(which: 'speedMps' | 'maxMps' | 'averageMps'): string {
  const unit = useSetting('unit');
  const mode = useSetting('travelMode');
  return usePositionStore((state) => formatSpeed(state.reading[which], unit, mode));
}

export function useIsOverLimit(): boolean {
  return useWarningStore((warning) => warning.isOver);
}
