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

export const useListOrderStore = create<{ places: readonly Place[] }>(() => ({ places: [] }));

export type Grip = 'touch' | 'press' | 'drag';

const grips = new Set<Grip>();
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
  grips.add(grip);
}

/** With no grip named, lets go of all. */
export function releaseOrder(grip?: Grip): void {
  if (grip) grips.delete(grip);
  else grips.clear();
  updateListOrder();
}
