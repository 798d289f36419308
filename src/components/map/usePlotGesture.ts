/** Drag and pinch on the pin plot. */
import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { PlotCamera } from './usePlotCamera';

/** A browser sends its click just after the drag has ended. */
const CLICK_DELAY_MS = 50;
const MIN_DRAG_PX = 8;

/** Also says whether the plot is being moved, when a finger on it presses nothing. */
export function usePlotGesture({ pan, zoom }: PlotCamera): [ComposedGesture, boolean] {
  const [activeCount, setActiveCount] = useState(0);
  const gesture = useMemo(() => {
    const start = (): void => setActiveCount((count) => count + 1);
    const end = (): void => void setTimeout(() => setActiveCount((count) => count - 1), CLICK_DELAY_MS);
    const drag = Gesture.Pan()
      .withTestId('plot-drag')
      .averageTouches(true)
      .minDistance(MIN_DRAG_PX)
      .onChange(({ changeX, changeY }) => pan({ x: changeX, y: changeY }));
    const pinch = Gesture.Pinch()
      .withTestId('plot-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY }));
    return Gesture.Simultaneous(...[drag, pinch].map((each) => each.runOnJS(true).onStart(start).onEnd(end)));
  }, [pan, zoom]);
  return [gesture, activeCount > 0];
}
