/** Stands in for a linked place that is still being read, cannot be read, or is gone. */
import type { ReactElement } from 'react';

import { useIsReadingPlaces } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';

import { DeadEnd } from '../frame/DeadEnd';
import { Busy } from '../ui/Blank';

export function MissingPlace(): ReactElement | null {
  const { detail } = useStrings();
  const isLoaded = usePlacesStore((state) => state.isLoaded);
  const isReading = useIsReadingPlaces();
  if (isLoaded) return <DeadEnd title={detail.goneTitle} hint={detail.goneHint} />;
  return isReading ? <Busy /> : null;
}
