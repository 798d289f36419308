/** A map without tiles: pins, the user's position, callouts and the long press. */
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayout } from '@/hooks/useLayout';
import { usePalette, useStrings } from '@/hooks/usePreferences';
import { BAR_TEXT_GROWTH, space, TOUCH, typeScale } from '@/theme/metrics';
import type { Place } from '@/types/place';
import type { Point } from '@/types/position';
import { groupPins, type Pin, pinsOf, placeNames, visiblePins } from '@/utils/geo/pins';
import { type Pixel, type PlotView, type Size, toPoint } from '@/utils/geo/plotView';

import { EmptyState } from '../ui/EmptyState';
import { Label } from '../ui/Label';
import { MapHint } from './MapHint';
import { PinCallout } from './PinCallout';
import { PlotButtons, ScaleBar } from './PlotControls';
import { PIN_SIZE, PinName, PlotPin, UserDot } from './PlotMarks';
import type { MapProps } from './types';
import { useFramedPoints } from './useFramedPoints';
import { usePlotCamera } from './usePlotCamera';
import { usePlotGesture } from './usePlotGesture';

interface PlotProps {
  places: readonly Place[];
  points: readonly Point[];
  size: Size;
}

/** More places than this would tile the plot with pins, which is slow to draw and hard to read. */
const CROWD = 100;
const CROWD_SPACING_PX = 1.75 * TOUCH;

function usePins(places: readonly Place[], view: PlotView): Pin[] {
  const all = useMemo(() => pinsOf(places), [places]);
  const spacing = (places.length > CROWD ? CROWD_SPACING_PX : TOUCH) / view.pxPerUnit;
  const groups = useMemo(() => groupPins(all, spacing), [all, spacing]);
  return visiblePins(groups, view);
}

function StillPlot({ places, points, size }: PlotProps): ReactElement {
  const [view] = usePlotCamera(points, size);
  return (
    <>
      <ScaleBar camera={view} />
      <UserDot view={view} />
      {usePins(places, view).map((pin) => (
        <PlotPin key={pin.places[0].id} pin={pin} />
      ))}
    </>
  );
}

function MovablePlot({ places, points, size, actions }: PlotProps & Required<MapProps>): ReactElement {
  const { textScale } = useLayout();
  const [view, camera] = usePlotCamera(points, size);
  const [gesture, isMoving] = usePlotGesture(camera);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const touched = useRef<Pixel>({ x: 0, y: 0 });
  const pins = usePins(places, view);
  const chosen = pins.find((pin) => pin.places[0].id === chosenId);
  const names = placeNames(pins, size, PIN_SIZE, typeScale.xs * Math.min(textScale, BAR_TEXT_GROWTH));
  if (isMoving && chosenId) setChosenId(null);

  function noteTouch({ nativeEvent }: GestureResponderEvent): void {
    touched.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function addHere(): void {
    const point = toPoint(view, touched.current);
    if (point && !isMoving) actions.onLongPress(point);
  }

  function zoomToGroup(group: Pin): void {
    setChosenId(null);
    camera.show(group.places);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Pressable
            testID="plot-ground"
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPressIn={noteTouch}
            onPress={() => setChosenId(null)}
            onLongPress={addHere}
          />
          <UserDot view={view} />
          {names.map((box) => box.id !== chosenId && <PinName key={box.id} box={box} />)}
          {pins.map((pin) => (
            <PlotPin key={pin.places[0].id} pin={pin} onPress={setChosenId} />
          ))}
        </View>
      </GestureDetector>
      <ScaleBar camera={view} />
      {chosen ? (
        <PinCallout
          places={chosen.places}
          isAtTop={chosen.y > size.height / 2}
          onOpen={actions.onOpen}
          onZoom={() => zoomToGroup(chosen)}
        />
      ) : (
        <PlotButtons camera={camera} pins={pins} />
      )}
    </>
  );
}

export function PinPlot({ places, actions }: MapProps): ReactElement {
  const { map } = useStrings();
  const { raised } = usePalette();
  const points = useFramedPoints(places);
  const [size, setSize] = useState<Size | null>(null);
  // With nothing on it, a press would stand for no known spot.
  if (points.length === 0)
    return <EmptyState icon="map-outline" title={map.emptyTitle} hint={map.emptyHint} />;

  const plot = size && { places, points, size };
  return (
    <>
      <View
        testID="pin-plot"
        aria-hidden={!actions}
        style={[styles.plot, { backgroundColor: raised }]}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => width > 0 && setSize({ width, height })}
      >
        <Label size="xs" tone="second" maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.note}>
          {map.plain}
        </Label>
        {plot && (actions ? <MovablePlot {...plot} actions={actions} /> : <StillPlot {...plot} />)}
      </View>
      {actions && <MapHint />}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, overflow: 'hidden' },
  note: { position: 'absolute', left: space.inset, top: space.sm, pointerEvents: 'none' },
});
