/** Takes a position to save, for parking and for the Current position tab, with what the user must know of it. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { usePositionStore } from '@/stores/position';
import { type CaptureStore, createCaptureStore } from '@/stores/positionCapture';
import { ask } from '@/stores/question';
import type { Fix } from '@/types/position';
import { isBlocked } from '@/utils/access';
import { formatShort } from '@/utils/format/distance';
import { formatAge } from '@/utils/format/time';
import { POOR_ACCURACY_M } from '@/utils/speed/limits';

import { useSetting, useStrings } from './usePreferences';

export interface CapturedFix {
  fix: Fix;
  /** The user picked the last position, and saw its age in doing so. */
  wasChosen: boolean;
  /** What the user must be told before it is saved; null when there is nothing to tell. */
  ageWarning: string | null;
  accuracyWarning: string | null;
}

export interface PositionCapture {
  isWaiting: boolean;
  /** Null when cancelled, or when there is no position and the user has been told why. */
  take: () => Promise<CapturedFix | null>;
  /** Ends the wait, so that `take` gives the last position. */
  takeLast: () => void;
  cancel: () => void;
}

/** A wait on a `shared` store outlasts the component. Any other ends when its screen is left. */
export function usePositionCapture(shared?: CaptureStore): PositionCapture {
  const strings = useStrings();
  const unit = useSetting('unit');
  const [useCapture] = useState(() => shared ?? createCaptureStore());
  const isWaiting = useCapture((state) => state.isWaiting);
  const { capture, endWait } = useCapture.getState();
  useFocusEffect(useCallback(() => (shared ? undefined : () => endWait('cancel')), [shared, endWait]));

  async function take(): Promise<CapturedFix | null> {
    const captured = await capture();
    if (captured === 'cancelled') return null;
    const { fix, isFresh, wasChosen = false } = captured;
    if (!fix) {
      const { access } = usePositionStore.getState();
      const body = isBlocked(access) ? strings.access[access] : strings.fix.none;
      void ask({ title: strings.fix.noneTitle, body, confirm: strings.common.ok });
      return null;
    }
    const accuracyM = fix.accuracyM ?? 0;
    return {
      fix,
      wasChosen,
      ageWarning: isFresh ? null : strings.fix.old(formatAge(Date.now() - fix.timeMs, strings.time)),
      accuracyWarning: accuracyM > POOR_ACCURACY_M ? strings.fix.poor(formatShort(accuracyM, unit)) : null,
    };
  }

  return { isWaiting, take, takeLast: () => endWait('chosen'), cancel: () => endWait('cancel') };
}
