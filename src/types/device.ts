/** What each platform's location and compass services, and the demo's stand-in, must offer. */
import type { Access, Heading, RawFix, Unsubscribe } from './position';

export interface LocationService {
  isSimulated: boolean;
  /** Never prompts. */
  readAccess: () => Promise<Access>;
  /** Prompts, if the user has not answered yet or a one-time grant has lapsed. */
  askAccess: () => Promise<void>;
  /** Takes the user to where access can be mended. Null where the app cannot. */
  resolveAccess: ((access: Access) => Promise<void>) | null;
  /** `onEnd` means that this watch will give no more fixes. */
  watch: (onFix: (fix: RawFix) => void, onEnd: () => void) => Promise<Unsubscribe>;
}

/** A string says why the last heading no longer holds. A new heading may follow. */
export type HeadingListener = (heading: Heading | 'failed' | 'unknownRotation') => void;

/** Degrees clockwise from the top of the device to the top of the screen. Null when the device does not say. */
export type RotationListener = (rotationDeg: number | null) => void;
