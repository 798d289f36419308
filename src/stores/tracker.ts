/** Runs the one position watch, only while the app is in front and allowed to. */
import { Mutex } from 'async-mutex';

import { locationService } from '@/services/location';
import type { RawFix, Unsubscribe } from '@/types/position';
import { SIGNAL_LOST_MS } from '@/utils/speed/limits';
import { interrupt, receiveFix } from '@/utils/speed/trip';
import { isAllowed } from '@/utils/access';

import { useAppStore } from './app';
import { setCompassRunning } from './facing';
import { advanceClock, updateTrip, usePositionStore } from './position';

/** iOS can pause a watch without a word. Restarting more often would disturb a cold receiver. */
const RESTART_AFTER_MS = 30_000;
const TICK_MS = 1000;

const syncLock = new Mutex();
let stopWatch: Unsubscribe | null = null;
let lastHeard = 0;
let lastChecked: number | null = null;
let firstAsk: Promise<void> | null = null;
let tickTimer: ReturnType<typeof setTimeout> | undefined;

const isInFront = (): boolean => useAppStore.getState().isInFront;

/** Signal loss is silent, so time alone must be able to blank the speed and age the position. */
function scheduleTick(): void {
  clearTimeout(tickTimer);
  if (!isInFront()) return;
  const { trip, reading, now } = usePositionStore.getState();
  const expiresInMs = trip.shown && reading.speedMps !== null ? trip.shown.until + 1 - now : TICK_MS;
  tickTimer = setTimeout(() => {
    advanceClock();
    scheduleTick();
    const since = (moment: number): number => Math.abs(Date.now() - moment);
    // In silence, check whether access has changed; `lastChecked` is null while the first prompt is up.
    if (lastChecked === null || Math.min(since(lastHeard), since(lastChecked)) < SIGNAL_LOST_MS) return;
    void syncWatchers(since(lastHeard) >= RESTART_AFTER_MS ? 'restart' : 'keep');
  }, expiresInMs);
}

function onFix(raw: RawFix): void {
  if (!isInFront()) return;
  lastHeard = Date.now();
  updateTrip((trip, now) => receiveFix(trip, raw, now));
  scheduleTick();
}

/** `stop` leaves the restart to a later tick, so that a watch which keeps failing does not spin. */
function syncWatchers(watch: 'keep' | 'restart' | 'stop'): Promise<void> {
  lastChecked = Date.now();
  return syncLock.runExclusive(async () => {
    const known = usePositionStore.getState().access;
    const access = isInFront() ? await locationService.readAccess().catch(() => known) : known;
    if (access !== known) {
      updateTrip((trip) => {
        if (access === 'denied') return { ...interrupt(trip), position: null };
        return isAllowed(access) ? trip : interrupt(trip);
      }, access);
    }

    const isWanted = isInFront() && isAllowed(access);
    if (!isWanted || watch !== 'keep') {
      stopWatch?.();
      stopWatch = null;
    }
    if (isWanted && !stopWatch && watch !== 'stop') {
      lastHeard = Date.now();
      stopWatch = await locationService.watch(onFix, () => void syncWatchers('stop')).catch(() => null);
    }
    await setCompassRunning(isWanted);
  });
}

export function setTracking(inFront: boolean): void {
  useAppStore.setState({ isInFront: inFront });
  updateTrip(interrupt);
  scheduleTick();
  // Only the first time: a prompt sends an Android app to the background and back, so it would loop.
  if (inFront) firstAsk ??= locationService.askAccess().catch(() => {});
  void firstAsk?.then(() => syncWatchers('keep'));
}

/** Asks a quiet receiver for a new fix. A browser on a desk gives just one for each watch. */
export function restartWatch(): void {
  void syncWatchers('restart');
}

export const canResolveAccess = locationService.resolveAccess !== null;

export async function resolveAccess(): Promise<void> {
  await locationService.resolveAccess?.(usePositionStore.getState().access ?? 'denied').catch(() => {});
  await syncWatchers('keep');
}
