/** The main list's places, in the order on screen. */
import { create } from 'zustand';

import type { Place } from '@/types/place';
import type { Point } from '@/types/position';
import type { Order } from '@/types/settings';
import { distanceM } from '@/utils/geo/sphere';
import { countContenders, keepNearestFirst, sortPlaces } from '@/utils/places/order';
import { shownOn, SURFACES } from '@/utils/places/surfaces';

import { usePlacesStore } from './places';
import { usePositionStore } from './position';
import { useSettingsStore } from './settings';

/** After a longer move the old order is no help, and sorting afresh is quicker. */
const JUMP_M = 1000;
/** More rows than a screen holds. Within this move, only the places that could reach them are looked at. */
const TOP_ROWS = 40;
const FRONT_M = 250;
/** A tap is delivered after the finger lifts, and must find the same place in its row. */
const LINGER_MS = 300;

interface ListOrderState {
  /** Every place that the list shows when nothing is searched for. */
  ordered: readonly Place[];
  /** The matches of a search. */
  filter: ReadonlySet<Place> | null;
  places: readonly Place[];
}

export const useListOrderStore = create<ListOrderState>(() => ({ ordered: [], filter: null, places: [] }));

function publish(ordered: readonly Place[], filter: ListOrderState['filter']): void {
  useListOrderStore.setState({
    ordered,
    filter,
    places: filter ? ordered.filter((place) => filter.has(place)) : ordered,
  });
}

/** Null shows all. */
export function filterList(matches: readonly Place[] | null): void {
  publish(useListOrderStore.getState().ordered, matches && new Set(matches));
}

type HoldReason = 'touch' | 'press' | 'drag';

/** Each hold on the order, with the timer that ends it once the finger has lifted. */
const holds = new Map<HoldReason, ReturnType<typeof setTimeout> | undefined>();
let lastInputs: { saved: Place[]; order: Order; from: Point | null } | null = null;
/** Where the whole list was last put in order, and how many places could reach its top from near there. */
let front: { from: Point; count: number } | null = null;
let isScrolled = false;

export function updateListOrder(): void {
  const saved = usePlacesStore.getState().value;
  const order = useSettingsStore.getState().value[SURFACES.main.sort];
  const from = order === 'nearest' ? usePositionStore.getState().origin : null;
  const isSameList = lastInputs?.saved === saved && lastInputs.order === order;
  if (isSameList && (lastInputs?.from === from || holds.size > 0)) return;

  const { ordered: current, filter } = useListOrderStore.getState();
  const movedM = isSameList && from && front ? distanceM(front.from, from) : Infinity;
  const isTopEnough = movedM < FRONT_M && !isScrolled && !filter;
  const places =
    from && movedM < JUMP_M
      ? keepNearestFirst(current, from, isTopEnough ? front!.count : undefined)
      : sortPlaces(shownOn('main', saved), order, SURFACES.main.rank, from);
  if (!isTopEnough) front = from && { from, count: countContenders(places, from, TOP_ROWS, FRONT_M) };
  lastInputs = { saved, order, from };
  if (places !== current) publish(places, filter);
}

/** Rows further down are kept in order on every fix only while they can be seen. */
export function setListScrolled(isPastTop: boolean): void {
  isScrolled = isPastTop;
}

/** Nothing moves under a finger. */
export function holdOrder(reason: HoldReason): void {
  clearTimeout(holds.get(reason));
  holds.set(reason, undefined);
}

/** With no reason named, ends every hold. */
export function releaseOrder(only?: HoldReason): void {
  for (const [reason, timer] of holds) {
    if (timer !== undefined || (only && reason !== only)) continue;
    const release = (): void => {
      holds.delete(reason);
      updateListOrder();
    };
    holds.set(reason, setTimeout(release, LINGER_MS));
  }
}
