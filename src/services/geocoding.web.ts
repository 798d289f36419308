/** Browsers have no geocoder. */
import type { GeocodeFailure } from '@/types/geocoding';
import type { AddressMatch } from '@/types/place';

export async function geocode(_text: string): Promise<AddressMatch[]> {
  throw new Error('unsupported' satisfies GeocodeFailure);
}
