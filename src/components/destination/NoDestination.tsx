/** Stands in for the card under the speedometer: the way to a destination, and the range on its own. */
import { type ReactElement, useState } from 'react';

import { useRangeText } from '@/hooks/useDestination';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
import { hasRange } from '@/utils/arrival/range';

import { DestinationPicker } from '../places/DestinationPicker';
import { ActionButton } from '../ui/ActionButton';
import { GROW, WrapRow } from '../ui/Panel';
import { PlanDialog } from './PlanDialog';

export function NoDestination(): ReactElement {
  const { destination, range } = useStrings();
  const hasPlaces = usePlacesStore((state) => state.value.length > 0);
  const isDriving = hasRange(useSetting('travelMode'));
  const left = useRangeText();
  const [open, setOpen] = useState<'picker' | 'plan' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <WrapRow>
      {hasPlaces && (
        <ActionButton
          label={destination.choose}
          icon="flag-outline"
          onPress={() => setOpen('picker')}
          style={GROW}
        />
      )}
      {isDriving && (
        <ActionButton
          label={left ? range.left(left.text) : range.title}
          emphasis={left ? 'tinted' : 'plain'}
          testID="speed-range"
          onPress={() => setOpen('plan')}
          style={GROW}
        />
      )}
      {open === 'picker' && <DestinationPicker onClose={close} />}
      {open === 'plan' && <PlanDialog onClose={close} />}
    </WrapRow>
  );
}
