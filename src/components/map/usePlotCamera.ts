/** Where the pin plot looks. It frames the points until the user moves it. */
import { useMemo, useRef, useState } from 'react';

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
  /** About the focus, or else the plot's centre. */
  zoom: (factor: number, focus?: Pixel) => void;
  /** Until the user has aimed the plot, its centre may be empty ground, so this closes in on the nearest pin. */
  zoomIn: (factor: number, pins: readonly Pixel[]) => void;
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
  const isAimed = useRef(false);
  const whole = useMemo(() => fitCamera(points, roomIn(size), MIN_SPAN_M), [points, size]);
  const view = useMemo(() => ({ ...(moved ?? whole), ...size }), [moved, whole, size]);

  const camera = useMemo((): PlotCamera => {
    const middle = { x: size.width / 2, y: size.height / 2 };
    const offCentre = ({ x, y }: Pixel): number => Math.hypot(x - middle.x, y - middle.y);
    const move = (step: (from: Camera) => Camera): void => setMoved((from) => step(from ?? whole));
    const zoom = (factor: number, focus = middle): void =>
      move((from) => zoomCamera({ ...from, ...size }, factor, focus));
    function aim(step: (from: Camera) => Camera): void {
      isAimed.current = true;
      move(step);
    }
    return {
      pan: (by) => aim((from) => panCamera(from, by)),
      zoom,
      zoomIn(factor, pins) {
        const [nearest] = isAimed.current ? [] : [...pins].sort((a, b) => offCentre(a) - offCentre(b));
        const wouldLeave = nearest && factor * offCentre(nearest) > Math.min(middle.x, middle.y);
        if (wouldLeave) move((from) => panCamera(from, { x: middle.x - nearest.x, y: middle.y - nearest.y }));
        zoom(factor);
      },
      showAll() {
        isAimed.current = false;
        setMoved(null);
      },
      showUser() {
        const { origin } = usePositionStore.getState();
        if (origin) aim(({ pxPerUnit }) => ({ centre: toWorld(origin), pxPerUnit }));
      },
      show: (some) => aim(() => fitCamera(some, roomIn(size), MIN_GROUP_SPAN_M)),
    };
  }, [whole, size]);

  return [view, camera];
}
