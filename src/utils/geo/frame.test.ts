import { expect, test } from 'vitest';

import { EIFFEL, LOUVRE, offset, place, scatter } from '../../../tests/support/samples';
import { scaleBar } from '../format/scaleBar';
import { frameAround } from './frame';
import { groupPins, pinsOf, placeNames, visiblePins } from './pins';
import { fitCamera, metresPerPixel, panCamera, toPixel, toPoint, zoomCamera } from './plotView';

const size = { width: 320, height: 480 };
const viewOf = (points) => ({ ...fitCamera(points, { width: 250, height: 400 }, 200), ...size });
const pinsOn = (places, view = viewOf(places)) =>
  visiblePins(groupPins(pinsOf(places), 48 / view.pxPerUnit), view);
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value)]));

test('frames no place as the world, and one place as its streets', () => {
  expect(frameAround([])).toMatchObject({ lonSpan: 359 });
  expect(frameAround([EIFFEL])).toMatchObject({ ...near(EIFFEL), latSpan: 0.005 });
});

test('frames places either side of 180° the short way, west on the left', () => {
  const points = [
    { lat: -17, lon: 179 },
    { lat: -16, lon: -178 },
  ];
  expect(frameAround(points)).toMatchObject({ lon: -179.5, lonSpan: expect.closeTo(4.2) });
  const view = viewOf(points);
  expect(points.map((point) => Math.round(toPixel(view, point).x))).toEqual([35, 285]);
  expect(toPoint(view, toPixel(view, points[1]))).toEqual(near(points[1]));
});

test('a plot holds places from pole to pole', () => {
  const places = [90, 0, -90].map((lat) => place(`At ${lat}`, { lat, lon: lat }));
  expect(pinsOn(places)).toHaveLength(3);
});

test('a drag moves the ground with the finger, and a pinch keeps its focus in place', () => {
  const view = viewOf([EIFFEL, LOUVRE]);
  const { x, y } = toPixel(view, EIFFEL);
  expect(toPixel({ ...size, ...panCamera(view, { x: 30, y: -70 }) }, EIFFEL)).toEqual(
    near({ x: x + 30, y: y - 70 }),
  );
  for (const factor of [0.5, 3, 1e9]) {
    expect(toPixel({ ...size, ...zoomCamera(view, factor, { x, y }) }, EIFFEL)).toEqual(near({ x, y }));
  }
});

test('the scale bar is true to the ground, in round lengths', () => {
  const view = viewOf([LOUVRE, offset(LOUVRE, 0, 2500)]);
  expect(metresPerPixel(view)).toBeCloseTo(10);
  expect([
    scaleBar(10, 88, 'km'),
    scaleBar(30, 88, 'km'),
    scaleBar(1, 88, 'mi'),
    scaleBar(100, 88, 'mi'),
  ]).toEqual([
    { label: '500 m', widthPx: expect.closeTo(50) },
    { label: '2 km', widthPx: expect.closeTo(66.67) },
    { label: '200 ft', widthPx: expect.closeTo(60.96) },
    { label: '5 mi', widthPx: expect.closeTo(80.47) },
  ]);
});

test('a crowded plot draws few pins, none on another, loses no place, and leads with the car', () => {
  const pins = pinsOn([...scatter(1000), place('Car', EIFFEL, { isCar: true })]);
  const overlapping = pins.filter((a) =>
    pins.some((b) => a !== b && Math.abs(a.x - b.x) < 48 && Math.abs(a.y - b.y) < 48),
  );
  expect(overlapping).toEqual([]);
  expect(pins.flatMap((pin) => pin.places)).toHaveLength(1001);
  expect(pins[0].places[0].isCar).toBe(true);
});

test('a name is drawn only where it covers no pin or name, and inside the plot', () => {
  const pin = (name, x, y) => ({ x, y, places: [place(name)] });
  const pins = [
    pin('Above another', 100, 100),
    pin('Below', 100, 148),
    pin('At the edge', 5, 300),
    pin('Crowded out', 60, 300),
  ];
  expect(placeNames(pins, size, 34, 12)).toMatchObject([{ name: 'Below' }, { name: 'At the edge', left: 4 }]);
});
