/** The compass on a phone, corrected for how the screen is turned. A missing sensor is only silence. */
import * as Location from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import type { Heading, Unsubscribe } from '@/types/position';
import { wrapDegrees } from '@/utils/geo/angles';

/** From the top of the phone to the top of the screen. In LANDSCAPE_RIGHT the phone's top points left. */
const SCREEN_TURN: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Android's orientation event follows the window's size, so it misses a flip between the two landscapes. */
const ORIENTATION_POLL_MS = 500;

async function readScreenTurn(): Promise<number> {
  const turn = SCREEN_TURN[await getOrientationAsync()];
  const { width, height } = Dimensions.get('screen');
  // On Android the library goes by the window's shape, and in split screen is a quarter turn ahead.
  const isSplit = Platform.OS === 'android' && (turn % 180 === 90) !== width > height;
  return isSplit ? turn - 90 : turn;
}

export async function watchHeading(onHeading: (heading: Heading) => void): Promise<Unsubscribe> {
  let screenTurn = await readScreenTurn();
  let latest: Location.LocationHeadingObject | null = null;

  function emit(): void {
    if (!latest) return;
    const { trueHeading, magHeading, accuracy } = latest;
    // Android adds the declination without wrapping, so there only -1 itself means unknown.
    const isMagnetic = Platform.OS === 'android' ? trueHeading === -1 : trueHeading < 0;
    const degrees = wrapDegrees((isMagnetic ? magHeading : trueHeading) + screenTurn);
    if (Number.isFinite(degrees)) onHeading({ degrees, isMagnetic, needsCalibration: accuracy <= 1 });
  }

  const subscription = await Location.watchHeadingAsync((heading) => {
    latest = heading;
    emit();
  });
  const poll = setInterval(async () => {
    const current = await readScreenTurn().catch(() => screenTurn);
    if (current === screenTurn) return;
    screenTurn = current;
    emit();
  }, ORIENTATION_POLL_MS);

  return () => {
    latest = null;
    clearInterval(poll);
    subscription.remove();
  };
}
