/** The app's stored places on a fake storage, under Vitest's fake clock. */
import { afterEach, beforeEach, vi } from 'vitest';

import { EIFFEL } from './samples';

export const KEY = 'ddf.places';
export const CAR_WORDS = { name: 'Parked car', earlierPrefix: 'Earlier: ' };

export const given = (name, note = null) => ({ ...EIFFEL, source: 'coords', address: null, name, note });
export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Starts the stores afresh on this storage. Whatever an earlier launch was waiting for never happens. */
export async function launch(storage, { isSecondTab = false } = {}) {
  if (!isSecondTab) {
    const now = Date.now();
    vi.clearAllTimers();
    vi.setSystemTime(now);
  }
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
  vi.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-GB', regionCode: 'FR' }],
    getCalendars: () => [{ uses24hourClock: true }],
  }));
  const store = await import('@/stores/places');
  store.placesJournal.start();
  await pass();
  return {
    ...store,
    state: store.usePlacesStore.getState,
    names: () => store.usePlacesStore.getState().value.map(({ name }) => name),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
