/**
 * The main list. Its items are positions, not places: a change of order reaches only the rows on screen
 * whose place has changed, so a fix costs the same however long the list is.
 */
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { holdOrder, releaseOrder, setListScrolled, useListOrderStore } from '@/stores/listOrder';
import { space } from '@/theme/metrics';

import { CENTRED } from '../ui/ScrollColumn';
import { NoMatches } from '../ui/SearchField';
import { EmptyList } from './EmptyList';
import { openPlace } from './openPlace';
import { ListControls } from './ListControls';
import { PlaceRow } from './PlaceRow';

const Slot = memo(function Slot({ index }: { index: number }): ReactElement | null {
  const place = useListOrderStore((state) => state.places[index]);
  return place ? (
    <PlaceRow
      place={place}
      style={styles.row}
      onPressIn={() => holdOrder('press')}
      onPressOut={() => releaseOrder('press')}
      onPress={() => openPlace(place.id)}
    />
  ) : null;
});

const renderSlot = ({ item }: ListRenderItemInfo<number>): ReactElement => <Slot index={item} />;
const releaseOnBlur = () => (): void => releaseOrder();
/** A row that is mounted off screen costs as much on each fix as one in view. */
const OFF_SCREEN_PX = 120;
const NOT_ANCHORED = { disabled: true };

export function PlaceList({ above }: { above?: ReactNode }): ReactElement {
  const count = useListOrderStore((state) => state.places.length);
  const isFiltered = useListOrderStore((state) => state.filter !== null);
  const slots = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  useFocusEffect(releaseOnBlur);

  const header = (
    <View style={styles.header}>
      {above}
      <ListControls />
    </View>
  );

  return (
    <View
      testID="place-list"
      style={[CENTRED, styles.list]}
      onTouchStart={() => holdOrder('touch')}
      onTouchEnd={() => releaseOrder('touch')}
      onTouchCancel={() => releaseOrder('touch')}
    >
      <FlashList
        data={slots}
        renderItem={renderSlot}
        keyExtractor={String}
        drawDistance={OFF_SCREEN_PX}
        ListHeaderComponent={header}
        ListEmptyComponent={isFiltered ? NoMatches : EmptyList}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        maintainVisibleContentPosition={NOT_ANCHORED}
        onScroll={({ nativeEvent }) => setListScrolled(nativeEvent.contentOffset.y > 0)}
        onScrollBeginDrag={() => holdOrder('drag')}
        onScrollEndDrag={() => releaseOrder('drag')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.sm, paddingHorizontal: space.md },
  row: { marginHorizontal: space.md, marginBottom: space.sm },
});
