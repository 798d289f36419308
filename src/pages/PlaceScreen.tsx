/** Place detail. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaceDetail } from '@/components/detail/PlaceDetail';
import { Screen } from '@/components/frame/Screen';
import { MissingPlace } from '@/components/places/MissingPlace';
import { usePlace } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';

export function PlaceScreen(): ReactElement {
  const { detail } = useStrings();
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={place?.name ?? detail.title}>
      {place ? <PlaceDetail key={place.id} place={place} /> : <MissingPlace />}
    </Screen>
  );
}
