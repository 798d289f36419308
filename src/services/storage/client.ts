/** Storage calls that always end: one that hangs is given up after a while, or at once on request. */
import pTimeout from 'p-timeout';

import { keyValue } from './keyValue';

/** Long enough for a slow call to finish. Retry does not wait for it. */
const GIVE_UP_AFTER_MS = 20_000;

export interface StorageClient {
  keys: () => Promise<readonly string[]>;
  read: (key: string) => Promise<string | null>;
  /** Null removes the key. */
  write: (key: string, text: string | null) => Promise<void>;
  /** Rejects every call that is under way. */
  abandon: () => void;
}

export function createStorageClient(): StorageClient {
  const calls = new Set<AbortController>();
  /** For each key with writes under way: how many, and the text that it must end with. */
  const writes = new Map<string, { count: number; text: string | null }>();

  function limited<Result>(call: Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    calls.add(controller);
    return pTimeout(call, { milliseconds: GIVE_UP_AFTER_MS, signal: controller.signal }).finally(() =>
      calls.delete(controller),
    );
  }

  /** A write that was given up may still land, and must not undo a later one. */
  async function write(key: string, text: string | null): Promise<void> {
    const wanted = Object.assign(writes.get(key) ?? { count: 0 }, { text });
    writes.set(key, wanted);
    wanted.count += 1;
    try {
      await (text === null ? keyValue.removeItem(key) : keyValue.setItem(key, text));
      if (wanted.text !== text) await write(key, wanted.text);
    } finally {
      wanted.count -= 1;
      if (wanted.count === 0) writes.delete(key);
    }
  }

  return {
    keys: () => limited(keyValue.getAllKeys()),
    read: (key) => limited(keyValue.getItem(key)),
    write: (key, text) => limited(write(key, text)),
    abandon: () => calls.forEach((controller) => controller.abort()),
  };
}
