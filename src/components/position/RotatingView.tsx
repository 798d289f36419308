/** Turns its content towards a place, or north, relative to the way the user faces. It never renders to turn. */
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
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
function createRotation(target: Point | undefined): {
  degrees: SharedValue<number>;
  update: (size: number) => void;
} {
  let drawnDeg = angleTo(target);
  const { value, moveTo } = createEasedValue(drawnDeg);
  return {
    degrees: value,
    update(size) {
      const turnDeg = shortestTurn(drawnDeg, angleTo(target));
      const travelPx = (Math.abs(turnDeg) * RADIANS * size) / 2;
      if (travelPx < VISIBLE_PX && Math.abs(turnDeg) < MAX_ERROR_DEG) return;
      drawnDeg += turnDeg;
      moveTo(drawnDeg, travelPx);
    },
  };
}

export function RotatingView({ target, size, style, testID, children }: RotatingViewProps): ReactElement {
  // A new target gets a new angle, so that a recycled row does not swing round from the last place.
  const { degrees, update } = useMemo(() => createRotation(target), [target]);
  // Nothing turns on a covered page.
  useFocusEffect(
    useCallback(() => {
      const follow = (): void => update(size);
      follow();
      const stops = [usePositionStore.subscribe(follow), facingDegStore.subscribe(follow)];
      return () => stops.forEach((stop) => stop());
    }, [update, size]),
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

export function Arrow({ isDimmed, ...rotating }: ArrowProps): ReactElement {
  const palette = usePalette();
  return (
    <RotatingView {...rotating}>
      <Svg width={rotating.size} height={rotating.size} viewBox="0 0 24 24">
        <Path d="M12 1 19 21 12 16.8 5 21Z" fill={isDimmed ? palette.faint : palette.accent} />
      </Svg>
    </RotatingView>
  );
}
