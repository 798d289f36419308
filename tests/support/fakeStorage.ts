/** A stand-in for AsyncStorage. `before` runs ahead of each call, and may throw or stall. */
export function createFakeStorage(initial: Record<string, string> = {}) {
  const items = new Map(Object.entries(initial));
  const fake = {
    items,
    writes: [] as string[],
    before: (_call: 'read' | 'write', _key: string): unknown => undefined,
    data: (key: string) => JSON.parse(items.get(key) ?? '{}').data,
    async getItem(key: string) {
      await fake.before('read', key);
      return items.get(key) ?? null;
    },
    async getAllKeys() {
      await fake.before('read', '');
      return [...items.keys()];
    },
    async setItem(key: string, text: string) {
      await fake.before('write', key);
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

export const failing = (kind: 'read' | 'write', onlyKey?: string) => (call: string, key: string) => {
  if (call === kind && (!onlyKey || key === onlyKey)) throw new Error(`${kind} failed`);
};
