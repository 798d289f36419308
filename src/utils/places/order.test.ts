import { array, assert, integer, property, tuple } from 'fast-check';
import { expect, test } from 'vitest';

import { LOUVRE, offset, place, scatter } from '../../../tests/support/samples';
import { ORDERS } from '../../types/settings';
import { distanceM } from '../geo/sphere';
import { countContenders, keepNearestFirst, sortPlaces } from './order';

const names = (places, order, from = null) =>
  sortPlaces(places, order, 'manualOrder', from).map(({ name }) => name);

test('alphabetical ignores case and accents, and reads numbers', () => {
  const places = ['Hole 10', 'zoo', 'École', 'Hole 2', 'apple', 'Eden'].map((name) => place(name));
  const sorted = ['apple', 'École', 'Eden', 'Hole 2', 'Hole 10', 'zoo'];
  expect(names(places, 'alpha')).toEqual(sorted);
  expect(names(places, 'nearest')).toEqual(sorted);
});

test('most visited goes by count, then newest visit, then name', () => {
  const visited = (name, visitCount, day) =>
    place(name, LOUVRE, { visitCount, lastVisitedAt: `2027-01-0${day}T00:00:00Z` });
  const places = [place('B'), place('A'), visited('Old', 2, 1), visited('New', 2, 5), visited('Top', 3, 1)];
  expect(names(places, 'visits')).toEqual(['Top', 'New', 'Old', 'A', 'B']);
});

test('nearest breaks ties by name', () => {
  const at = (name, eastM) => place(name, offset(LOUVRE, 0, eastM));
  const places = [at('Z', 900), at('Y', 900), at('C', 500), at('A', -500), at('B', 500), at('Near', 20)];
  expect(names(places, 'nearest', LOUVRE)).toEqual(['Near', 'A', 'B', 'C', 'Y', 'Z']);
});

test('nearest agrees with a plain sort of 2,000 places across the globe', () => {
  const places = scatter(2000, 7, 4_000_000);
  const plain = [...places].sort((a, b) => distanceM(LOUVRE, a) - distanceM(LOUVRE, b));
  expect(sortPlaces(places, 'nearest', 'manualOrder', LOUVRE)).toEqual(plain);
});

test.each(ORDERS)('the first four by %s are those of the whole order', (order) => {
  assert(
    property(integer({ min: 0, max: 30 }), integer({ min: 1, max: 1e6 }), (count, seed) => {
      const places = scatter(count, seed).map((each, i) => ({ ...each, visitCount: (seed * i) % 3 }));
      const whole = sortPlaces(places, order, 'manualOrder', LOUVRE);
      expect(sortPlaces(places, order, 'manualOrder', LOUVRE, 4)).toEqual(whole.slice(0, 4));
    }),
  );
});

test('3 m of jitter swaps nothing, and a real pass does', () => {
  const pair = [place('West', offset(LOUVRE, 0, -500)), place('East', offset(LOUVRE, 0, 500))];
  const order = sortPlaces(pair, 'nearest', 'manualOrder', offset(LOUVRE, 0, -3));
  expect(keepNearestFirst(order, offset(LOUVRE, 3, 3))).toBe(order);
  expect(keepNearestFirst(order, offset(LOUVRE, 0, 10)).map(({ name }) => name)).toEqual(['East', 'West']);
});

test('on any walk, no place is lost and none stands before one that is over 15 m nearer', () => {
  const metres = integer({ min: -60, max: 60 });
  assert(
    property(integer({ min: 1, max: 1e6 }), array(tuple(metres, metres), { minLength: 1 }), (seed, walk) => {
      let order = scatter(40, seed, 100);
      for (const [north, east] of walk) {
        const from = offset(LOUVRE, north, east);
        order = keepNearestFirst(order, from);
        const away = order.map((each) => distanceM(from, each));
        expect(away.every((distance, i) => Math.max(...away.slice(0, i + 1)) <= distance + 15)).toBe(true);
        expect(new Set(order).size).toBe(40);
      }
    }),
  );
});

test('after a short move, the nearest few come from the contenders alone', () => {
  const metres = integer({ min: -176, max: 176 });
  assert(
    property(integer({ min: 1, max: 1e6 }), metres, metres, (seed, north, east) => {
      const order = sortPlaces(scatter(300, seed, 3000), 'nearest', 'manualOrder', LOUVRE);
      const count = countContenders(order, LOUVRE, 10, 250);
      const from = offset(LOUVRE, north, east);
      expect(count).toBeLessThan(100);
      expect(keepNearestFirst(order, from, count).slice(0, 10)).toEqual(
        keepNearestFirst(order, from).slice(0, 10),
      );
    }),
    { numRuns: 100 },
  );
});
