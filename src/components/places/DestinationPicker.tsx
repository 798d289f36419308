/** Picks the destination from the saved places. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePlaceMetrics } from '@/hooks/usePlaceMetrics';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { usePalette, useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
import { usePositionStore } from '@/stores/position';
import { changeSettings } from '@/stores/settings';
import { space } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { sortPlaces } from '@/utils/places/order';

import { ActionButton } from '../ui/ActionButton';
import { CheckRow, type CheckRowProps } from '../ui/CheckRow';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Dialog } from '../ui/Overlay';
import { GROW } from '../ui/Panel';
import { NoMatches, SearchField } from '../ui/SearchField';

const CHOICE_HEIGHT = 56;
/** The half row shows that the list goes on. */
const VISIBLE_CHOICES = 7.5;
const NO_DESTINATION = { id: null };
const NOT_ANCHORED = { disabled: true };
const MOSTLY_VISIBLE = { itemVisiblePercentThreshold: 75, minimumViewTime: 0 };

type Choice = Place | typeof NO_DESTINATION;

function PlaceChoice({ place, ...rest }: { place: Place } & Omit<CheckRowProps, 'label'>): ReactElement {
  const { distance, isOld } = usePlaceMetrics(place, ({ distance, isOld }) => ({ distance, isOld }));
  return (
    <CheckRow label={place.name} accessibilityHint={distance} {...rest}>
      <Label size="sm" weight="600" tone={isOld ? 'faint' : 'ink'} testID="choice-distance">
        {distance}
      </Label>
    </CheckRow>
  );
}

export function DestinationPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { destination, search, common } = useStrings();
  const borderColor = usePalette().rule;
  const { textScale } = useLayout();
  const destinationId = useSetting('destinationId');
  const order = useSetting('mainSort');
  // Ordered once, so that nothing moves while the user is choosing.
  const [places] = useState(() =>
    sortPlaces(usePlacesStore.getState().value, order, 'manualOrder', usePositionStore.getState().origin),
  );
  const { query, setQuery, matches, isOffered } = usePlaceSearch(places);
  const isSearching = matches !== places;
  const choices = useMemo<readonly Choice[]>(
    () => (isSearching ? matches : [NO_DESTINATION, ...matches]),
    [isSearching, matches],
  );
  const chosenIndex = choices.findIndex(({ id }) => id === destinationId);
  const [lastVisibleIndex, setLastVisibleIndex] = useState(Infinity);
  const countBelow = choices.length - 1 - lastVisibleIndex;
  const listRef = useRef<FlashListRef<Choice>>(null);

  function searchFromTop(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderChoice({ item }: { item: Choice }): ReactElement {
    const choice = {
      kind: 'radio' as const,
      isChecked: item.id === destinationId,
      style: styles.choice,
      onPress: () => {
        changeSettings({ destinationId: item.id });
        onClose();
      },
    };
    return item.id === null ? (
      <CheckRow label={destination.none} {...choice} />
    ) : (
      <PlaceChoice place={item} {...choice} />
    );
  }

  const height = Math.min(places.length + 1, VISIBLE_CHOICES) * CHOICE_HEIGHT * textScale;
  const list = (
    <>
      {isOffered && (
        // A browser gives a dialog's first focus to this box. On the field it would raise the keyboard.
        <View tabIndex={-1}>
          <SearchField query={query} onChange={searchFromTop} testID="destination-search" />
        </View>
      )}
      <View style={[styles.list, { height, borderColor }]}>
        <FlashList
          // Clearing the search goes back to the chosen place.
          key={String(isSearching)}
          ref={listRef}
          data={choices}
          renderItem={renderChoice}
          initialScrollIndex={!isSearching && chosenIndex > 1 ? chosenIndex - 1 : undefined}
          ListEmptyComponent={NoMatches}
          maintainVisibleContentPosition={NOT_ANCHORED}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          viewabilityConfig={MOSTLY_VISIBLE}
          onViewableItemsChanged={({ viewableItems }) =>
            setLastVisibleIndex(viewableItems.at(-1)?.index ?? Infinity)
          }
        />
      </View>
    </>
  );
  const buttons = (
    <>
      {countBelow > 0 && (
        <View style={[GROW, styles.more]}>
          <Icon name="chevron-down" />
          <Label size="sm" tone="second">
            {search.more(countBelow)}
          </Label>
        </View>
      )}
      <ActionButton label={common.cancel} testID="dialog-cancel" onPress={onClose} style={GROW} />
    </>
  );
  return <Dialog title={destination.choose} onClose={onClose} list={list} buttons={buttons} />;
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  choice: { minHeight: CHOICE_HEIGHT, paddingVertical: space.xs, paddingRight: space.sm },
  more: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
