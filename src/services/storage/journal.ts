/**
 * A stored value that cannot be overwritten unread. Each change is first written under a key of its own,
 * which needs no read; it is folded into the value only straight after a read of that has succeeded.
 */
import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '@/types/position';
import type { Codec, StorageFault } from '@/types/storage';

import { onOutsideWrite, withTabLock } from './otherTabs';
import { type Entry, openRecordStore } from './recordStore';

const SLOW_AFTER_MS = 2000;
const RETRY_AFTER_MS = 10_000;

export interface JournalState<Value> {
  value: Value;
  /** False until the stored value has been read; `value` holds only this launch's changes till then. */
  isLoaded: boolean;
  fault: StorageFault | null;
  wasDamaged: boolean;
}

export interface Journal<Change> {
  /** Reads the value and keeps it in step with the device until stopped. */
  start: () => Unsubscribe;
  /** Shows the change at once. A write that fails or stalls is reported as a fault, and retried. */
  commit: (change: Change) => void;
  retry: () => Promise<void>;
}

function byId<Change>(entries: Entry<Change>[]): Entry<Change>[] {
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()].sort((a, b) =>
    a.id < b.id ? -1 : 1,
  );
}

function replay<Value, Change>(codec: Codec<Value, Change>, value: Value, entries: Entry<Change>[]): Value {
  return entries.reduce((result, { change }) => codec.apply(result, change), value);
}

/** The value with its waiting changes, for a reader that must not write. Rejects when it cannot be read. */
export async function readWithChanges<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
): Promise<Value> {
  const recordStore = openRecordStore(key, codec);
  const entries = await recordStore.readChanges();
  const found = await recordStore.read();
  return replay(codec, found === 'newer' ? codec.empty : found.value, entries);
}

export function openJournal<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
  publish: (state: Partial<JournalState<Value>>) => void,
): Journal<Change> {
  const recordStore = openRecordStore(key, codec);
  const writing = new Mutex();
  const folding = new Mutex();
  /** Tells this launch's changes from those that another tab makes in the same millisecond. */
  const author = Math.random().toString(36).slice(2, 8);

  let stored = codec.empty;
  let shown = codec.empty;
  /** Changes that are not known to be in `stored`, and those of them that are not yet on the device. */
  let waiting: Entry<Change>[] = [];
  const unwritten: Entry<Change>[] = [];
  let lastTick = 0;
  let isLoaded = false;
  let foldFault: StorageFault | null = null;
  let writeFailed = false;
  let isFoldQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function report(state: Partial<JournalState<Value>> = {}): void {
    const fault = writeFailed ? 'unwritten' : foldFault;
    clearTimeout(retryTimer);
    if (fault === 'unwritten' || fault === 'unreadable') retryTimer = setTimeout(retry, RETRY_AFTER_MS);
    publish({ ...state, value: shown, isLoaded, fault });
  }

  async function writeChanges(): Promise<void> {
    const stallTimer = setTimeout(() => {
      writeFailed = true;
      report();
    }, SLOW_AFTER_MS);
    try {
      for (; unwritten.length > 0; unwritten.shift()) await recordStore.writeChange(unwritten[0]);
      writeFailed = false;
    } catch {
      writeFailed = true;
    }
    clearTimeout(stallTimer);
    report();
  }

  /** Resolves to whether it set out to write. */
  async function fold(): Promise<boolean> {
    const slowTimer = setTimeout(() => {
      // Once the value is on screen, a slow fold hides nothing: every change is safe under its own key.
      if (!isLoaded) foldFault ??= 'slow';
      report();
    }, SLOW_AFTER_MS);
    let stage: StorageFault | null = 'unreadable';
    let hasNews = false;
    try {
      const written = new Set(waiting.filter((entry) => !unwritten.includes(entry)));
      const entries = await recordStore.readChanges();
      const known = new Set(waiting.map(({ id }) => id));
      // A change that was written and is no longer listed has been folded by another tab.
      waiting = byId([...entries, ...waiting.filter((entry) => !written.has(entry))]);
      lastTick = Math.max(lastTick, ...entries.map(({ id }) => parseInt(id, 10) || 0));
      if (entries.some(({ id }) => !known.has(id))) shown = replay(codec, stored, waiting);

      const found = await recordStore.read();
      if (found === 'newer') {
        stage = found;
        return false;
      }
      if (found.value !== stored) shown = replay(codec, found.value, waiting);
      stored = found.value;
      isLoaded = true;
      report(found.whole ? {} : { wasDamaged: true });

      stage = 'unwritten';
      hasNews = entries.length > 0 || !found.whole;
      if (hasNews) {
        const folded = entries.length === waiting.length ? shown : replay(codec, stored, entries);
        await recordStore.write(folded, found);
        stored = folded;
      }
      for (const entry of entries) {
        await recordStore.dropChange(entry);
        waiting = waiting.filter(({ id }) => id !== entry.id);
      }
      stage = null;
    } catch {
      // `stage` names what failed.
    } finally {
      clearTimeout(slowTimer);
      foldFault = stage;
      report();
    }
    return hasNews;
  }

  async function retry(): Promise<void> {
    await writing.runExclusive(writeChanges);
    // A fold that has not begun will see everything written so far, so one in the queue is enough.
    if (isFoldQueued) return;
    isFoldQueued = true;
    await folding.runExclusive(() =>
      withTabLock(key, () => {
        isFoldQueued = false;
        return fold();
      }),
    );
  }

  return {
    start() {
      void retry();
      const stopListening = onOutsideWrite(key, retry);
      return () => {
        stopListening();
        clearTimeout(retryTimer);
      };
    },

    commit(change) {
      lastTick = Math.max(Date.now(), lastTick + 1);
      const entry = { id: `${String(lastTick).padStart(15, '0')}-${author}`, change };
      waiting = [...waiting, entry];
      unwritten.push(entry);
      shown = codec.apply(shown, change);
      report();
      void retry();
    },

    retry,
  };
}
