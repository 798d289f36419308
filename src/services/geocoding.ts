/** Address search through the phone's own geocoder. */
import * as Location from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';
import pTimeout from 'p-timeout';

import type { GeocodeFailure } from '@/types/geocoding';
import type { AddressMatch } from '@/types/place';
import type { Point } from '@/types/position';
import { isOnEarth } from '@/utils/geo/sphere';

const MAX_MATCHES = 5;
/** Android's geocoder has no timeout of its own. */
const SEARCH_TIMEOUT_MS = 10_000;
const LABEL_TIMEOUT_MS = 3000;

async function labelFor({ lat, lon }: Point): Promise<string> {
  const lookUp = Location.reverseGeocodeAsync({ latitude: lat, longitude: lon });
  const [found] = await pTimeout(lookUp, { milliseconds: LABEL_TIMEOUT_MS });
  const street = found.name ?? [found.streetNumber, found.street].filter(Boolean).join(' ');
  const parts = new Set([street, found.city, found.region, found.postalCode, found.country]);
  return found.formattedAddress ?? [...parts].filter(Boolean).join(', ');
}

async function search(text: string): Promise<Point[]> {
  const found = await pTimeout(Location.geocodeAsync(text), { milliseconds: SEARCH_TIMEOUT_MS });
  // Offline, a geocoder may answer with nothing instead of failing.
  if (found.length === 0 && (await getNetworkStateAsync()).isInternetReachable === false) throw new Error();
  return found.map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude })).filter(isOnEarth);
}

/** Throws an error whose message is a `GeocodeFailure`. */
export async function geocode(text: string): Promise<AddressMatch[]> {
  const points = await search(text).catch((error: { code?: string }) => {
    const failure: GeocodeFailure = error.code === 'ERR_LOCATION_UNAUTHORIZED' ? 'permission' : 'offline';
    throw new Error(failure);
  });
  const matches: AddressMatch[] = [];
  // One at a time: Apple limits the rate of requests.
  for (const point of points.slice(0, MAX_MATCHES)) {
    matches.push({ ...point, label: (await labelFor(point).catch(() => '')) || text });
  }
  return matches;
}
