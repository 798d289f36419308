/** Frames the places, or the user when there are none. Fixes after the first do not move it. */
import { useMemo } from 'react';

import { usePositionStore } from '@/stores/position';
import type { Place } from '@/types/place';
import { type Frame, frameAround } from '@/utils/geo/frame';

export function useStartingFrame(places: readonly Place[]): Frame {
  const framesUser = usePositionStore((state) => places.length === 0 && state.origin !== null);
  return useMemo(() => {
    const { origin } = usePositionStore.getState();
    return frameAround(framesUser && origin ? [origin] : places);
  }, [places, framesUser]);
}
