import { expect, test } from 'vitest';

import { EIFFEL, place, scatter } from '../../../tests/support/samples';
import { frameAround, projectFrame } from './frame';
import { groupPins } from './pins';

const size = { width: 320, height: 480 };

test('frames no place as the world, and one place as its streets', () => {
  expect(frameAround([])).toMatchObject({ lonSpan: 360 });
  expect(frameAround([EIFFEL])).toMatchObject({
    lat: EIFFEL.lat,
    lon: expect.closeTo(EIFFEL.lon),
    latSpan: 0.005,
  });
});

test('frames places either side of 180° the short way, west on the left', () => {
  const points = [
    { lat: -17, lon: 179 },
    { lat: -16, lon: -178 },
  ];
  const frame = frameAround(points);
  expect(frame).toMatchObject({ lon: -179.5, lonSpan: expect.closeTo(4.2) });
  const { toPixel, toPoint } = projectFrame(frame, size);
  expect(toPixel(points[0]).x).toBeLessThan(toPixel(points[1]).x);
  expect(toPoint(toPixel(points[1]))).toEqual({ lat: expect.closeTo(-16), lon: expect.closeTo(-178) });
});

test('a crowded plot draws few pins, loses no place, and leads with the car', () => {
  const places = [...scatter(1000), place('Car', EIFFEL, { isCar: true })];
  const pins = groupPins(places, projectFrame(frameAround(places), size), size, 48);
  expect(pins.length).toBeLessThan(70);
  expect(pins.flatMap((pin) => pin.places)).toHaveLength(1001);
  expect(pins[0].places[0].isCar).toBe(true);
});
