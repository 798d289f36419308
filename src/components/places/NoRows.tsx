/** Why the list is empty. It never says "No places yet" of places that it has not read. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsReadingPlaces } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';

import { ActionButton } from '../ui/ActionButton';
import { Blank, Busy } from '../ui/Blank';

export function NoRows(): ReactElement | null {
  const { list, display } = useStrings();
  const { value, isLoaded } = usePlacesStore();
  const isReading = useIsReadingPlaces();
  if (value.length > 0) {
    return (
      <Blank icon="eye-off-outline" title={list.hiddenTitle} hint={list.hiddenHint}>
        <ActionButton
          label={display.title}
          emphasis="tinted"
          onPress={() => router.navigate('/settings/display')}
        />
      </Blank>
    );
  }
  if (!isLoaded) return isReading ? <Busy /> : null;
  return <Blank icon="location-outline" title={list.emptyTitle} hint={list.emptyHint} />;
}
