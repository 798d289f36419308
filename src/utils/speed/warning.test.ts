import { expect, test } from 'vitest';

import { settingsCodec } from '../stored/settingsCodec';
import { dialTop } from './dialScale';
import { advanceWarning, NO_WARNING } from './warning';

const defaults = settingsCodec('FR').empty;

/** `!` is a new warning, `^` still over, `.` not over. */
function warnings(speedsKmh, settings) {
  let warning = NO_WARNING;
  const marks = speedsKmh.map((kmh) => {
    const hadFired = warning.hasFired;
    warning = advanceWarning(warning, kmh && kmh / 3.6, { ...defaults, ...settings });
    return warning.hasFired && !hadFired ? '!' : '.^'[Number(warning.isOver)];
  });
  return marks.join('');
}

test('warns once for each crossing', () => {
  expect(warnings([49, 51, 50, 51], { warnAboveKmh: 50 })).toBe('.!.^');
  expect(warnings([50.4, 51, null, 51, 45, 51], { warnAboveKmh: 50 })).toBe('.!.^.!');
});

test('is off by default, and judges the digits in the chosen unit', () => {
  expect(warnings([300], {})).toBe('.');
  expect(warnings([48.9, 49.5], { warnAboveKmh: 48.28, unit: 'mi' })).toBe('.!');
});

test('the dial suits the mode and grows when exceeded', () => {
  expect([
    dialTop(0, 'km', 'car'),
    dialTop(0, 'mi', 'car'),
    dialTop(0, 'km', 'bike'),
    dialTop(0, 'km', 'walk'),
  ]).toEqual([160, 120, 40, 8]);
  expect([160, 161, 860].map((maximum) => dialTop(maximum, 'km', 'car'))).toEqual([160, 240, 1200]);
});
