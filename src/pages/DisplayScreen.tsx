/** Display settings: which places the main screen and the widget show, and in what order. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { ChecklistRow } from '@/components/settings/ChecklistRow';
import { ManualOrder } from '@/components/settings/ManualOrder';
import { MatchActions } from '@/components/settings/MatchActions';
import { MoveToTopButton } from '@/components/settings/MoveToTopButton';
import { CENTRED } from '@/components/ui/ScrollColumn';
import { Label } from '@/components/ui/Label';
import { Options } from '@/components/ui/Options';
import { Section } from '@/components/ui/Panel';
import { NoMatches, SearchField } from '@/components/ui/SearchField';
import { useHasPosition } from '@/hooks/useHasPosition';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
import { usePositionStore } from '@/stores/position';
import { changeSettings } from '@/stores/settings';
import { space } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { ORDERS } from '@/types/settings';
import { sortPlaces } from '@/utils/places/order';
import { type Surface, SURFACES } from '@/utils/places/surfaces';

const NOT_ANCHORED = { disabled: true };

export function DisplayScreen(): ReactElement {
  const { display, orders, list } = useStrings();
  const [surface, setSurface] = useState<Surface>('main');
  const { sort, rank } = SURFACES[surface];
  const order = useSetting(sort);
  const saved = usePlacesStore((state) => state.value);
  // One position for the whole visit, so that rows stay put while they are being ticked.
  const hasPosition = useHasPosition();
  const origin = useMemo(() => (hasPosition ? usePositionStore.getState().origin : null), [hasPosition]);
  const places = useMemo(() => sortPlaces(saved, order, rank, origin), [saved, order, rank, origin]);
  const { query, setQuery, matches, isOffered } = usePlaceSearch(places);
  const isSearching = matches !== places;
  const hint = places.length === 0 ? list.emptyTitle : surface === 'widget' && display.widgetHint;
  const listRef = useRef<FlashListRef<Place>>(null);

  function search(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const header = (
    <View style={styles.header}>
      <Options
        isTabs
        label={display.title}
        values={['main', 'widget']}
        names={display.surfaces}
        minWidth={100}
        chosen={surface}
        onChoose={setSurface}
      />
      {isSearching ? (
        matches.length > 0 && <MatchActions matches={matches} surface={surface} />
      ) : (
        <>
          <Section title={display.order}>
            <Options
              label={display.order}
              values={ORDERS}
              names={orders}
              minWidth={110}
              chosen={order}
              onChoose={(chosen) => changeSettings({ [sort]: chosen })}
            />
          </Section>
          <Section title={display.shown}>
            {hint && (
              <Label size="sm" tone="second">
                {hint}
              </Label>
            )}
          </Section>
        </>
      )}
    </View>
  );

  return (
    <Screen title={display.title}>
      {isOffered && (
        <View style={[CENTRED, styles.search]}>
          <SearchField query={query} onChange={search} testID="display-search" />
        </View>
      )}
      {order === 'manual' && !isSearching ? (
        <ManualOrder key={surface} places={places} surface={surface} header={header} />
      ) : (
        <View style={[CENTRED, styles.list]}>
          <FlashList
            ref={listRef}
            data={matches}
            ListEmptyComponent={isSearching ? NoMatches : null}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={header}
            maintainVisibleContentPosition={NOT_ANCHORED}
            contentContainerStyle={styles.padded}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <ChecklistRow place={item} surface={surface}>
                  {order === 'manual' && (
                    <MoveToTopButton place={item} surface={surface} disabled={item === places[0]} />
                  )}
                </ChecklistRow>
              </View>
            )}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  search: { paddingHorizontal: space.md, paddingTop: space.inset, paddingBottom: space.xs },
  list: { flex: 1 },
  padded: { padding: space.md },
  row: { paddingBottom: space.sm },
});
