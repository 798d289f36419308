/** Browser tabs share one storage, and each reads a copy that lags behind the others' writes. */
import type { Unsubscribe } from '@/types/position';

/** Many times what a write takes to reach the other tabs. */
const SPREAD_MS = 200;

/** Tells when another tab has written the key. */
export function onOutsideWrite(key: string, listener: () => void): Unsubscribe {
  const filter = (event: StorageEvent): void => {
    if (event.key === key) listener();
  };
  window.addEventListener('storage', filter);
  return () => window.removeEventListener('storage', filter);
}

/** Runs `work` while no other tab does. If it says that it wrote, the turn lasts until that has spread. */
export async function withTabLock(key: string, work: () => Promise<boolean>): Promise<void> {
  const turn = async (): Promise<void> => {
    if (await work()) await new Promise((resolve) => setTimeout(resolve, SPREAD_MS));
  };
  // A page served over plain HTTP from another machine has no locks.
  await (navigator.locks?.request(key, turn) ?? turn());
}
