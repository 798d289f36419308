/** Keeps the screen on while this page is in front, and not while another covers it. */
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { holdScreenAwake } from '@/services/screenAwake';
import { useAppStore } from '@/stores/app';

export function useScreenAwake(isWanted: boolean = true): void {
  // A browser drops the lock when its tab is hidden, so it is taken again on return.
  const isInFront = useAppStore((state) => state.isInFront);
  useFocusEffect(
    useCallback(() => (isWanted && isInFront ? holdScreenAwake() : undefined), [isWanted, isInFront]),
  );
}
