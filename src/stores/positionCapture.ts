/** Gets a position to save: a fresh one if it comes in time, otherwise the last. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { Fix } from '@/types/position';
import { isBlocked } from '@/utils/access';
import { freshFix } from '@/utils/speed/signal';

import { useAppStore } from './app';
import { usePositionStore } from './position';
import { restartWatch } from './tracker';

const WAIT_MS = 15_000;

export type Captured = { fix: Fix | null; isFresh: boolean; wasChosen?: boolean } | 'cancelled';

export interface CaptureState {
  isWaiting: boolean;
  capture: () => Promise<Captured>;
  /** Ends a wait: with the last position by the user's choice, with the best that there is, or with nothing. */
  endWait: (how: 'chosen' | 'best' | 'cancel') => void;
}

export type CaptureStore = UseBoundStore<StoreApi<CaptureState>>;

function bestPosition(): Exclude<Captured, 'cancelled'> {
  const { trip, origin } = usePositionStore.getState();
  const fresh = freshFix(trip, Date.now());
  return { fix: fresh ?? origin, isFresh: fresh !== null };
}

export function createCaptureStore(): CaptureStore {
  let endWait: CaptureState['endWait'] | null = null;
  return create<CaptureState>((set) => ({
    isWaiting: false,
    endWait: (how) => endWait?.(how),

    async capture() {
      endWait?.('cancel');
      if (bestPosition().isFresh || isBlocked(usePositionStore.getState().access)) return bestPosition();
      set({ isWaiting: true });
      restartWatch();
      return new Promise((resolve) => {
        const timer = setTimeout(() => endWait?.('best'), WAIT_MS);
        const stops = [
          usePositionStore.subscribe(() => bestPosition().isFresh && endWait?.('best')),
          // The first fix after a return to the app may be from somewhere else.
          useAppStore.subscribe(({ isInFront }) => isInFront || endWait?.('best')),
        ];
        endWait = (how) => {
          endWait = null;
          clearTimeout(timer);
          stops.forEach((stop) => stop());
          set({ isWaiting: false });
          resolve(how === 'cancel' ? 'cancelled' : { ...bestPosition(), wasChosen: how === 'chosen' });
        };
      });
    },
  }));
}
