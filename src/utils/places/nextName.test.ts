import { expect, test } from 'vitest';

import { EIFFEL, place } from '../../../tests/support/samples';
import { nextName } from './nextName';

test.each([
  ['Green 1', 'Green 2'],
  ['Green 9', 'Green 10'],
  ['Course 2 hole #09', 'Course 2 hole #10'],
  ['WP001', 'WP002'],
  ['9番グリーン', '10番グリーン'],
  ['グリーン９', 'グリーン１０'],
  ['Home', null],
  ['10 Main Street', null],
  ['Pike 12.5', null],
  [`${'x'.repeat(39)}9`, null],
])('after %s comes %s', (name, next) => expect(nextName([place(name)])).toBe(next));

test('the newest place counts, and the car never does', () => {
  const on = (day) => ({ createdAt: `2027-01-0${day}T10:00:00.000Z` });
  const places = [place('Green 4', EIFFEL, on(2)), place('Stand 7', EIFFEL, on(1))];
  expect(nextName([...places, place('Level 3', EIFFEL, { ...on(3), isCar: true })])).toBe('Green 5');
  expect(nextName([])).toBeNull();
});
