/** The marks on the pin plot. */
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { corner, space, TOUCH } from '@/theme/metrics';
import type { Pixel, Projection } from '@/utils/geo/frame';
import type { Pin } from '@/utils/geo/pins';

import { CATEGORY_ICONS } from '../places/icons';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

function centredOn({ x, y }: Pixel): StyleProp<ViewStyle> {
  return [styles.target, { left: x - TOUCH / 2, top: y - TOUCH / 2 }];
}

export function PlotPin({ pin, onPress }: { pin: Pin; onPress?: () => void }): ReactElement {
  const palette = usePalette();
  const { map } = useStrings();
  const { places } = pin;
  const [{ name, isCar, category }] = places;
  const position = centredOn(pin);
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
          <Label size="xs" weight="700" tone="page" allowFontScaling={false} numberOfLines={1}>
            {`+${places.length - 1}`}
          </Label>
        </View>
      )}
    </View>
  );
  if (!onPress) return <View style={position}>{head}</View>;
  return (
    <Touchable
      testID={isCar ? 'car-pin' : 'map-pin'}
      aria-label={places.length > 1 ? map.cluster(name, places.length - 1) : name}
      onPress={onPress}
      style={position}
    >
      {head}
    </Touchable>
  );
}

/** The only part of the plot that a fix redraws. Its ring still shows around a pin that covers the dot. */
export function UserDot({ projection }: { projection: Projection }): ReactElement | null {
  const { good, faint } = usePalette();
  const { map } = useStrings();
  const color = usePositionStore((state) => (state.signal === 'old' ? faint : good));
  const pixel = usePositionStore(useShallow(({ origin }) => origin && projection.toPixel(origin)));
  return (
    pixel && (
      <View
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
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  head: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  car: { borderRadius: corner.md },
  more: { position: 'absolute', top: -8, right: -8, paddingHorizontal: space.xs, borderRadius: corner.pill },
  ring: { borderWidth: 2, borderRadius: corner.pill, pointerEvents: 'none' },
  dot: { width: 14, height: 14, borderRadius: corner.pill },
});
