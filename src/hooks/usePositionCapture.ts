/** Takes a position to save, for parking and for the Current position tab. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { awaitFreshFix, currentFreshFix } from '@/stores/freshFix';
import { usePositionStore } from '@/stores/position';
import { ask } from '@/stores/question';
import type { Fix } from '@/types/position';
import { formatShort } from '@/utils/format/distance';
import { formatAge } from '@/utils/format/time';
import { POOR_ACCURACY_M } from '@/utils/speed/limits';
import { isBlocked } from '@/utils/access';

import { useSetting, useStrings } from './usePreferences';

interface CapturedFix {
  fix: Fix;
  /** What the user must be told before it is saved; null when there is nothing to tell. */
  ageWarning: string | null;
  accuracyWarning: string | null;
}

interface PositionCapture {
  isWaiting: boolean;
  /** Null when cancelled, or when there is no position and the user has been told why. */
  take: () => Promise<CapturedFix | null>;
  cancel: () => void;
}

export function usePositionCapture(): PositionCapture {
  const strings = useStrings();
  const unit = useSetting('unit');
  const [isWaiting, setWaiting] = useState(false);
  const wait = useRef<AbortController | null>(null);
  const cancel = useCallback(() => wait.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function take(): Promise<CapturedFix | null> {
    cancel();
    let fresh = currentFreshFix();
    const barred = (): 'denied' | 'off' | null => {
      const { access } = usePositionStore.getState();
      return isBlocked(access) ? access : null;
    };
    if (!fresh && !barred()) {
      const controller = (wait.current = new AbortController());
      setWaiting(true);
      fresh = await awaitFreshFix(controller.signal);
      setWaiting(wait.current !== controller);
      if (controller.signal.aborted) return null;
    }

    const fix = fresh ?? usePositionStore.getState().origin;
    if (!fix) {
      const reason = barred();
      const body = reason ? strings.access[reason] : strings.fix.none;
      void ask({ title: strings.fix.noneTitle, body, confirm: strings.common.ok });
      return null;
    }
    const accuracyM = fix.accuracyM ?? 0;
    return {
      fix,
      ageWarning: fresh ? null : strings.fix.old(formatAge(Date.now() - fix.timeMs, strings.time)),
      accuracyWarning: accuracyM > POOR_ACCURACY_M ? strings.fix.poor(formatShort(accuracyM, unit)) : null,
    };
  }

  return { isWaiting, take, cancel };
}
