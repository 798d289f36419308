/** A stand-in for AsyncStorage, with each platform's limits. `before` runs ahead of each call, and may throw or stall. */
const ANDROID_QUOTA_BYTES = 6 * 1024 * 1024;
const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;
/** iOS keeps values up to this long in its manifest, and longer ones in files. */
const IOS_INLINE_LENGTH = 1024;

/** Thrown from `before` on a read: iOS cannot read the value's file, and forgets its key. */
export const LOST_FILE = new Error('the file could not be read');

export function createFakeStorage(initial: Record<string, string> = {}) {
  const items = new Map(Object.entries(initial));
  const bytesWith = (key: string, text: string) =>
    [...new Map(items).set(key, text)].reduce(
      (sum, [name, value]) => sum + name.length + Buffer.byteLength(value),
      0,
    );
  const fake = {
    items,
    writes: [] as string[],
    before: (_call: 'read' | 'write', _key: string): unknown => undefined,
    data: (key: string) => JSON.parse(items.get(key) ?? '{}').data,
    async getItem(key: string) {
      try {
        await fake.before('read', key);
      } catch (error) {
        if (error === LOST_FILE && (items.get(key)?.length ?? 0) > IOS_INLINE_LENGTH) items.delete(key);
        throw error;
      }
      if (Buffer.byteLength(items.get(key) ?? '') > ANDROID_READ_LIMIT_BYTES) throw new Error('row too big');
      return items.get(key) ?? null;
    },
    async getAllKeys() {
      await fake.before('read', '');
      return [...items.keys()];
    },
    async setItem(key: string, text: string) {
      await fake.before('write', key);
      if (bytesWith(key, text) > ANDROID_QUOTA_BYTES) throw new Error('database or disk is full');
      fake.writes.push(key);
      items.set(key, text);
    },
    async removeItem(key: string) {
      await fake.before('write', key);
      items.delete(key);
    },
  };
  return fake;
}

export const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
export const never = () => new Promise<never>(() => {});

export const failing =
  (kind: 'read' | 'write', onlyKey?: string, error = new Error(`${kind} failed`)) =>
  (call: string, key: string) => {
    if (call === kind && (!onlyKey || key === onlyKey)) throw error;
  };
