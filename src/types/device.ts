/** What each platform's location service, and the demo's stand-in, must offer. */
import type { Access, RawFix, Unsubscribe } from './position';

export interface LocationService {
  isSimulated: boolean;
  /** Never prompts. */
  readAccess: () => Promise<Access>;
  /** Prompts, if the user has not answered yet. */
  askAccess: () => Promise<void>;
  /** Takes the user to where access can be mended. Null where the app cannot. */
  resolveAccess: ((access: Access) => Promise<void>) | null;
  /** `onEnd` means that this watch will give no more fixes. */
  watch: (onFix: (fix: RawFix) => void, onEnd: () => void) => Promise<Unsubscribe>;
}
