/** Edit place. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { PlaceForm } from '@/components/form/PlaceForm';
import { Screen } from '@/components/frame/Screen';
import { MissingPlace } from '@/components/places/MissingPlace';
import { usePlace } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';

export function EditPlaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = usePlace(id);
  // The form outlives the place: Delete removes it before the screen has left.
  const [place, setPlace] = useState(saved);
  if (saved && saved.id !== place?.id) setPlace(saved);
  return (
    <Screen title={useStrings().form.editTitle}>
      {place?.id === id ? <PlaceForm key={id} place={place} /> : <MissingPlace />}
    </Screen>
  );
}
