import type { Unsubscribe } from '@/types/position';

/** On a phone nothing else writes the app's storage. */
export function onOutsideWrite(_key: string, _listener: () => void): Unsubscribe {
  return () => {};
}
