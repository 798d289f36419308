/** The main list's places, in the order on screen. */
import { create } from 'zustand';

import type { Place } from '@/types/place';
import type { Point } from '@/types/position';
import type { Order } from '@/types/settings';
import { distanceM } from '@/utils/geo/sphere';
import { keepNearestFirst, sortPlaces } from '@/utils/places/order';

import { usePlacesStore } from './places';
import { usePositionStore } from './position';
import { useSettingsStore } from './settings';

/** After a longer move the old order is no help, and sorting afresh is quicker. */
const JUMP_M = 1000;
/** A tap is delivered after the finger lifts, and must find the same place in its row. */
const LINGER_MS = 300;

export const useListOrderStore = create<{ places: readonly Place[] }>(() => ({ places: [] }));

type Grip = 'touch' | 'press' | 'drag';

/** Each hold on the order, with the timer that ends it once the finger has lifted. */
const grips = new Map<Grip, ReturnType<typeof setTimeout> | undefined>();
let basis: { saved: Place[]; order: Order; from: Point | null } | null = null;

export function updateListOrder(): void {
  const saved = usePlacesStore.getState().value;
  const order = useSettingsStore.getState().value.mainSort;
  const from = order === 'nearest' ? usePositionStore.getState().from : null;
  const isSameList = basis?.saved === saved && basis.order === order;
  if (isSameList && (basis?.from === from || grips.size > 0)) return;

  const current = useListOrderStore.getState().places;
  const isShortMove = isSameList && from && basis?.from && distanceM(basis.from, from) < JUMP_M;
  const places = isShortMove
    ? keepNearestFirst(current, from)
    : sortPlaces(
        saved.filter(({ showOnMain }) => showOnMain),
        order,
        'manualOrder',
        from,
      );
  basis = { saved, order, from };
  if (places !== current) useListOrderStore.setState({ places });
}

/** Nothing moves under a finger. */
export function holdOrder(grip: Grip): void {
  clearTimeout(grips.get(grip));
  grips.set(grip, undefined);
}

/** With no grip named, lets go of all. */
export function releaseOrder(only?: Grip): void {
  for (const [grip, timer] of grips) {
    if (timer !== undefined || (only && grip !== only)) continue;
    const letGo = (): void => {
      grips.delete(grip);
      updateListOrder();
    };
    grips.set(grip, setTimeout(letGo, LINGER_MS));
  }
}
