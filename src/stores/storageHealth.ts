/** The state of everything that is stored, taken together. */
import { create } from 'zustand';

import type { Unsubscribe } from '@/types/position';
import type { StorageFault } from '@/types/storage';

import { arrivalsJournal, journeyJournal, useArrivalsStore, useJourneyStore } from './journey';
import { placesJournal, usePlacesStore } from './places';
import { settingsJournal, useSettingsStore } from './settings';
import { saveSnapshot, useSnapshotStore } from './snapshot';

const STORES = [usePlacesStore, useSettingsStore, useJourneyStore, useArrivalsStore];
const JOURNALS = [settingsJournal, placesJournal, journeyJournal, arrivalsJournal];

interface StorageHealth {
  problem: StorageFault | 'damaged' | null;
  hasDamagedText: boolean;
}

export const useStorageHealth = create<StorageHealth>(() => ({ problem: null, hasDamagedText: false }));

function update(): void {
  const states = STORES.map((store) => store.getState());
  const problems = [
    ...states.map(({ fault, damage }) => fault ?? (damage === 'new' ? 'damaged' : null)),
    useSnapshotStore.getState().writeFailed ? 'unwritten' : null,
  ] as const;
  useStorageHealth.setState({
    problem: problems.find(Boolean) ?? null,
    hasDamagedText: states.some(({ damage }) => damage !== null),
  });
}

/** Opens every stored value, and follows its state. */
export function startStorage(): Unsubscribe {
  const stops = [
    ...[...STORES, useSnapshotStore].map((store) => store.subscribe(update)),
    ...JOURNALS.map((journal) => journal.start()),
  ];
  return () => stops.forEach((stop) => stop());
}

export function retryStorage(): void {
  JOURNALS.forEach((journal) => void journal.retry());
  saveSnapshot();
}

export function resolveDamage(choice: 'keep' | 'erase'): void {
  JOURNALS.forEach((journal) => void journal.resolveDamage(choice));
}
