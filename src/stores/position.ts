/** The live position and speed. Each fix, and each second without one, is a single update. */
import { create } from 'zustand';

import { vibrateOnce } from '@/services/vibration';
import type { Access, Fix } from '@/types/position';
import { type Signal, signalOf } from '@/utils/speed/signal';
import { clearStats, NEW_TRIP, type Reading, readTrip, restoreStats, type Trip } from '@/utils/speed/trip';
import { advanceWarning, NO_WARNING, type Warning } from '@/utils/speed/warning';

import { useSettingsStore } from './settings';

export interface PositionState {
  /** Null until the device has said. */
  access: Access | null;
  trip: Trip;
  now: number;
  /** What distances are measured from. */
  origin: Fix | null;
  reading: Reading;
  signal: Signal;
  warning: Warning;
  /** When the speed was last above zero. */
  movedAt: number;
}

type Memory = Pick<PositionState, 'warning' | 'movedAt'>;

function derive(access: Access | null, trip: Trip, { warning, movedAt }: Memory, now: number): PositionState {
  const reading = readTrip(trip, now);
  return {
    access,
    trip,
    now,
    origin: access === null || access === 'denied' ? null : trip.position,
    reading,
    signal: signalOf(trip, now),
    warning: advanceWarning(warning, reading.speedMps, useSettingsStore.getState().value),
    movedAt: reading.speedMps ? now : movedAt,
  };
}

export const usePositionStore = create<PositionState>(() =>
  derive(null, NEW_TRIP, { warning: NO_WARNING, movedAt: -Infinity }, Date.now()),
);

export function updateTrip(
  step: (trip: Trip, now: number) => Trip,
  access: Access | null = usePositionStore.getState().access,
): void {
  const now = Date.now();
  const previous = usePositionStore.getState();
  const next = derive(access, step(previous.trip, now), previous, now);
  usePositionStore.setState(next);
  if (next.warning.hasFired && !previous.warning.hasFired) vibrateOnce();
}

/** Reads the trip again at the present time: the speed may have lapsed, and the position has aged. */
export function advanceClock(): void {
  updateTrip((trip) => trip);
}

/** Judges the speed on screen against the warning's limit, which may have changed. */
export function updateWarning(): void {
  const { warning, reading } = usePositionStore.getState();
  const next = advanceWarning(warning, reading.speedMps, useSettingsStore.getState().value);
  usePositionStore.setState({ warning: next });
  if (next.hasFired && !warning.hasFired) vibrateOnce();
}

/** Clears the session's figures and returns the way to undo that. */
export function resetStats(): () => void {
  const { trip, cleared } = clearStats(usePositionStore.getState().trip, Date.now());
  updateTrip(() => trip);
  return () => updateTrip((current) => restoreStats(current, cleared));
}
