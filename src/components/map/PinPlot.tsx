/** A map without tiles: pins, the user's position, callouts and the long press. */
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { space, TOUCH } from '@/theme/metrics';
import { type Frame, type Pixel, projectFrame, type Size } from '@/utils/geo/frame';
import { groupPins, type Pin } from '@/utils/geo/pins';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { PinCallout } from './PinCallout';
import { PlotPin, UserDot } from './PlotMarks';
import type { MapProps } from './types';
import { useStartingFrame } from './useStartingFrame';

export function PinPlot({ places, actions }: MapProps): ReactElement {
  const { map } = useStrings();
  const { raised } = usePalette();
  const whole = useStartingFrame(places);
  const [size, setSize] = useState<Size | null>(null);
  const [zoomed, setZoomed] = useState<Frame | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const touched = useRef<Pixel>({ x: 0, y: 0 });

  const projection = useMemo(() => size && projectFrame(zoomed ?? whole, size), [zoomed, whole, size]);
  const pins = useMemo(
    () => (projection && size ? groupPins(places, projection, size, TOUCH) : []),
    [places, projection, size],
  );
  const chosen: Pin | undefined = pins.find((pin) => pin.places[0].id === chosenId);

  function noteTouch({ nativeEvent }: GestureResponderEvent): void {
    touched.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function addHere(): void {
    const point = projection?.toPoint(touched.current);
    if (point) actions?.onLongPress(point);
  }

  function zoom(frame: Frame | null): void {
    setChosenId(null);
    setZoomed(frame);
  }

  return (
    <View
      testID="pin-plot"
      aria-hidden={!actions}
      style={[styles.plot, { backgroundColor: raised }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {actions && (
        <Pressable
          testID="plot-ground"
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPressIn={noteTouch}
          onPress={() => setChosenId(null)}
          onLongPress={addHere}
        />
      )}
      <Label size="xs" tone="second" style={styles.note}>
        {map.plain}
      </Label>
      {projection && <UserDot projection={projection} />}
      {pins.map((pin) => (
        <PlotPin
          key={pin.places[0].id}
          pin={pin}
          onPress={actions && (() => setChosenId(pin.places[0].id))}
        />
      ))}
      {zoomed && (
        <ActionButton
          label={map.zoomOut}
          icon="scan-outline"
          emphasis="filled"
          onPress={() => zoom(null)}
          style={styles.zoomOut}
        />
      )}
      {chosen && size && actions && (
        <PinCallout
          places={chosen.places}
          isAtTop={chosen.y > size.height / 2}
          onOpen={actions.onOpen}
          onZoom={zoom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, overflow: 'hidden' },
  note: { position: 'absolute', left: space.md, bottom: space.md, pointerEvents: 'none' },
  zoomOut: { position: 'absolute', right: space.sm, top: space.sm },
});
