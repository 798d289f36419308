/** The text of a value that could not be read, under a key that starts with `KEY.damaged.`, until the user erases it. */
import * as v from 'valibot';

import type { ValueCodec } from '@/types/storage';
import { deserialize, serialize } from '@/utils/stored/envelope';

import type { StorageClient } from './client';
import { decodeText } from './recordStore';

/** With both copies of a full list and a full import waiting, this still fits Android's 6 MB. */
const MAX_CHARACTERS = 100_000;

const DamageSchema = v.object({ fragments: v.array(v.string()), isAcknowledged: v.boolean() });
export type Damage = v.InferOutput<typeof DamageSchema>;

export interface DamageStore<Value> {
  /** Null when nothing is kept. `value` is the value as it now stands. */
  read: (keys: readonly string[], value: Value) => Promise<Damage | null>;
  /** Call only after `read`. Writes nothing if nothing has changed. */
  write: (damage: Damage | null) => Promise<void>;
}

function withinBound(fragments: string[]): string[] {
  let left = MAX_CHARACTERS;
  return [...new Set(fragments)].flatMap((fragment) => {
    const kept = left > 0 ? [fragment.slice(0, left)] : [];
    left -= fragment.length;
    return kept;
  });
}

export function namesAny(fragment: string, ids: ReadonlySet<string>): boolean {
  return [...fragment.matchAll(/"id":"([^"]+)"/g)].some(([, id]) => ids.has(id));
}

export function openDamageStore<Value>(
  client: StorageClient,
  key: string,
  codec: ValueCodec<Value>,
): DamageStore<Value> {
  const prefix = `${key}.damaged.`;
  /** The keys that were found, longest text first. */
  let found: { name: string; text: string }[] = [];

  /** Version 1.0.0 kept each damaged text whole. This cuts one down to what that version could not read. */
  function fromWholeCopy(text: string, value: Value): Damage {
    const decoded = decodeText(codec, text);
    if (decoded === 'newer') return { fragments: [text], isAcknowledged: true };
    // It rescued nothing from a text that was garbled before its last record.
    const isGarbled = deserialize(text).fragments.some((piece) => !text.endsWith(piece));
    const records = isGarbled && Array.isArray(decoded.value) ? decoded.value : [];
    const saved = new Set(codec.recordIds(value));
    const missing = records.map((record) => JSON.stringify(record)).filter((json) => !namesAny(json, saved));
    return { fragments: [...decoded.fragments, ...missing], isAcknowledged: true };
  }

  return {
    async read(keys, value) {
      const names = keys.filter((name) => name.startsWith(prefix));
      found = await Promise.all(names.map(async (name) => ({ name, text: (await client.read(name)) ?? '' })));
      found.sort((a, b) => b.text.length - a.text.length);
      const parts = found.map(({ text }) => {
        const { success, output } = v.safeParse(DamageSchema, deserialize(text).data);
        return success ? output : fromWholeCopy(text, value);
      });
      if (parts.length === 0) return null;
      return {
        fragments: parts.flatMap(({ fragments }) => fragments),
        isAcknowledged: parts.every(({ isAcknowledged }) => isAcknowledged),
      };
    },

    async write(damage) {
      const text = damage && serialize({ ...damage, fragments: withinBound(damage.fragments) });
      // Writing over the longest text frees space, so it works when the storage is full.
      const [first = { name: `${prefix}parts`, text: null }, ...others] = found;
      if (text !== first.text) await client.write(first.name, text);
      for (const { name } of others) await client.write(name, null);
    },
  };
}
