/** What a map frames: the places and the user. The user's point moves only in steps, so that few fixes redraw it. */
import { useEffect, useMemo, useState } from 'react';

import { type PositionState, usePositionStore } from '@/stores/position';
import type { Point } from '@/types/position';
import { distancesFrom } from '@/utils/geo/sphere';

/** Of the way to the furthest place. It is less than a map's margin, so the user stays in view. */
const STEP_SHARE = 0.1;
const MIN_STEP_M = 20;

export function useFramedPoints(places: readonly Point[]): readonly Point[] {
  const [user, setUser] = useState<Point | null>(() => usePositionStore.getState().origin);

  useEffect(() => {
    const fromUser = user && distancesFrom(user);
    const stepM = fromUser ? Math.max(MIN_STEP_M, ...places.map((place) => STEP_SHARE * fromUser(place))) : 0;
    function check({ origin }: PositionState): void {
      if (origin && (!fromUser || fromUser(origin) > stepM)) setUser(origin);
    }
    check(usePositionStore.getState());
    return usePositionStore.subscribe(check);
  }, [places, user]);

  return useMemo(() => (user ? [...places, user] : places), [places, user]);
}
