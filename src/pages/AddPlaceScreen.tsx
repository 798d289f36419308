/** Add place, with the coordinates filled in after a long press on the map. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaceForm } from '@/components/form/PlaceForm';
import { Screen } from '@/components/frame/Screen';
import { useStrings } from '@/hooks/usePreferences';

export function AddPlaceScreen(): ReactElement {
  const { lat, lon } = useLocalSearchParams();
  return (
    <Screen title={useStrings().list.add}>
      <PlaceForm pressed={typeof lat === 'string' && typeof lon === 'string' ? { lat, lon } : undefined} />
    </Screen>
  );
}
