/** The compass on a phone, corrected for how the screen is turned. On Android a missing sensor is only silence. */
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { HeadingListener } from '@/types/device';
import type { Unsubscribe } from '@/types/position';
import { wrapDegrees } from '@/utils/geo/angles';

import { watchScreenRotation } from './screenRotation';

const RETRY_AFTER_MS = 3000;

export function watchHeading(onHeading: HeadingListener): Unsubscribe {
  let isWatching = true;
  let latest: Location.LocationHeadingObject | null = null;
  /** Undefined until the first reading. */
  let rotationDeg: number | null | undefined;
  let subscription: Promise<Location.LocationSubscription | void>;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function emit(): void {
    if (!isWatching || !latest || rotationDeg === undefined) return;
    if (rotationDeg === null) return onHeading('unknownRotation');
    const { trueHeading, magHeading, accuracy } = latest;
    // Android adds the declination without wrapping, so there only -1 itself means unknown.
    const isMagnetic = Platform.OS === 'android' ? trueHeading === -1 : trueHeading < 0;
    const degrees = wrapDegrees((isMagnetic ? magHeading : trueHeading) + rotationDeg);
    if (Number.isFinite(degrees)) onHeading({ degrees, isMagnetic, needsCalibration: accuracy <= 1 });
  }

  function subscribe(): void {
    subscription = Location.watchHeadingAsync((heading) => {
      latest = heading;
      emit();
    }, onError).catch(onError);
  }

  function unsubscribe(): void {
    clearTimeout(retryTimer);
    void subscription.then((started) => started?.remove());
  }

  /** iOS ends the stream at its first error, even a passing one such as a magnet nearby. */
  function onError(): void {
    if (!isWatching) return;
    unsubscribe();
    latest = null;
    onHeading('failed');
    retryTimer = setTimeout(subscribe, RETRY_AFTER_MS);
  }

  const stopRotation = watchScreenRotation((degrees) => {
    if (degrees === rotationDeg) return;
    rotationDeg = degrees;
    emit();
  });
  subscribe();

  return () => {
    isWatching = false;
    stopRotation();
    unsubscribe();
  };
}
