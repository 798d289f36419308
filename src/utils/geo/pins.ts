/** Groups pins that would overlap, so that a plot draws no more than fit on it. */
import type { Place } from '@/types/place';

import type { Pixel, Projection, Size } from './frame';

export interface Pin extends Pixel {
  places: Place[];
}

/** The car goes first, so it always has a pin of its own kind. */
export function groupPins(
  places: readonly Place[],
  { toPixel }: Projection,
  size: Size,
  spacing: number,
): Pin[] {
  const pins: Pin[] = [];
  for (const place of [...places.filter(({ isCar }) => isCar), ...places.filter(({ isCar }) => !isCar)]) {
    const { x, y } = toPixel(place);
    if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
    const near = pins.find((pin) => Math.abs(pin.x - x) < spacing && Math.abs(pin.y - y) < spacing);
    if (near) near.places.push(place);
    else pins.push({ x, y, places: [place] });
  }
  return pins;
}
