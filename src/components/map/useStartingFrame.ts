/** Frames the places, or the user when there are none. Fixes after the first do not move it. */
import { useMemo } from 'react';

import { usePositionStore } from '@/stores/position';
import type { Place } from '@/types/place';
import { type Frame, frameAround } from '@/utils/geo/frame';

export function useStartingFrame(places: readonly Place[]): Frame {
  const framesUser = usePositionStore((state) => places.length === 0 && state.from !== null);
  return useMemo(() => {
    const { from } = usePositionStore.getState();
    return frameAround(framesUser && from ? [from] : places);
  }, [places, framesUser]);
}
