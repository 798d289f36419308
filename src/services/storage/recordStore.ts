/**
 * One value on the device, under these keys:
 *   KEY        the value
 *   KEY.spare  a second copy: iOS forgets a long value's key after one failed read of it
 *   KEY.saved  a mark, too short for iOS to forget, which tells a loss of both copies from a fresh install
 */
import type { ValueCodec, Decoded } from '@/types/storage';
import { deserialize, serialize } from '@/utils/stored/envelope';

import type { StorageClient } from './client';

export interface Found<Value> extends Decoded<Value> {
  /** A copy is missing, damaged or out of date. */
  needsRepair: boolean;
}

export interface RecordStore<Value> {
  /** Rejects when the device fails. `keys` are all that the storage holds. */
  read: (keys: readonly string[]) => Promise<Found<Value> | 'newer'>;
  write: (value: Value) => Promise<void>;
}

export function decodeText<Value>(codec: ValueCodec<Value>, text: string): Decoded<Value> | 'newer' {
  const { isNewer, data, fragments } = deserialize(text);
  if (isNewer) return 'newer';
  const decoded = data === undefined ? { value: codec.empty, fragments: [] } : codec.decode(data);
  return { value: decoded.value, fragments: [...decoded.fragments, ...fragments] };
}

export function openRecordStore<Value>(
  client: StorageClient,
  key: string,
  codec: ValueCodec<Value>,
): RecordStore<Value> {
  const [spareKey, markKey] = [`${key}.spare`, `${key}.saved`];
  /** What both copies were last known to hold. */
  let known: { text: string; value: Value } | null = null;
  let isMarked = false;

  return {
    async read(keys) {
      isMarked = keys.includes(markKey);
      const text = await client.read(key);
      if (known && text === known.text) return { value: known.value, fragments: [], needsRepair: false };

      const main = text === null ? null : decodeText(codec, text);
      if (main === 'newer') return main;
      if (text !== null && main?.fragments.length === 0) {
        const needsRepair = !isMarked || (await client.read(spareKey).catch(() => null)) !== text;
        known = needsRepair ? null : { text, value: main.value };
        return { ...main, needsRepair };
      }

      const spareText = await client.read(spareKey);
      const spare = spareText === null ? null : decodeText(codec, spareText);
      if (spare === 'newer') return spare;
      if (main && spare) {
        const value = codec.mergeSpare(main.value, spare.value);
        return { value, fragments: [...main.fragments, ...spare.fragments], needsRepair: true };
      }
      const only = main ?? spare;
      if (only) return { ...only, needsRepair: true };
      return { value: codec.empty, fragments: isMarked ? [''] : [], needsRepair: isMarked };
    },

    async write(value) {
      const text = serialize(value);
      known = null;
      await client.write(key, text);
      await client.write(spareKey, text);
      if (!isMarked) await client.write(markKey, serialize(true));
      known = { text, value };
    },
  };
}
