/** A zustand store whose value is written through to the device. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { type Ledger, type LedgerState, openLedger } from '@/services/storage/ledger';
import type { Codec } from '@/types/storage';

export function createStoredStore<Value, Change>(
  key: string,
  codec: Codec<Value, Change>,
): [UseBoundStore<StoreApi<LedgerState<Value>>>, Ledger<Change>] {
  const store = create<LedgerState<Value>>(() => ({
    value: codec.empty,
    isLoaded: false,
    fault: null,
    wasDamaged: false,
  }));
  return [store, openLedger(key, codec, store.setState)];
}
