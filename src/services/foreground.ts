/** Whether the app is in front. A system dialog over it on iOS ("inactive") still counts. */
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/types/position';

/** Calls back at once, and then on each change. */
export function watchForeground(onChange: (isInFront: boolean) => void): Unsubscribe {
  let isInFront = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (isInFront === (state !== 'background')) return;
    isInFront = !isInFront;
    onChange(isInFront);
  });
  onChange(isInFront);
  return () => subscription.remove();
}
