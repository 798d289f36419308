/** Stands in for a linked place that is still being read, cannot be read, or is gone. */
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';

import { DeadEnd } from '../frame/DeadEnd';
import { Busy } from '../ui/Blank';

export function MissingPlace(): ReactElement | null {
  const { detail } = useStrings();
  const { isLoaded, fault } = usePlacesStore();
  if (isLoaded) return <DeadEnd title={detail.goneTitle} hint={detail.goneHint} />;
  return fault === null || fault === 'slow' ? <Busy /> : null;
}
