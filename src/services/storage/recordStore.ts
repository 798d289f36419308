/**
 * One value on the device, under these keys:
 *   KEY               the value
 *   KEY.spare         a second copy: iOS forgets a key after one failed read of it
 *   KEY.change.ID     a change that is not yet in the value, oldest ID first
 *   KEY.damaged.HASH  text that could not be read in full, kept as it was found
 */
import type { Codec, Decoded } from '@/types/storage';
import { serialize, deserialize } from '@/utils/stored/envelope';

import { keyValue } from './keyValue';

export interface Entry<Change> {
  id: string;
  change: Change;
}

export interface Found<Value> extends Decoded<Value> {
  text: string | null;
}

export interface RecordStore<Value, Change> {
  /** Rejects when the device fails. */
  read: () => Promise<Found<Value> | 'newer'>;
  write: (value: Value, replacing: Found<Value>) => Promise<void>;
  readChanges: () => Promise<Entry<Change>[]>;
  writeChange: (entry: Entry<Change>) => Promise<void>;
  dropChange: (entry: Entry<Change>) => Promise<void>;
}

/** The same text gets the same name, so that retries do not fill the storage with copies. */
function nameFor(text: string): string {
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) >>> 0;
  return `${text.length}-${hash.toString(36)}`;
}

export function openRecordStore<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
): RecordStore<Value, Change> {
  const spareKey = `${key}.spare`;
  const changePrefix = `${key}.change.`;
  let last: Found<Value> | null = null;

  function decode(text: string): Found<Value> | 'newer' {
    if (text === last?.text) return last;
    const { state, data } = deserialize(text);
    if (state === 'newer') return state;
    const { value, whole } = codec.decode(data);
    return { value, whole: whole && state === 'whole', text };
  }

  return {
    async read() {
      const text = await keyValue.getItem(key);
      const main = text === null ? null : decode(text);
      if (main === 'newer') return main;
      if (main?.whole) return (last = main);

      const spareText = await keyValue.getItem(spareKey);
      const spare = spareText === null ? null : decode(spareText);
      if (spare === 'newer') return spare;
      if (main && spare) return { ...main, value: codec.mend(main.value, spare.value) };
      return main ?? spare ?? { value: codec.empty, whole: true, text: null };
    },

    async write(value, { whole, text: oldText }) {
      if (!whole && oldText) await keyValue.setItem(`${key}.damaged.${nameFor(oldText)}`, oldText);
      const text = serialize(value);
      await keyValue.setItem(key, text);
      last = { value, whole: true, text };
      await keyValue.setItem(spareKey, text);
    },

    async readChanges() {
      const keys = (await keyValue.getAllKeys()).filter((name) => name.startsWith(changePrefix)).sort();
      const texts = await Promise.all(keys.map((name) => keyValue.getItem(name)));
      return keys.flatMap((name, i) => {
        const { data } = deserialize(texts[i] ?? '');
        return codec.isChange(data) ? [{ id: name.slice(changePrefix.length), change: data }] : [];
      });
    },

    writeChange: ({ id, change }) => keyValue.setItem(changePrefix + id, serialize(change)),
    dropChange: ({ id }) => keyValue.removeItem(changePrefix + id),
  };
}
