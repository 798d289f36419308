/** The range as it counts down. It is stored sparingly: after a kill, the straight line from there makes up the rest. */
import { create } from 'zustand';

import type { Range } from '@/types/journey';
import type { Fix, Unsubscribe } from '@/types/position';
import { advanceRange, hasLapsed, newRange } from '@/utils/arrival/range';
import { isCoarse } from '@/utils/speed/limits';
import { addTotals, type Totals } from '@/utils/speed/totals';

import { useAppStore } from './app';
import { journeyJournal, useJourneyStore } from './journey';
import { usePositionStore } from './position';
import { useSettingsStore } from './settings';

const SAVE_EVERY_M = 1000;

interface RangeState {
  range: Range | null;
  /** The position at which the range holds. Null while there is none to judge places from. */
  origin: Fix | null;
  /** The odometer at the last fix that was counted. Null until this launch has counted one. */
  counted: Totals | null;
}

export const useRangeStore = create<RangeState>(() => ({ range: null, origin: null, counted: null }));

function save(): void {
  const { range } = useRangeStore.getState();
  if (range !== useJourneyStore.getState().value.range) journeyJournal.commit({ range });
}

/** Null turns it off. Setting it also confirms it. */
export function setRange(leftM: number | null): void {
  const { origin } = usePositionStore.getState();
  journeyJournal.commit({ range: leftM === null ? null : newRange(leftM, origin, Date.now()) });
}

function countDown(): void {
  const { range, origin, counted } = useRangeStore.getState();
  const { access, trip, signal, now } = usePositionStore.getState();
  const settings = useSettingsStore.getState();
  if (!range || !settings.isLoaded) return;
  if (hasLapsed(range, now)) return setRange(null);
  // It holds a position, which goes when permission does.
  if (access === 'denied' && range.countedTo)
    return journeyJournal.commit({ range: { ...range, countedTo: null } });

  const fix = trip.live && signal !== 'old' && !isCoarse(trip.position!) ? trip.position : null;
  if (fix === origin) return;
  if (!fix) return useRangeStore.setState({ origin: null });
  const { total } = trip.odometer;
  const next = advanceRange(range, fix, counted && addTotals(total, counted, -1), settings.value.travelMode);
  // While a speed waits for its next fix, the odometer may still owe a leg from before the count began.
  const isBehind = !counted && trip.spikes.suspect !== null;
  useRangeStore.setState({ range: next, origin: fix, counted: isBehind ? null : total });
  if ((useJourneyStore.getState().value.range?.leftM ?? 0) - next.leftM >= SAVE_EVERY_M) save();
}

export function startRange(): Unsubscribe {
  const stops = [
    useJourneyStore.subscribe(({ value: { range } }, old) => {
      if (range === old.value.range || range === useRangeStore.getState().range) return;
      useRangeStore.setState({ range, origin: null, counted: null });
      countDown();
    }),
    usePositionStore.subscribe(countDown),
    useAppStore.subscribe(({ isInFront }) => isInFront || save()),
  ];
  return () => stops.forEach((stop) => stop());
}
