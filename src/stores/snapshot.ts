/** Keeps the stored last position: written sparingly, and erased when permission is withdrawn. */
import { create } from 'zustand';

import { loadLastPosition, saveLastPosition } from '@/services/storage/lastPosition';
import type { Fix, Unsubscribe } from '@/types/position';
import { applyCachedFix } from '@/utils/speed/trip';

import { updateTrip, usePositionStore } from './position';

const WRITE_EVERY_MS = 30_000;

interface SnapshotState {
  fix: Fix | null;
  isLoaded: boolean;
  writeFailed: boolean;
}

export const useSnapshotStore = create<SnapshotState>(() => ({
  fix: null,
  isLoaded: false,
  writeFailed: false,
}));

let lastWrite = -Infinity;

/** Writes the position now, unless it is stored already. */
export function saveSnapshot(): void {
  const { access, trip } = usePositionStore.getState();
  const { fix: stored, isLoaded, writeFailed } = useSnapshotStore.getState();
  const fix = access === 'denied' ? null : (trip.position ?? stored);
  if (!isLoaded || (fix === stored && !writeFailed)) return;
  lastWrite = Date.now();
  useSnapshotStore.setState({ fix });
  saveLastPosition(fix).then(
    () => useSnapshotStore.setState({ writeFailed: false }),
    () => useSnapshotStore.setState({ writeFailed: true }),
  );
}

export function startSnapshots(): Unsubscribe {
  void loadLastPosition()
    .catch(() => null)
    .then((fix) => {
      useSnapshotStore.setState({ fix, isLoaded: true });
      const isDenied = usePositionStore.getState().access === 'denied';
      updateTrip((trip) => (fix && !isDenied ? applyCachedFix(trip, fix) : trip));
    });

  return usePositionStore.subscribe(({ access, now }, previous) => {
    const wasWithdrawn = access === 'denied' && previous.access !== access;
    if (wasWithdrawn || Math.abs(now - lastWrite) >= WRITE_EVERY_MS) saveSnapshot();
  });
}
