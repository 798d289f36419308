/** Gets a position that is fit to be saved. */
import type { Fix } from '@/types/position';
import { freshFix } from '@/utils/speed/signal';

import { usePositionStore } from './position';
import { restartWatch } from './tracker';

const WAIT_MS = 15_000;

export function currentFreshFix(): Fix | null {
  return freshFix(usePositionStore.getState().trip, Date.now());
}

/** Null when none comes in time, or on abort. */
export function awaitFreshFix(signal: AbortSignal): Promise<Fix | null> {
  restartWatch();
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      stopListening();
      resolve(signal.aborted ? null : currentFreshFix());
    };
    const timer = setTimeout(finish, WAIT_MS);
    const stopListening = usePositionStore.subscribe(() => currentFreshFix() && finish());
    signal.addEventListener('abort', finish);
  });
}
