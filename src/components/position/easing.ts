/** How needles, arrows and the speed arc move: frames are drawn only for movement that the eye can follow. */
import { Easing, makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

/** A move this short looks smooth in a single frame. */
const EASE_FROM_PX = 2;
const EASE_MS_PER_PX = 20;
/** Done well before the next fix. */
const LONGEST_EASE_MS = 300;
const EASING = Easing.out(Easing.quad);

export interface EasedValue {
  value: SharedValue<number>;
  /** `travelPx` is how far that moves the drawing on screen. */
  moveTo: (next: number, travelPx: number) => void;
  jumpTo: (next: number) => void;
}

export function createEasedValue(initial: number): EasedValue {
  const value = makeMutable(initial);
  let easesUntilMs = 0;
  return {
    value,
    jumpTo(next) {
      easesUntilMs = 0;
      value.set(next);
    },
    moveTo(next, travelPx) {
      const now = performance.now();
      const ownMs = travelPx < EASE_FROM_PX ? 0 : Math.min(LONGEST_EASE_MS, travelPx * EASE_MS_PER_PX);
      // A short move must not cut off a long one that is under way.
      const duration = Math.max(ownMs, easesUntilMs - now);
      easesUntilMs = now + duration;
      value.set(duration > 0 ? withTiming(next, { duration, easing: EASING }) : next);
    },
  };
}
