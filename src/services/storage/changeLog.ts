/** The changes that are not yet in a stored value. Each has a key of its own, `KEY.change.ID`, oldest ID first. */
import * as v from 'valibot';

import { deserialize, serialize } from '@/utils/stored/envelope';

import type { StorageClient } from './client';

export interface LogEntry<Change> {
  id: string;
  /** Null when its text could not be read; `fragment` then holds that text. */
  change: Change | null;
  fragment?: string;
  isWritten: boolean;
  writing?: Promise<void>;
}

export interface ChangeLog<Change> {
  /** In the order in which they are to be applied. It is a new array whenever it has changed. */
  entries: () => readonly LogEntry<Change>[];
  append: (change: Change) => void;
  /** Writes each entry that is not on the device, none waiting for another. Never rejects. */
  flush: () => Promise<void>;
  /** Brings the entries in line with the device. Resolves to all of the storage's keys. */
  load: () => Promise<readonly string[]>;
  remove: (done: readonly LogEntry<Change>[]) => Promise<void>;
}

export function openChangeLog<Change>(
  client: StorageClient,
  key: string,
  schema: v.GenericSchema<unknown, Change>,
): ChangeLog<Change> {
  const prefix = `${key}.change.`;
  /** Tells this launch's changes from those that another tab makes in the same millisecond. */
  const author = Math.random().toString(36).slice(2, 8);
  /** Ids whose read failed. iOS then forgets the key, which must not pass in silence. */
  const unread = new Set<string>();
  let entries: readonly LogEntry<Change>[] = [];
  let lastTick = 0;
  let hasListed = false;

  function append(change: Change): void {
    lastTick = Math.max(Date.now(), lastTick + 1);
    const id = `${String(lastTick).padStart(15, '0')}-${author}`;
    entries = [...entries, { id, change, isWritten: false }];
  }

  function writeEntry(entry: LogEntry<Change>): Promise<void> {
    return (entry.writing ??= client
      .write(prefix + entry.id, serialize(entry.change))
      .then(() => void (entry.isWritten = true))
      .finally(() => delete entry.writing));
  }

  async function flush(): Promise<void> {
    await Promise.allSettled(entries.filter(({ isWritten }) => !isWritten).map(writeEntry));
  }

  /** A newer version's change gives nothing, and is left where it is. */
  async function readEntry(id: string): Promise<LogEntry<Change>[]> {
    unread.add(id);
    const text = (await client.read(prefix + id)) ?? '';
    const { isNewer, data } = deserialize(text);
    const { success, output } = v.safeParse(schema, data);
    if (isNewer) return [];
    return [{ id, isWritten: true, ...(success ? { change: output } : { change: null, fragment: text }) }];
  }

  /** The clock may have been set back, so changes made before the first listing are repeated behind all older ones. */
  function followOlderChanges(ids: string[]): void {
    lastTick = ids.reduce((latest, id) => Math.max(latest, parseInt(id, 10) || 0), lastTick);
    const isEarly = !hasListed && ids.some((id) => !id.endsWith(author) && id > entries[0]?.id);
    hasListed = true;
    if (!isEarly) return;
    for (const { change } of entries) append(change!);
    void flush();
  }

  return {
    entries: () => entries,
    append,
    flush,

    async load() {
      const written = entries.filter(({ isWritten }) => isWritten);
      const keys = await client.keys();
      const ids = keys.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
      followOlderChanges(ids);

      const [listed, known] = [new Set(ids), new Set(entries.map(({ id }) => id))];
      const newIds = [...new Set([...ids, ...unread])].filter((id) => !known.has(id));
      const found = (await Promise.all(newIds.map(readEntry))).flat();
      unread.clear();
      // A change that was written and is no longer listed has been compacted by another tab.
      const gone = new Set(written.filter(({ id }) => !listed.has(id)));
      if (found.length + gone.size > 0) {
        entries = [...entries.filter((entry) => !gone.has(entry)), ...found].sort((a, b) =>
          a.id < b.id ? -1 : 1,
        );
      }
      return keys;
    },

    async remove(done) {
      // Oldest first: what a kill leaves behind is then a tail, which is safe to replay.
      for (const entry of done) {
        // The value holds it now, so it must not be written again.
        entry.isWritten = true;
        await client.write(prefix + entry.id, null);
        entries = entries.filter((other) => other !== entry);
      }
    },
  };
}
