/** Stands in for a linked place that is still being read, cannot be read, or is gone. */
import type { ReactElement } from 'react';

import { useIsReadingPlaces } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';

import { NotFoundMessage } from '../frame/NotFoundMessage';
import { Spinner } from '../ui/EmptyState';

export function MissingPlace(): ReactElement | null {
  const { detail } = useStrings();
  const isLoaded = usePlacesStore((state) => state.isLoaded);
  const isReading = useIsReadingPlaces();
  if (isLoaded) return <NotFoundMessage title={detail.goneTitle} hint={detail.goneHint} />;
  return isReading ? <Spinner /> : null;
}
