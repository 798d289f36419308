/** Field rules that the stored records share. */
import * as v from 'valibot';

export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const Moment = v.custom<string>((text) => typeof text === 'string' && !Number.isNaN(Date.parse(text)));
