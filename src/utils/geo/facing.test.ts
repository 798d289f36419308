import { expect, test } from 'vitest';

import { addCourse, chooseFacing } from './facing';

const compass = { degrees: 200, isMagnetic: false, needsCalibration: false };

/** The facing after each fix, or 'north' where it is unknown. */
function follow(fixes, heading = null) {
  let source = 'north';
  let courses = [];
  return fixes.map(([speedMps, courseDeg]) => {
    courses = addCourse(courses, { speedMps, courseDeg });
    const facing = chooseFacing(source, { speedMps, courseDeg }, heading, courses);
    source = facing.source;
    return source === 'north' ? source : facing.degrees;
  });
}
const walk = (...courses) => courses.map((course) => [1.2, course]);

test('the course takes over from the compass at 3 m/s and lasts until under 1.5 m/s', () => {
  const fixes = [0, 2.9, 3, 2, 1.5, 1.4, 2.9, 20, null].map((speed) => [speed, 90]);
  expect(follow(fixes, compass)).toEqual([200, 200, 90, 90, 90, 200, 200, 90, 200]);
});

test('with neither course nor compass, north is up', () => {
  expect(chooseFacing('course', { speedMps: 20, courseDeg: null }, null, [])).toEqual({
    source: 'north',
    degrees: 0,
  });
});

test("with no compass, a walker's course counts from the third steady fix, and round a corner", () => {
  expect(follow(walk(355, 5, 358, 90, 95, 88))).toEqual(['north', 'north', 358, 90, 95, 88]);
});

test("a wandering course, and Android's unknown course of 0, are not followed", () => {
  expect(new Set(follow(walk(10, 140, 60, 250, 200, 20, 0, 0, 0, 0)))).toEqual(new Set(['north']));
});

test('after a stop the course must be steady again', () => {
  expect(follow([...walk(90, 90, 90), [0, 90], ...walk(90)]).slice(2)).toEqual([90, 'north', 'north']);
});
