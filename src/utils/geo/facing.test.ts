import { expect, test } from 'vitest';

import { chooseFacing } from './facing';

const compass = { degrees: 200, isMagnetic: false, needsCalibration: false };

test('the course takes over at 3 m/s and lasts until under 1.5 m/s', () => {
  let source = 'north';
  const degrees = [0, 2.9, 3, 2, 1.5, 1.4, 2.9, 20, null].map((speed) => {
    const facing = chooseFacing(source, speed, 90, compass);
    source = facing.source;
    return facing.degrees;
  });
  expect(degrees).toEqual([200, 200, 90, 90, 90, 200, 200, 90, 200]);
});

test('with neither course nor compass, north is up', () => {
  expect(chooseFacing('course', 20, null, null)).toEqual({ source: 'north', degrees: 0 });
});
