/** The chosen destination's row. A tap picks another from the saved places, with no typing. */
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { usePlace } from '@/hooks/usePlace';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { usePlacesStore } from '@/stores/places';
import { usePositionStore } from '@/stores/position';
import { changeSettings } from '@/stores/settings';
import { sortPlaces } from '@/utils/places/order';

import { ActionButton } from '../ui/ActionButton';
import { LinkRow } from '../ui/LinkRow';
import { Dialog } from '../ui/Overlay';
import { GROW } from '../ui/Panel';
import { CheckRow } from '../ui/CheckRow';
import { PlaceRow } from './PlaceRow';

const CHOICE_HEIGHT = 56;

function DestinationPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { destination, common } = useStrings();
  const { textScale } = useLayout();
  const chosenId = useSetting('destinationId');
  const order = useSetting('mainSort');
  // Ordered once, so that nothing moves while the user is choosing.
  const [choices] = useState(() => [
    { id: null, name: destination.none },
    ...sortPlaces(usePlacesStore.getState().value, order, 'manualOrder', usePositionStore.getState().origin),
  ]);

  const list = (
    <View style={{ height: Math.min(choices.length, 8) * CHOICE_HEIGHT * textScale, flexShrink: 1 }}>
      <FlashList
        data={choices}
        renderItem={({ item }) => (
          <CheckRow
            kind="radio"
            label={item.name}
            isChecked={item.id === chosenId}
            style={{ minHeight: CHOICE_HEIGHT }}
            onPress={() => {
              changeSettings({ destinationId: item.id });
              onClose();
            }}
          />
        )}
      />
    </View>
  );
  const close = <ActionButton label={common.cancel} testID="dialog-cancel" onPress={onClose} style={GROW} />;
  return <Dialog title={destination.choose} onClose={onClose} list={list} buttons={close} />;
}

export function Destination(): ReactElement | null {
  const { destination } = useStrings();
  const place = usePlace(useSetting('destinationId'));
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
