/** Turns its content towards a place, or north, relative to the way the user faces. It never renders to turn. */
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePreferences';
import { facingDegrees } from '@/stores/facing';
import { type PositionState, usePositionStore } from '@/stores/position';
import { createAnimatedAngle } from '@/stores/animatedAngle';
import type { Point } from '@/types/position';
import { bearingDeg } from '@/utils/geo/sphere';

interface RotatingViewProps {
  /** North when absent. */
  target?: Point;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A near place drifts a few degrees on each fix. Easing that would draw 18 frames to move a tip by two pixels. */
const EASE_FROM_DEG = 10;

function bearingTo(target: Point | undefined, { origin }: PositionState): number {
  return target && origin ? bearingDeg(origin, target) : 0;
}

export function RotatingView({ target, style, testID, children }: RotatingViewProps): ReactElement {
  // A new target gets a new angle, so that a recycled row does not swing round from the last place.
  const { degrees, turnTo } = useMemo(
    () => createAnimatedAngle(bearingTo(target, usePositionStore.getState()), EASE_FROM_DEG),
    [target],
  );
  useEffect(() => {
    turnTo(bearingTo(target, usePositionStore.getState()));
    return usePositionStore.subscribe((state) => turnTo(bearingTo(target, state)));
  }, [target, turnTo]);

  const turned = useAnimatedStyle(
    () => ({ transform: [{ rotate: `${degrees.get() - facingDegrees.get()}deg` }] }),
    [degrees],
  );
  return (
    <Animated.View aria-hidden testID={testID} style={[style, turned]}>
      {children}
    </Animated.View>
  );
}

interface ArrowProps extends Pick<RotatingViewProps, 'target' | 'testID'> {
  size: number;
  isDimmed?: boolean;
}

export function Arrow({ size, isDimmed, ...pointer }: ArrowProps): ReactElement {
  const palette = usePalette();
  return (
    <RotatingView {...pointer}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d="M12 1 19 21 12 16.8 5 21Z" fill={isDimmed ? palette.faint : palette.accent} />
      </Svg>
    </RotatingView>
  );
}
