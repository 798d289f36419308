/** What each state of location access allows. Null is a state that the device has not reported yet. */
import type { Access } from '@/types/position';

export function isAllowed(access: Access | null): access is 'granted' | 'approximate' {
  return access === 'granted' || access === 'approximate';
}

export function isBlocked(access: Access | null): access is 'denied' | 'off' {
  return access === 'denied' || access === 'off';
}
