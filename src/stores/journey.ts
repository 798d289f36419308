/** The stored deadline, range and earlier arrivals. */
import { ARRIVALS_KEY, JOURNEY_KEY } from '@/services/storage/keys';
import { arrivalsAt } from '@/utils/arrival/history';
import { arrivalsCodec, journeyCodec } from '@/utils/stored/journeyCodecs';

import { usePlacesStore } from './places';
import { createStoredStore } from './storedStore';

export const [useJourneyStore, journeyJournal] = createStoredStore(JOURNEY_KEY, journeyCodec);
export const [useArrivalsStore, arrivalsJournal] = createStoredStore(ARRIVALS_KEY, arrivalsCodec);

/** Erases the arrivals at places that have moved or gone. */
export function pruneArrivals(): void {
  const { value: places, isLoaded } = usePlacesStore.getState();
  const { arrivals } = useArrivalsStore.getState().value;
  const kept = isLoaded ? arrivalsAt(arrivals, places) : arrivals;
  const placeIds = arrivals.filter((arrival) => !kept.includes(arrival)).map(({ placeId }) => placeId);
  if (placeIds.length > 0) arrivalsJournal.commit({ kind: 'forget', placeIds });
}
