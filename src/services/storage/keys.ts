/** The storage keys of format 1. */

export const PLACES_KEY = 'ddf.places';
export const SETTINGS_KEY = 'ddf.settings';
export const POSITION_KEY = 'ddf.position';
export const JOURNEY_KEY = 'ddf.journey';
export const ARRIVALS_KEY = 'ddf.arrivals';
