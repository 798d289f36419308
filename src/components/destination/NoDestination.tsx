/** Stands in for the card under the speedometer: the way to a destination, and the range on its own. */
import type { ReactElement } from 'react';

import { useRangeText } from '@/hooks/useDestination';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
import { hasRange } from '@/utils/arrival/range';

import { ActionButton } from '../ui/ActionButton';
import { GROW, WrapRow } from '../ui/Panel';
import { ConfirmRangeButton } from './ConfirmRangeButton';
import type { OpenDialog } from './useDestinationDialogs';

export function NoDestination({ onOpen }: { onOpen: OpenDialog }): ReactElement {
  const { destination, range } = useStrings();
  const hasPlaces = usePlacesStore((state) => state.value.length > 0);
  const isDriving = hasRange(useSetting('travelMode'));
  const left = useRangeText();
  return (
    <WrapRow>
      {hasPlaces && (
        <ActionButton
          label={destination.choose}
          icon="flag-outline"
          onPress={() => onOpen('picker')}
          style={GROW}
        />
      )}
      {isDriving && (
        <ActionButton
          label={left ? range.left(left.text) : range.title}
          emphasis={left ? 'tinted' : 'plain'}
          testID="speed-range"
          onPress={() => onOpen('plan')}
          style={GROW}
        />
      )}
      <ConfirmRangeButton style={GROW} />
    </WrapRow>
  );
}
