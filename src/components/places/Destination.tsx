/** The destination's row under the compass. A tap picks another from the saved places, with no typing. */
import { type ReactElement, useState } from 'react';

import { useDestination } from '@/hooks/useDestination';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';

import { LinkRow } from '../ui/LinkRow';
import { DestinationPicker } from './DestinationPicker';
import { PlaceRow } from './PlaceRow';

export function Destination(): ReactElement | null {
  const { destination } = useStrings();
  const place = useDestination();
  const hasPlaces = usePlacesStore((state) => state.value.length > 0);
  const [isPicking, setPicking] = useState(false);
  if (!hasPlaces) return null;
  return (
    <>
      {place ? (
        <PlaceRow place={place} accessibilityHint={destination.change} onPress={() => setPicking(true)} />
      ) : (
        <LinkRow label={destination.choose} icon="flag-outline" onPress={() => setPicking(true)} />
      )}
      {isPicking && <DestinationPicker onClose={() => setPicking(false)} />}
    </>
  );
}
