/** A zustand store whose value is written through to the device. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { type Journal, type JournalState, openJournal } from '@/services/storage/journal';
import type { Codec } from '@/types/storage';

export function createStoredStore<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
): [UseBoundStore<StoreApi<JournalState<Value>>>, Journal<Change>] {
  const store = create<JournalState<Value>>(() => ({
    value: codec.empty,
    isLoaded: false,
    fault: null,
    damage: null,
  }));
  return [store, openJournal(key, codec, store)];
}
