/**
 * How far the screen's top is turned from the device's own top, on Android. Only DeviceMotion tells that truly on a
 * tablet and in split screen. It runs five sensors, so it is asked for one reading whenever the screen has changed.
 */
import { getOrientationAsync } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Dimensions } from 'react-native';

import type { RotationListener } from '@/types/device';
import type { Unsubscribe } from '@/types/position';

/** The orientation event follows the window's size, so it misses a flip between the two landscapes. */
const POLL_MS = 500;

export function watchScreenRotation(onRotation: RotationListener): Unsubscribe {
  let isWatching = true;
  let lastScreen = '';
  let motion: { remove: () => void } | undefined;

  async function check(): Promise<void> {
    const screen = `${await getOrientationAsync().catch(() => null)} ${Dimensions.get('screen').width}`;
    if (!isWatching || screen === lastScreen) return;
    lastScreen = screen;
    motion?.remove();
    motion = DeviceMotion.addListener(({ orientation }) => {
      motion?.remove();
      onRotation(orientation);
    });
  }

  const poll = setInterval(check, POLL_MS);
  void check();
  return () => {
    isWatching = false;
    clearInterval(poll);
    motion?.remove();
  };
}
