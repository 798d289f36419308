/** Runs the one position watch and the compass, only while the app is in front and allowed to. */
import { Mutex } from 'async-mutex';

import { locationService } from '@/services/location';
import type { Access, RawFix, Unsubscribe } from '@/types/position';
import { isAllowed } from '@/utils/access';
import { SIGNAL_LOST_MS } from '@/utils/speed/limits';
import { interrupt, receiveFix } from '@/utils/speed/trip';

import { useAppStore } from './app';
import { startCompass } from './facing';
import { advanceClock, updateTrip, usePositionStore } from './position';

/** iOS can pause a watch without a word. Restarting more often would disturb a cold receiver. */
const RESTART_AFTER_MS = 30_000;
const TICK_MS = 1000;

/** `stop` leaves the restart to a later tick, so that a watch which keeps failing does not spin. */
type WatchAction = 'keep' | 'restart' | 'stop';

/** One stay in the foreground. Nothing of it outlives `stop`. */
interface Tracker {
  syncWatchers: (action: WatchAction) => Promise<void>;
  stop: Unsubscribe;
}

function applyAccess(access: Access): void {
  if (access === usePositionStore.getState().access) return;
  updateTrip((trip) => {
    if (access === 'denied') return { ...interrupt(trip), position: null };
    return isAllowed(access) ? trip : interrupt(trip);
  }, access);
}

function startTracker(promptAnswered: Promise<void>): Tracker {
  const syncLock = new Mutex();
  let isRunning = true;
  let stopWatch: Unsubscribe | null = null;
  let stopCompass: Unsubscribe | null = null;
  let lastHeardMs = 0;
  /** Null while the prompt is up. */
  let lastCheckedMs: number | null = null;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  /** Signal loss is silent, so time alone must be able to blank the speed and age the position. */
  function scheduleTick(): void {
    clearTimeout(tickTimer);
    const { trip, reading, now } = usePositionStore.getState();
    const expiresInMs = trip.shown && reading.speedMps !== null ? trip.shown.until + 1 - now : TICK_MS;
    tickTimer = setTimeout(() => {
      advanceClock();
      scheduleTick();
      const since = (momentMs: number): number => Math.abs(Date.now() - momentMs);
      // In silence, check whether access has changed.
      if (lastCheckedMs === null || Math.min(since(lastHeardMs), since(lastCheckedMs)) < SIGNAL_LOST_MS)
        return;
      void syncWatchers(since(lastHeardMs) >= RESTART_AFTER_MS ? 'restart' : 'keep');
    }, expiresInMs);
  }

  function onFix(raw: RawFix): void {
    if (!isRunning) return;
    lastHeardMs = Date.now();
    updateTrip((trip, now) => receiveFix(trip, raw, now));
    scheduleTick();
  }

  function endWatch(): void {
    stopWatch?.();
    stopWatch = null;
  }

  function endSensors(): void {
    endWatch();
    stopCompass?.();
    stopCompass = null;
  }

  function syncWatchers(action: WatchAction): Promise<void> {
    lastCheckedMs = Date.now();
    return syncLock.runExclusive(async () => {
      const access = await locationService.readAccess().catch(() => usePositionStore.getState().access);
      if (!isRunning) return;
      if (access) applyAccess(access);
      if (!isAllowed(access)) return endSensors();

      stopCompass ??= startCompass();
      if (action !== 'keep') endWatch();
      if (stopWatch || action === 'stop') return;
      lastHeardMs = Date.now();
      stopWatch = await locationService.watch(onFix, () => void syncWatchers('stop')).catch(() => null);
      if (!isRunning) endWatch();
    });
  }

  scheduleTick();
  void promptAnswered.then(() => syncWatchers('keep'));

  return {
    syncWatchers,
    stop() {
      isRunning = false;
      clearTimeout(tickTimer);
      endSensors();
    },
  };
}

let tracker: Tracker | null = null;
/** Once a launch: a prompt sends an Android app to the background and back, so asking on each return would loop. */
let launchPrompt: Promise<void> | undefined;

export function setTracking(isInFront: boolean): void {
  tracker?.stop();
  tracker = null;
  useAppStore.setState({ isInFront });
  updateTrip(interrupt);
  if (!isInFront) return;
  launchPrompt ??= locationService.askAccess().catch(() => {});
  tracker = startTracker(launchPrompt);
}

/** Asks a quiet receiver for a new fix. A browser on a desk gives just one for each watch. */
export function restartWatch(): void {
  void tracker?.syncWatchers('restart');
}

export const canResolveAccess = locationService.resolveAccess !== null;

export async function resolveAccess(): Promise<void> {
  await locationService.resolveAccess?.(usePositionStore.getState().access ?? 'denied').catch(() => {});
  await tracker?.syncWatchers('keep');
}
