/** The line above the rows: their order, which a tap changes, and the search. */
import { type ReactElement, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPosition } from '@/hooks/useHasPosition';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { filterList } from '@/stores/listOrder';
import { usePlacesStore } from '@/stores/places';
import { changeSettings } from '@/stores/settings';
import { space } from '@/theme/metrics';
import { ORDERS } from '@/types/settings';
import { shownOn } from '@/utils/places/surfaces';

import { NorthUpNote } from '../position/NorthUpNote';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/Label';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';

export function ListControls(): ReactElement | null {
  const { orders, list } = useStrings();
  const order = useSetting('mainSort');
  const hasPosition = useHasPosition();
  const saved = usePlacesStore((state) => state.value);
  const shown = useMemo(() => shownOn('main', saved), [saved]);
  const { query, setQuery, matches, isOffered } = usePlaceSearch(shown);
  useLayoutEffect(() => filterList(matches === shown ? null : matches), [matches, shown]);
  if (shown.length === 0) return null;

  const next = ORDERS[(ORDERS.indexOf(order) + 1) % ORDERS.length];
  const name = orders[order === 'nearest' && !hasPosition ? 'alpha' : order];
  return (
    <View style={styles.line}>
      <Touchable
        testID="list-order"
        accessibilityHint={list.changeOrder}
        isRepeatable
        onPress={() => changeSettings({ mainSort: next })}
        style={styles.order}
      >
        <View style={styles.name}>
          <SectionLabel>{name}</SectionLabel>
          <Icon name="swap-vertical-outline" size={14} />
        </View>
        {isOffered && <NorthUpNote />}
      </Touchable>
      {isOffered ? (
        <View style={styles.search}>
          <SearchField testID="list-search" query={query} onChange={setQuery} />
        </View>
      ) : (
        <NorthUpNote />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  order: { justifyContent: 'center', flexShrink: 1, minWidth: 120 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  search: { flexGrow: 1, flexBasis: 140, marginVertical: space.xs },
});
