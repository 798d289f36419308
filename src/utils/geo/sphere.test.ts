import { assert, double, pre, property, record } from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { expect, test } from 'vitest';

import { compassPoint, shortestTurn, wholeDegrees } from './angles';
import { bearingDeg, distanceM } from './sphere';

const oracle = new Geodesic.Geodesic(6_371_008.8, 0);
const within = (limit) => double({ min: -limit, max: limit, noNaN: true });
// Doubles cluster near zero, so degrees are spread evenly by wrapping a large multiple.
const spread = (limit) =>
  within(1e9).map((value) => Math.sin(value * 1e9 + Math.log(Math.abs(value) || 1)) * limit);
const point = record({ lat: spread(90), lon: spread(180) });

function agrees(from, to) {
  const { s12, azi1 } = oracle.Inverse(from.lat, from.lon, to.lat, to.lon);
  pre(s12 > 0.5 && s12 < 20_000_000 && Math.abs(from.lat) < 89.999 && Math.abs(to.lat) <= 90);
  expect(Math.abs(distanceM(from, to) - s12)).toBeLessThan(0.001);
  expect(Math.abs(shortestTurn(azi1, bearingDeg(from, to)))).toBeLessThan(0.001);
}

test('agrees with GeographicLib across the globe', () => assert(property(point, point, agrees)));

test('agrees with GeographicLib from a step to a few kilometres', () =>
  assert(
    property(point, spread(0.02), spread(0.02), (from, north, east) =>
      agrees(from, { lat: from.lat + north, lon: from.lon + east }),
    ),
  ));

test('is a number at the poles, the antimeridian, antipodes and zero distance', () =>
  assert(
    property(point, (from) => {
      const antipode = { lat: -from.lat, lon: shortestTurn(0, from.lon + 180) };
      const edges = [90, -90, 0].flatMap((lat) => [180, -180].map((lon) => ({ lat, lon })));
      for (const [a, b] of [from, antipode, ...edges].flatMap((to) => [
        [from, to],
        [to, from],
        [to, to],
      ])) {
        expect(distanceM(a, b)).toBeGreaterThanOrEqual(0);
        expect(bearingDeg(a, b)).toBeGreaterThanOrEqual(0);
        expect(bearingDeg(a, b)).toBeLessThan(360);
      }
      expect(distanceM(from, antipode)).toBeCloseTo(Math.PI * 6_371_008.8, 0);
    }),
  ));

test('angles round first and turn the short way', () => {
  expect([wholeDegrees(359.6), compassPoint(359.6)]).toEqual([0, 0]);
  expect([11, 12, 90, 265, 348].map(compassPoint)).toEqual([0, 1, 4, 12, 15]);
  expect([shortestTurn(359, 1), shortestTurn(1, 359), shortestTurn(721, 3)]).toEqual([2, -2, 2]);
});
