/** The live position and speed. Each fix, and each second without one, is a single update. */
import { create } from 'zustand';

import type { Access, Fix } from '@/types/position';
import { isLive, type Signal, signalOf } from '@/utils/speed/signal';
import { NEW_TRIP, type Trip } from '@/utils/speed/trip';
import { clearStats, type Reading, readTrip } from '@/utils/speed/tripStats';

export interface PositionState {
  /** Null until the device has said. */
  access: Access | null;
  trip: Trip;
  now: number;
  /** What distances are measured from. */
  origin: Fix | null;
  reading: Reading;
  signal: Signal;
  /** Since when the app has been in front with no live position. Null while it has one. */
  silentSinceMs: number | null;
  /** When the speed was last above zero. */
  movedAtMs: number;
}

type Memory = Pick<PositionState, 'silentSinceMs' | 'movedAtMs'>;

function derive(access: Access | null, trip: Trip, memory: Memory, now: number): PositionState {
  const reading = readTrip(trip, now);
  const signal = signalOf(trip, now);
  return {
    access,
    trip,
    now,
    origin: access === null || access === 'denied' ? null : trip.position,
    reading,
    signal,
    silentSinceMs:
      isLive(signal) || trip.leftAtMs !== null ? null : Math.min(memory.silentSinceMs ?? now, now),
    movedAtMs: reading.speedMps ? now : memory.movedAtMs,
  };
}

export const usePositionStore = create<PositionState>(() =>
  derive(null, NEW_TRIP, { silentSinceMs: null, movedAtMs: -Infinity }, Date.now()),
);

export function updateTrip(
  step: (trip: Trip, now: number) => Trip,
  access: Access | null = usePositionStore.getState().access,
): void {
  const now = Date.now();
  const previous = usePositionStore.getState();
  usePositionStore.setState(derive(access, step(previous.trip, now), previous, now));
}

/** Reads the trip again at the present time: the speed may have lapsed, and the position has aged. */
export function advanceClock(): void {
  updateTrip((trip) => trip);
}

/** Clears the session's statistics and returns the way to undo that. */
export function resetStats(): () => void {
  const { trip, undo } = clearStats(usePositionStore.getState().trip, Date.now());
  updateTrip(() => trip);
  return () => updateTrip(undo);
}
