/** The checklist with drag handles. A sortable grid mounts every row, so a long list comes a page at a time. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useStrings } from '@/hooks/usePreferences';
import { rankPlaces } from '@/stores/places';
import { space, TOUCH } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { type Surface, SURFACES } from '@/utils/places/surfaces';

import { ActionButton, IconOnlyButton } from '../ui/ActionButton';
import { CENTRED } from '../ui/ScrollColumn';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { ChecklistRow } from './ChecklistRow';
import { MoveToTopButton } from './MoveToTopButton';

const PAGE_SIZE = 24;
/** Pages overlap, so that a place can be dragged from one into the next. */
const PAGE_STEP = 20;

interface ManualOrderProps {
  places: Place[];
  surface: Surface;
  header: ReactNode;
}

export function ManualOrder({ places, surface, header }: ManualOrderProps): ReactElement {
  const { display } = useStrings();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [first, setFirst] = useState(0);
  const page = places.slice(first, first + PAGE_SIZE);
  const countAfter = places.length - first - page.length;

  function showNextPage(): void {
    setFirst(first + PAGE_STEP);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function move(from: number, to: number): void {
    if (to === from || to < 0 || to >= places.length) return;
    const ordered = [...places];
    ordered.splice(to, 0, ...ordered.splice(from, 1));
    rankPlaces(SURFACES[surface].rank, ordered);
  }

  function renderRow({ item, index }: { item: Place; index: number }): ReactElement {
    const at = first + index;
    return (
      <ChecklistRow place={item} surface={surface}>
        <MoveToTopButton place={item} surface={surface} disabled={at === 0} />
        <Sortable.Handle>
          <View
            accessible
            role="img"
            testID="drag-handle"
            aria-label={display.move(item.name)}
            accessibilityActions={[
              { name: 'up', label: display.up },
              { name: 'down', label: display.down },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              move(at, at + (nativeEvent.actionName === 'up' ? -1 : 1))
            }
            style={styles.handle}
          >
            <Icon name="reorder-three-outline" size={28} />
          </View>
        </Sortable.Handle>
      </ChecklistRow>
    );
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CENTRED, styles.body]}
    >
      {header}
      {places.length > PAGE_SIZE && (
        <View style={styles.pager}>
          <IconOnlyButton
            label={display.earlier}
            icon="chevron-back"
            disabled={first === 0}
            isRepeatable
            onPress={() => setFirst(first - PAGE_STEP)}
          />
          <Label size="sm" tone="second">
            {display.page(first + 1, first + page.length, places.length)}
          </Label>
          <IconOnlyButton
            label={display.later}
            icon="chevron-forward"
            disabled={countAfter <= 0}
            isRepeatable
            onPress={() => setFirst(first + PAGE_STEP)}
          />
        </View>
      )}
      <Sortable.Grid
        key={first}
        data={page}
        renderItem={renderRow}
        rowGap={space.sm}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scroller}
        onDragEnd={({ fromIndex, toIndex }) => move(first + fromIndex, first + toIndex)}
      />
      {countAfter > 0 && (
        <ActionButton
          label={display.more(countAfter)}
          icon="chevron-forward"
          emphasis="tinted"
          onPress={showNextPage}
          style={styles.more}
        />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.md },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  more: { marginTop: space.sm },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
