/**
 * A stored value that changes through a log. These hold at every moment, also if the app is killed:
 * 1. What is shown is the stored value with the logged changes applied in order.
 * 2. A change is written without a read, so it is safe while the value cannot be read.
 * 3. The value is written only straight after a read of it, and after its unreadable parts are kept.
 * 4. A change leaves the log only once both copies of the value hold it.
 * 5. A newer version's value is never written.
 */
import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import type { Unsubscribe } from '@/types/position';
import type { Codec, StorageFault } from '@/types/storage';

import { type LogEntry, openChangeLog } from './changeLog';
import { createStorageClient } from './client';
import { type Damage, namesAny, openDamageStore } from './damageStore';
import { onOutsideWrite, withTabLock } from './otherTabs';
import { type Found, openRecordStore } from './recordStore';

const SLOW_AFTER_MS = 2000;
const RETRY_AFTER_MS = 10_000;

export interface JournalState<Value> {
  value: Value;
  /** False until the stored value has been read; `value` holds only the logged changes till then. */
  isLoaded: boolean;
  fault: StorageFault | null;
  /** Whether unreadable text is kept, and whether the user has yet to hear of it. */
  damage: 'new' | 'kept' | null;
}

export interface Journal<Change> {
  /** Reads the value and keeps it in step with the device until stopped. */
  start: () => Unsubscribe;
  /** Shows the change at once. A write that fails or stalls is reported as a fault, and retried. */
  commit: (change: Change) => void;
  /** Gives up on any call that hangs, and tries everything again. */
  retry: () => Promise<void>;
  resolveDamage: (choice: 'keep' | 'erase') => Promise<void>;
}

interface Loaded<Value> extends Found<Value> {
  damage: Damage | null;
}

function replay<Value, Change>(
  codec: Codec<Value, Change>,
  value: Value,
  entries: readonly LogEntry<Change>[],
): Value {
  return entries.reduce(
    (result, { change }) => (change === null ? result : codec.apply(result, change)),
    value,
  );
}

/** The value with its logged changes, for a reader that must not write. Rejects when it cannot be read. */
export async function readWithChanges<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
): Promise<Value> {
  const client = createStorageClient();
  const log = openChangeLog(client, key, codec.changeSchema);
  const found = await openRecordStore(client, key, codec).read(await log.load());
  if (found === 'newer') throw new Error(`${key} is from a newer version`);
  return replay(codec, found.value, log.entries());
}

export function openJournal<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
  state: { getState: () => JournalState<Value>; setState: (fields: Partial<JournalState<Value>>) => void },
): Journal<Change> {
  const client = createStorageClient();
  const log = openChangeLog(client, key, codec.changeSchema);
  const records = openRecordStore(client, key, codec);
  const damages = openDamageStore(client, key, codec);
  const syncLock = new Mutex();
  /** Changes that have had their time to be written. */
  const overdue = new WeakSet<LogEntry<Change>>();

  /** The value as last read or written. */
  let stored = codec.empty;
  let syncFault: StorageFault | null = null;
  const pending = {
    isSyncQueued: false,
    damageChoice: null as 'keep' | 'erase' | null,
    retryTimer: undefined as ReturnType<typeof setTimeout> | undefined,
  };

  function reportFault(): void {
    const isAtRisk = log.entries().some((entry) => !entry.isWritten && overdue.has(entry));
    const fault = isAtRisk ? 'unwritten' : syncFault;
    clearTimeout(pending.retryTimer);
    if (fault === 'unwritten' || fault === 'unreadable')
      pending.retryTimer = setTimeout(sync, RETRY_AFTER_MS);
    if (fault !== state.getState().fault) state.setState({ fault });
  }

  /** Reads the log, the value and the kept damage, showing each as it comes. */
  async function load(): Promise<Loaded<Value> | 'newer'> {
    const before = new Set(log.entries());
    const keys = await log.load();
    const hasNews = log.entries().some((entry) => !before.has(entry));
    if (hasNews) state.setState({ value: replay(codec, stored, log.entries()) });

    const found = await records.read(keys);
    if (found === 'newer') return found;
    const value = found.value === stored ? state.getState().value : replay(codec, found.value, log.entries());
    stored = found.value;
    if (syncFault === 'slow') syncFault = null;
    state.setState({ value, isLoaded: true });
    reportFault();
    return { ...found, damage: await damages.read(keys, value) };
  }

  /** The damage to keep: the new, then the old, less what the user has erased or deleted. */
  function mergeDamage(
    loaded: Loaded<Value>,
    entries: readonly LogEntry<Change>[],
    next: Value,
  ): Damage | null {
    const fresh = [...loaded.fragments, ...entries.flatMap(({ fragment }) => fragment ?? [])];
    const old = pending.damageChoice === 'erase' ? null : loaded.damage;
    if (fresh.length === 0 && !old) return null;

    const deleted = new Set(codec.recordIds(loaded.value));
    codec.recordIds(next).forEach((id) => deleted.delete(id));
    const fragments = [...fresh, ...(old?.fragments ?? [])].filter(
      (fragment) => !namesAny(fragment, deleted),
    );
    const isAcknowledged = fresh.length === 0 && (pending.damageChoice === 'keep' || old!.isAcknowledged);
    return fragments.length > 0 ? { fragments, isAcknowledged } : null;
  }

  /** Writes the changes into the value, and repairs its copies. Resolves to whether it wrote the value. */
  async function compact(loaded: Loaded<Value>): Promise<boolean> {
    const entries = log.entries();
    const next = state.getState().value;
    const choice = pending.damageChoice;
    const damage = mergeDamage(loaded, entries, next);
    await damages.write(damage);
    if (pending.damageChoice === choice) pending.damageChoice = null;
    const notice = damage && (damage.isAcknowledged ? 'kept' : 'new');
    if (notice !== state.getState().damage) state.setState({ damage: notice });

    if (entries.length === 0 && !loaded.needsRepair) return false;
    await records.write(next);
    stored = next;
    await log.remove(entries);
    return true;
  }

  async function loadAndCompact(): Promise<boolean> {
    pending.isSyncQueued = false;
    const slowTimer = setTimeout(() => {
      // Once the value is on screen, slowness hides nothing: every change is safe under its own key.
      if (!state.getState().isLoaded) syncFault ??= 'slow';
      reportFault();
    }, SLOW_AFTER_MS);
    const loaded = await load().catch(() => 'unreadable' as const);
    clearTimeout(slowTimer);

    const outcome =
      typeof loaded === 'string' ? loaded : await compact(loaded).catch(() => 'unwritten' as const);
    syncFault = typeof outcome === 'string' ? outcome : null;
    reportFault();
    return outcome === true || outcome === 'unwritten';
  }

  /** Resolves once the log is written, has failed, or is overdue. */
  async function writeLog(): Promise<void> {
    const entries = log.entries();
    await pTimeout(log.flush().then(reportFault), { milliseconds: SLOW_AFTER_MS, message: false });
    entries.forEach((entry) => overdue.add(entry));
    reportFault();
  }

  async function sync(): Promise<void> {
    await writeLog();
    // A run that has not begun will see every change so far, so one in the queue is enough.
    if (pending.isSyncQueued) return;
    pending.isSyncQueued = true;
    await syncLock.runExclusive(() => withTabLock(key, loadAndCompact));
  }

  return {
    start() {
      void sync();
      const stopListening = onOutsideWrite(key, sync);
      return () => {
        stopListening();
        clearTimeout(pending.retryTimer);
      };
    },

    commit(change) {
      log.append(change);
      state.setState({ value: codec.apply(state.getState().value, change) });
      void sync();
    },

    async retry() {
      client.abandon();
      // The first pass only collects the writes that were just given up.
      await writeLog();
      await sync();
    },

    resolveDamage(choice) {
      pending.damageChoice = choice;
      return sync();
    },
  };
}
