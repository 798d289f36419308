/** The compass in a browser that offers one. It gives magnetic north. */
import type { HeadingListener } from '@/types/device';
import type { Unsubscribe } from '@/types/position';
import { wrapDegrees } from '@/utils/geo/angles';

export function watchHeading(onHeading: HeadingListener): Unsubscribe {
  const listener = ({ alpha }: DeviceOrientationEvent): void => {
    // Alpha runs anticlockwise, and is null on a device with no sensor.
    if (alpha === null) return;
    onHeading({
      degrees: wrapDegrees(screen.orientation.angle - alpha),
      isMagnetic: true,
      needsCalibration: false,
    });
  };
  window.addEventListener('deviceorientationabsolute', listener);
  return () => window.removeEventListener('deviceorientationabsolute', listener);
}
