/** Turns its content towards a place, or north, relative to the way the user faces. It never renders to turn. */
import { useFocusEffect } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useCallback, useLayoutEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePreferences';
import { facingDegStore } from '@/stores/facing';
import { usePositionStore } from '@/stores/position';
import type { Point } from '@/types/position';
import { shortestTurn } from '@/utils/geo/angles';
import { bearingDeg, RADIANS } from '@/utils/geo/sphere';

import { createEasedValue } from './easing';

interface RotatingViewProps {
  /** North when absent. */
  target?: Point;
  /** The content's width, which decides how small a turn can be seen. */
  size: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A turn is drawn once it moves the tip this far, or the content is this far from true. */
const VISIBLE_PX = 0.75;
const MAX_ERROR_DEG = 1.8;

function angleTo(target: Point | undefined): number {
  const { origin } = usePositionStore.getState();
  return (target && origin ? bearingDeg(origin, target) : 0) - facingDegStore.getState();
}

/** The degrees are never wrapped, so each turn goes the short way: after 359 comes 361. */
function createRotation(firstTarget: Point | undefined): {
  degrees: SharedValue<number>;
  update: (target: Point | undefined, size: number) => void;
} {
  let drawn = { target: firstTarget, degrees: angleTo(firstTarget) };
  const { value, moveTo, jumpTo } = createEasedValue(drawn.degrees);
  return {
    degrees: value,
    update(target, size) {
      const turnDeg = shortestTurn(drawn.degrees, angleTo(target));
      const travelPx = (Math.abs(turnDeg) * RADIANS * size) / 2;
      const isSameTarget = target === drawn.target;
      if (isSameTarget && travelPx < VISIBLE_PX && Math.abs(turnDeg) < MAX_ERROR_DEG) return;
      drawn = { target, degrees: drawn.degrees + turnDeg };
      // A recycled row must not swing round from the last place.
      if (isSameTarget) moveTo(drawn.degrees, travelPx);
      else jumpTo(drawn.degrees);
    },
  };
}

export function RotatingView({ target, size, style, testID, children }: RotatingViewProps): ReactElement {
  const [{ degrees, update }] = useState(() => createRotation(target));
  // Before the frame in which the row shows its new place.
  useLayoutEffect(() => update(target, size), [update, target, size]);
  // Nothing turns on a covered page.
  useFocusEffect(
    useCallback(() => {
      const follow = (): void => update(target, size);
      follow();
      const stops = [usePositionStore.subscribe(follow), facingDegStore.subscribe(follow)];
      return () => stops.forEach((stop) => stop());
    }, [update, target, size]),
  );

  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }), [degrees]);
  return (
    <Animated.View aria-hidden testID={testID} style={[style, turned]}>
      {children}
    </Animated.View>
  );
}

interface ArrowProps extends Pick<RotatingViewProps, 'target' | 'size' | 'testID'> {
  isDimmed?: boolean;
}

const ArrowShape = memo(function ArrowShape({ size, isDimmed }: Omit<ArrowProps, 'target'>): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M12 1 19 21 12 16.8 5 21Z" fill={isDimmed ? palette.faint : palette.accent} />
    </Svg>
  );
});

export function Arrow({ isDimmed, ...rotating }: ArrowProps): ReactElement {
  return (
    <RotatingView {...rotating}>
      <ArrowShape size={rotating.size} isDimmed={isDimmed} />
    </RotatingView>
  );
}
