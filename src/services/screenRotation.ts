/** How far the screen's top is turned from the device's own top, on iOS. */
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import type { RotationListener } from '@/types/device';
import type { Unsubscribe } from '@/types/position';

/** In LANDSCAPE_RIGHT the phone's top points left. */
const ROTATION_DEG = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};
const POLL_MS = 500;

async function readRotationDeg(): Promise<number | null> {
  const orientation = await getOrientationAsync().catch(() => Orientation.UNKNOWN as const);
  if (orientation !== Orientation.UNKNOWN) return ROTATION_DEG[orientation];
  // Unknown from launch until the first rotation. Only a tall iPhone screen leaves no doubt.
  const { width, height } = Dimensions.get('screen');
  return height > width && !(Platform.OS === 'ios' && Platform.isPad) ? 0 : null;
}

export function watchScreenRotation(onRotation: RotationListener): Unsubscribe {
  const read = (): Promise<void> => readRotationDeg().then(onRotation);
  const poll = setInterval(read, POLL_MS);
  void read();
  return () => clearInterval(poll);
}
