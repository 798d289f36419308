/**
 * The main list. Its items are positions, not places: a change of order reaches only the rows on screen
 * whose place has changed, so a fix costs the same however long the list is.
 */
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPosition } from '@/hooks/useHasPosition';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { holdOrder, releaseOrder, useListOrderStore } from '@/stores/listOrder';
import { space } from '@/theme/metrics';

import { NorthUpNote } from '../position/NorthUpNote';
import { CENTRED } from '../ui/ScrollColumn';
import { SectionLabel } from '../ui/Label';
import { EmptyList } from './EmptyList';
import { openPlace } from './openPlace';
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
const NOT_ANCHORED = { disabled: true };

export function PlaceList({ above }: { above?: ReactNode }): ReactElement {
  const { orders } = useStrings();
  const order = useSetting('mainSort');
  const hasPosition = useHasPosition();
  const count = useListOrderStore((state) => state.places.length);
  const slots = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  useFocusEffect(releaseOnBlur);

  const header = (
    <View style={styles.header}>
      {above}
      {count > 0 && (
        <View style={styles.caption}>
          <SectionLabel>{orders[order === 'nearest' && !hasPosition ? 'alpha' : order]}</SectionLabel>
          <NorthUpNote />
        </View>
      )}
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
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyList}
        maintainVisibleContentPosition={NOT_ANCHORED}
        onScrollBeginDrag={() => holdOrder('drag')}
        onScrollEndDrag={() => releaseOrder('drag')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.inset, paddingHorizontal: space.md, paddingTop: space.inset, paddingBottom: space.sm },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  row: { marginHorizontal: space.md, marginBottom: space.sm },
});
