/** Groups pins that would overlap, and finds room for their names, so that a plot draws no more than fit on it. */
import type { Place } from '@/types/place';

import { type Pixel, type PlotView, type Size, toWorld, worldToPixel } from './plotView';

/** In world units until `visiblePins` puts it on the plot. */
export interface Pin extends Pixel {
  places: Place[];
}

export interface NameBox extends Size {
  id: string;
  name: string;
  left: number;
  top: number;
}

type Box = Omit<NameBox, 'id' | 'name'>;

/** More than the rows of cells at the closest zoom, so that a cell's column and row make one number. */
const COLUMN_KEY = 2 ** 26;
const NEIGHBOURS = [0, -1, 1].flatMap((column) => [0, -1, 1].map((row) => column * COLUMN_KEY + row));
const MAX_NAME_EMS = 12;
const EDGE_PX = 4;

/** A pin for each place. The car goes first, so that it always leads its group. */
export function pinsOf(places: readonly Place[]): Pin[] {
  const ordered = [...places.filter(({ isCar }) => isCar), ...places.filter(({ isCar }) => !isCar)];
  return ordered.map((place) => ({ ...toWorld(place), places: [place] }));
}

/** The groups depend on the zoom alone, so a drag keeps them. `spacing` is in world units. */
export function groupPins(pins: readonly Pin[], spacing: number): Pin[] {
  // A cell is too small for two groups, and only the cells around it can hold one that is near.
  const cells = new Map<number, Pin>();
  for (const { x, y, places } of pins) {
    const key = Math.floor(x / spacing) * COLUMN_KEY + Math.floor(y / spacing);
    let near: Pin | undefined;
    for (let i = 0; i < NEIGHBOURS.length && !near; i += 1) {
      const group = cells.get(key + NEIGHBOURS[i]);
      if (group && (i === 0 || (Math.abs(group.x - x) < spacing && Math.abs(group.y - y) < spacing)))
        near = group;
    }
    if (near) near.places.push(places[0]);
    else cells.set(key, { x, y, places: [places[0]] });
  }
  return [...cells.values()];
}

export function visiblePins(pins: readonly Pin[], view: PlotView): Pin[] {
  const visible: Pin[] = [];
  for (const pin of pins) {
    const { x, y } = worldToPixel(view, pin);
    if (x >= 0 && y >= 0 && x <= view.width && y <= view.height) visible.push({ x, y, places: pin.places });
  }
  return visible;
}

function overlap(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** A generous guess, since text cannot be measured before it is drawn. */
function widthInEms(name: string): number {
  let ems = 0.5;
  for (const character of name) ems += character > '\u2e7f' ? 1.1 : /[A-Zmw]/.test(character) ? 0.8 : 0.6;
  return ems;
}

/** A name goes under its pin, unless it would cover another pin or name. Groups get none. */
export function placeNames(pins: readonly Pin[], plot: Size, pinSize: number, fontSize: number): NameBox[] {
  const radius = pinSize / 2;
  const taken: Box[] = pins.map(({ x, y }) => ({
    left: x - radius,
    top: y - radius,
    width: pinSize,
    height: pinSize,
  }));
  const boxes: NameBox[] = [];
  for (const { x, y, places } of pins.filter((pin) => pin.places.length === 1)) {
    const [{ id, name }] = places;
    const width = fontSize * Math.min(MAX_NAME_EMS, widthInEms(name));
    const left = Math.max(EDGE_PX, Math.min(x - width / 2, plot.width - width - EDGE_PX));
    const box = { id, name, left, top: y + radius + 1, width, height: 1.3 * fontSize };
    if (box.top + box.height > plot.height || taken.some((other) => overlap(box, other))) continue;
    taken.push(box);
    boxes.push(box);
  }
  return boxes;
}
