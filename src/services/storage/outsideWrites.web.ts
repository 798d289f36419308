import type { Unsubscribe } from '@/types/position';

/** Tells when another tab has written the key. */
export function onOutsideWrite(key: string, listener: () => void): Unsubscribe {
  const filter = (event: StorageEvent): void => {
    if (event.key === key) listener();
  };
  window.addEventListener('storage', filter);
  return () => window.removeEventListener('storage', filter);
}
