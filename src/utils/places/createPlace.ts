/** The one way to build a place. What is not given takes the schema's default. */
import * as v from 'valibot';

import { type Place, PlaceSchema } from '@/types/place';

const DEFAULTS = v.getDefaults(PlaceSchema);

export type NewPlace = Pick<Place, 'id' | 'name' | 'lat' | 'lon' | 'createdAt'> & Partial<Place>;

export function createPlace(fields: NewPlace): Place {
  return { ...DEFAULTS, updatedAt: fields.createdAt, ...fields };
}
