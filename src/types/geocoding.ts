/** Why an address search failed: the message of the error that `geocode` throws. */

export type GeocodeFailure = 'offline' | 'permission' | 'unsupported';
