/** On a phone nothing else writes the app's storage. */
import type { Unsubscribe } from '@/types/position';

export function onOutsideWrite(_key: string, _listener: () => void): Unsubscribe {
  return () => {};
}

export async function withTabLock(_key: string, work: () => Promise<boolean>): Promise<void> {
  await work();
}
