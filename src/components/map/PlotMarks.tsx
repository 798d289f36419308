/** The marks on the pin plot. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { corner, TOUCH } from '@/theme/metrics';
import type { Projection } from '@/utils/geo/frame';
import type { Pin } from '@/utils/geo/pins';

import { CATEGORY_ICONS } from '../places/icons';
import { Glyph } from '../ui/Glyph';
import { Label } from '../ui/Label';
import { Touch } from '../ui/Touch';

const DOT = 16;

export function PlotPin({
  pin: { x, y, places },
  onPress,
}: {
  pin: Pin;
  onPress?: () => void;
}): ReactElement {
  const palette = usePalette();
  const { map } = useStrings();
  const [{ name, isCar, category }] = places;
  const position = [styles.target, { left: x - TOUCH / 2, top: y - TOUCH / 2 }];
  const head = (
    <View
      style={[
        styles.head,
        isCar && styles.car,
        { backgroundColor: isCar ? palette.caution : palette.accent },
      ]}
    >
      {places.length > 1 && !isCar ? (
        <Label size="xs" weight="700" tone="page" allowFontScaling={false}>
          {places.length}
        </Label>
      ) : (
        <Glyph name={isCar ? 'car' : CATEGORY_ICONS[category]} tone="page" size={18} />
      )}
    </View>
  );
  if (!onPress) return <View style={position}>{head}</View>;
  return (
    <Touch
      testID={isCar ? 'car-pin' : 'map-pin'}
      aria-label={places.length > 1 ? map.cluster(name, places.length - 1) : name}
      onPress={onPress}
      style={position}
    >
      {head}
    </Touch>
  );
}

/** The only part of the plot that a fix redraws. */
export function UserDot({ projection }: { projection: Projection }): ReactElement | null {
  const { good, faint, page } = usePalette();
  const { map } = useStrings();
  const isOld = usePositionStore((state) => state.signal === 'old');
  const pixel = usePositionStore(useShallow(({ from }) => from && projection.toPixel(from)));
  if (!pixel) return null;
  const look = {
    left: pixel.x - DOT / 2,
    top: pixel.y - DOT / 2,
    backgroundColor: isOld ? faint : good,
    borderColor: page,
  };
  return <View accessible role="img" aria-label={map.you} style={[styles.dot, look]} />;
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
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderWidth: 2,
    borderRadius: corner.pill,
    pointerEvents: 'none',
  },
});
