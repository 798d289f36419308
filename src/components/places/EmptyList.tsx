/** Why the list is empty. It never says "No places yet" of places that it has not read. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsReadingPlaces } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';

import { ActionButton } from '../ui/ActionButton';
import { EmptyState, Spinner } from '../ui/EmptyState';

export function EmptyList(): ReactElement | null {
  const { list, display } = useStrings();
  const hasPlaces = usePlacesStore((state) => state.value.length > 0);
  const isLoaded = usePlacesStore((state) => state.isLoaded);
  const isReading = useIsReadingPlaces();
  if (hasPlaces) {
    return (
      <EmptyState icon="eye-off-outline" title={list.hiddenTitle} hint={list.hiddenHint}>
        <ActionButton
          label={display.title}
          emphasis="tinted"
          onPress={() => router.navigate('/settings/display')}
        />
      </EmptyState>
    );
  }
  if (!isLoaded) return isReading ? <Spinner /> : null;
  return <EmptyState icon="location-outline" title={list.emptyTitle} hint={list.emptyHint} />;
}
