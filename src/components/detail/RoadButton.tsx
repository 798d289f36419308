/** Asks for a road estimate. It stays hidden while the routing service gives none. */
import { type ReactElement, useEffect } from 'react';

import { useHasPosition } from '@/hooks/useHasPosition';
import { useStrings } from '@/hooks/usePreferences';
import { fetchRoad, useRoadsStore } from '@/stores/roads';
import type { Place } from '@/types/place';

import { ActionButton } from '../ui/ActionButton';
import { GROW } from '../ui/Panel';

export function RoadButton({ place }: { place: Place }): ReactElement | null {
  const { detail } = useStrings();
  const hasPosition = useHasPosition();
  const hasRoad = useRoadsStore((state) => state.roads.has(place.id));
  // Asking once is the only way to learn whether the service has an answer.
  useEffect(() => {
    if (hasPosition && !useRoadsStore.getState().roads.has(place.id)) void fetchRoad(place);
  }, [place, hasPosition]);

  return hasRoad ? (
    <ActionButton
      label={detail.routeEstimate}
      icon="git-branch-outline"
      onPress={() => fetchRoad(place)}
      style={GROW}
    />
  ) : null;
}
