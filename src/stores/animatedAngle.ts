/** An angle that Reanimated turns the short way, with no React render. */
import { Easing, makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

import { shortestTurn } from '@/utils/geo/angles';

const TURN = { duration: 300, easing: Easing.out(Easing.quad) };
/** Too small to see on an arrow, so not worth drawing. */
const MIN_TURN_DEG = 0.5;

export interface AnimatedAngle {
  /** Never wrapped: after 359 comes 361. */
  degrees: SharedValue<number>;
  turnTo: (degrees: number) => void;
}

/** A turn smaller than `easeFromDeg` is made in one frame. */
export function createAnimatedAngle(initial: number, easeFromDeg: number = 0): AnimatedAngle {
  const degrees = makeMutable(initial);
  let target = initial;
  return {
    degrees,
    turnTo(next) {
      const turn = shortestTurn(target, next);
      if (Math.abs(turn) < MIN_TURN_DEG) return;
      target += turn;
      degrees.set(Math.abs(turn) < easeFromDeg ? target : withTiming(target, TURN));
    },
  };
}
