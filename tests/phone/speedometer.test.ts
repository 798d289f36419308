import { LOUVRE, offset } from '../support/samples';
import { device, open } from './support/phoneApp';

test('time in another app counts as a straight line, and is said', async () => {
  const app = await open('/speedometer');
  await app.drive(Array(11).fill(25));
  await app.setAppState('background');
  await app.wait(60_000);
  await app.setAppState('active');
  await app.fix(offset(LOUVRE, 2275), { speed: 25 });
  await app.drive([25]);
  expect(['speed-distance', 'speed-average', 'speed-away'].map(app.text)).toEqual([
    '≥ 2.3',
    '90',
    '1 min in the background, counted as a straight line',
  ]);
  await app.tap('speed-reset');
  expect([app.text('speed-distance'), app.texts('speed-away')]).toEqual(['0', []]);
});

test('92 s of moving reads 1 min', async () => {
  const app = await open('/speedometer');
  await app.drive(Array(93).fill(10));
  expect(app.text('speed-moving')).toBe('1 min');
});

test.each([
  ['en-GB', 'Speed over 90'],
  ['ja-JP', '時速90を超えています'],
])('in %s the warning is spoken once for each crossing, and not for a glitch', async (language, text) => {
  const app = await open('/', { settings: { warnAboveKmh: 90 } }, { language });
  await app.drive([20]);
  await app.fix(undefined, { speed: 69 });
  expect([app.text('header-speed'), device.spoken]).toEqual(['--', []]);
  await app.drive([20, 24, 26, 25, 26, 22, 26]);
  expect(device.spoken).toEqual([1, 2].map(() => ({ text, language })));
});

test('the voice is switched off in the warning’s dialog, and the vibration stays', async () => {
  const app = await open('/speedometer');
  await app.press('Warn at');
  await app.press('Say it aloud', 'checkbox');
  await app.tap('dialog-confirm');
  await app.drive([20]);
  expect([device.spoken, device.vibrations]).toEqual([[], 1]);
});

test('a double tap opens the mirror once, leaves it without a reset, and steps a stepper twice', async () => {
  const app = await open('/speedometer');
  const button = (name) => () => app.getByRole('button', { name });
  await app.doubleTap(button('Mirror'), button(/Leave the mirrored view/));
  expect(app.texts('mirror')).toHaveLength(1);
  await app.doubleTap(button(/Leave the mirrored view/), button('Reset'));
  expect([app.texts('mirror'), app.has('Undo reset')]).toEqual([[], false]);
  await app.press('Warn at');
  await app.doubleTap(button('10 higher'));
  expect(app.has('70 km/h')).toBe(true);
});
