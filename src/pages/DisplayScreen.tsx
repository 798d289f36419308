/** Display settings: which places the main screen and the widget show, and in what order. */
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { ChecklistRow } from '@/components/settings/ChecklistRow';
import { ManualOrder } from '@/components/settings/ManualOrder';
import { type Surface, SURFACES } from '@/utils/places/surfaces';
import { CENTRED } from '@/components/ui/ScrollColumn';
import { Label } from '@/components/ui/Label';
import { Options } from '@/components/ui/Options';
import { Section } from '@/components/ui/Panel';
import { useHasPosition } from '@/hooks/useHasPosition';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
import { usePositionStore } from '@/stores/position';
import { changeSettings } from '@/stores/settings';
import { space } from '@/theme/metrics';
import { ORDERS } from '@/types/settings';
import { sortPlaces } from '@/utils/places/order';

export function DisplayScreen(): ReactElement {
  const { display, orders, list } = useStrings();
  const [surface, setSurface] = useState<Surface>('main');
  const { sort, rank } = SURFACES[surface];
  const order = useSetting(sort);
  const saved = usePlacesStore((state) => state.value);
  // One position for the whole visit, so that rows stay put while they are being ticked.
  const hasPosition = useHasPosition();
  const from = useMemo(() => (hasPosition ? usePositionStore.getState().origin : null), [hasPosition]);
  const places = useMemo(() => sortPlaces(saved, order, rank, from), [saved, order, rank, from]);
  const hint = places.length === 0 ? list.emptyTitle : surface === 'widget' && display.widgetHint;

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
    </View>
  );

  return (
    <Screen title={display.title}>
      {order === 'manual' ? (
        <ManualOrder key={surface} places={places} surface={surface} header={header} />
      ) : (
        <View style={[CENTRED, styles.list]}>
          <FlashList
            data={places}
            ListHeaderComponent={header}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.padded}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <ChecklistRow place={item} surface={surface} />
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
  list: { flex: 1 },
  padded: { padding: space.md },
  row: { paddingBottom: space.sm },
});
