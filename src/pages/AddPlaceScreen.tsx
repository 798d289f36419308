/** Add place, with the coordinates filled in after a long press on the map. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaceForm } from '@/components/form/PlaceForm';
import { Screen } from '@/components/frame/Screen';
import { useStrings } from '@/hooks/usePreferences';

/** A parameter that a link repeats is kept whole, in a form that the field refuses. */
const asText = (param: string | string[] = ''): string => [param].flat().join(' or ');

export function AddPlaceScreen(): ReactElement {
  const { lat, lon } = useLocalSearchParams();
  return (
    <Screen title={useStrings().list.add}>
      <PlaceForm linked={lat || lon ? { lat: asText(lat), lon: asText(lon) } : undefined} />
    </Screen>
  );
}
