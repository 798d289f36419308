/** The marks on the pin plot. */
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { BAR_TEXT_GROWTH, corner, space, TOUCH } from '@/theme/metrics';
import type { Place } from '@/types/place';
import type { NameBox, Pin } from '@/utils/geo/pins';
import { type Pixel, type PlotView, toPixel } from '@/utils/geo/plotView';

import { CATEGORY_ICONS } from '../places/icons';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

export const PIN_SIZE = 34;

function centredOn({ x, y }: Pixel): StyleProp<ViewStyle> {
  return [styles.target, styles.placed, { left: x - TOUCH / 2, top: y - TOUCH / 2 }];
}

interface PinHeadProps {
  places: Place[];
  onPress?: (id: string) => void;
}

/** Memoized, so that a drag only moves it. */
const PinHead = memo(function PinHead({ places, onPress }: PinHeadProps): ReactElement {
  const palette = usePalette();
  const { map } = useStrings();
  const [{ id, name, isCar, category }] = places;
  const head = (
    <View
      style={[
        styles.head,
        isCar && styles.car,
        { backgroundColor: isCar ? palette.caution : palette.accent },
      ]}
    >
      <Icon name={isCar ? 'car' : CATEGORY_ICONS[category]} tone="page" size={18} />
      {places.length > 1 && (
        <View style={[styles.more, { backgroundColor: palette.ink }]}>
          <Label size="xs" weight="700" tone="page" maxFontSizeMultiplier={1} numberOfLines={1}>
            {`+${places.length - 1}`}
          </Label>
        </View>
      )}
    </View>
  );
  if (!onPress) return head;
  return (
    <Touchable
      testID={isCar ? 'car-pin' : 'map-pin'}
      aria-label={places.length > 1 ? map.cluster(name, places.length - 1) : name}
      onPress={() => onPress(id)}
      style={styles.target}
    >
      {head}
    </Touchable>
  );
});

export function PlotPin({ pin, onPress }: { pin: Pin } & Pick<PinHeadProps, 'onPress'>): ReactElement {
  return (
    <View style={centredOn(pin)}>
      <PinHead places={pin.places} onPress={onPress} />
    </View>
  );
}

export function PinName({ box: { name, left, top, width } }: { box: NameBox }): ReactElement {
  return (
    <Label
      testID="map-name"
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      aria-hidden
      size="xs"
      weight="600"
      isCentred
      numberOfLines={1}
      style={[styles.name, { left, top, width }]}
    >
      {name}
    </Label>
  );
}

/** The only part of the plot that a fix redraws. Its ring still shows around a pin that covers the dot. */
export function UserDot({ view }: { view: PlotView }): ReactElement | null {
  const { good, faint } = usePalette();
  const { map } = useStrings();
  const color = usePositionStore((state) => (state.signal === 'old' ? faint : good));
  const pixel = usePositionStore(useShallow(({ origin }) => origin && toPixel(view, origin)));
  return (
    pixel && (
      <View
        testID="map-user"
        accessible
        role="img"
        aria-label={map.you}
        style={[centredOn(pixel), styles.ring, { borderColor: color }]}
      >
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  placed: { position: 'absolute' },
  name: { position: 'absolute', pointerEvents: 'none' },
  head: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  car: { borderRadius: corner.md },
  more: { position: 'absolute', top: -8, right: -8, paddingHorizontal: space.xs, borderRadius: corner.pill },
  ring: { borderWidth: 2, borderRadius: corner.pill, pointerEvents: 'none' },
  dot: { width: 14, height: 14, borderRadius: corner.pill },
});
