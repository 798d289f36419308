/** Where the pin plot looks. It frames the points until the user moves it. */
import { useMemo, useState } from 'react';

import { usePositionStore } from '@/stores/position';
import { TOUCH } from '@/theme/metrics';
import type { Point } from '@/types/position';
import {
  type Camera,
  fitCamera,
  panCamera,
  type Pixel,
  type PlotView,
  type Size,
  toWorld,
  zoomCamera,
} from '@/utils/geo/plotView';

export interface PlotCamera {
  pan: (by: Pixel) => void;
  /** About the plot's centre, unless a focus is given. */
  zoom: (factor: number, focus?: Pixel) => void;
  showAll: () => void;
  showUser: () => void;
  /** As close as holds them all. */
  show: (points: readonly Point[]) => void;
}

/** Some ground around a lone pin. */
const MIN_SPAN_M = 200;
const MIN_GROUP_SPAN_M = 10;

/** The plot less a margin for the pins, and above and below for their names and the buttons. */
function roomIn({ width, height }: Size): Size {
  return {
    width: Math.min(0.8 * width, width - 1.5 * TOUCH),
    height: Math.max(height / 2, height - 4.5 * TOUCH),
  };
}

export function usePlotCamera(points: readonly Point[], size: Size): [PlotView, PlotCamera] {
  const [moved, setMoved] = useState<Camera | null>(null);
  const whole = useMemo(() => fitCamera(points, roomIn(size), MIN_SPAN_M), [points, size]);
  const view = useMemo(() => ({ ...(moved ?? whole), ...size }), [moved, whole, size]);

  const camera = useMemo((): PlotCamera => {
    const move = (step: (from: Camera) => Camera): void => setMoved((from) => step(from ?? whole));
    const middle = { x: size.width / 2, y: size.height / 2 };
    return {
      pan: (by) => move((from) => panCamera(from, by)),
      zoom: (factor, focus = middle) => move((from) => zoomCamera({ ...from, ...size }, factor, focus)),
      showAll: () => setMoved(null),
      showUser() {
        const { origin } = usePositionStore.getState();
        if (origin) move(({ pxPerUnit }) => ({ centre: toWorld(origin), pxPerUnit }));
      },
      show: (some) => setMoved(fitCamera(some, roomIn(size), MIN_GROUP_SPAN_M)),
    };
  }, [whole, size]);

  return [view, camera];
}
