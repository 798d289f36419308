/** The speed warning's vibration. */
import { Vibration } from 'react-native';

/** Long enough to be heard in a car mount, which a haptic tick is not. */
const WARNING_MS = 400;

export function vibrateOnce(): void {
  Vibration.vibrate(WARNING_MS);
}
