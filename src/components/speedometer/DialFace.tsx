/** The dial's arc, scale and marks, drawn in a 100 by 100 box. */
import { type ReactElement, useEffect, useRef, useState } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Path, Text } from 'react-native-svg';

import { usePalette, useSetting } from '@/hooks/usePreferences';
import { useIsOverLimit } from '@/hooks/useSpeedText';
import { usePositionStore } from '@/stores/position';
import { useSettingsStore } from '@/stores/settings';
import { SVG_FONT } from '@/theme/font';
import { shownSpeed } from '@/utils/format/speed';
import { RADIANS } from '@/utils/geo/sphere';
import { DIAL_STEPS, dialTop } from '@/utils/speed/dialScale';
import { shownLimit } from '@/utils/speed/warning';

import { createEasedValue } from '../position/easing';

const SWEEP_DEG = 270;
const RADIUS = 45;
const THICKNESS = 4.4;
const ARC_LENGTH = RADIUS * SWEEP_DEG * RADIANS;

/** `share` runs from 0 at the start of the scale to 1 at its top. */
function spot(share: number, radius: number): { x: number; y: number } {
  const angle = (share - 0.5) * SWEEP_DEG * RADIANS;
  return { x: 50 + radius * Math.sin(angle), y: 50 - radius * Math.cos(angle) };
}

function arcFrom(share: number): string {
  const [start, end] = [spot(share, RADIUS), spot(1, RADIUS)];
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${Number((1 - share) * SWEEP_DEG > 180)} 1 ${end.x} ${end.y}`;
}

/** In the dial's unit. An unknown speed draws nothing, as 0 does. */
function useShownSpeed(which: 'speedMps' | 'maxMps'): number {
  const unit = useSetting('unit');
  const mode = useSetting('travelMode');
  return usePositionStore((state) => shownSpeed(state.reading[which] ?? 0, unit, mode));
}

const STROKE = { fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' } as const;
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The digits change at once; only the arc eases. */
function SpeedArc({ top, size }: { top: number; size: number }): ReactElement {
  const palette = usePalette();
  const isOver = useIsOverLimit();
  const share = useShownSpeed('speedMps') / top;
  const [{ value: shown, moveTo }] = useState(() => createEasedValue(share));
  const lastShare = useRef(share);
  useEffect(() => {
    moveTo(share, (Math.abs(share - lastShare.current) * ARC_LENGTH * size) / 100);
    lastShare.current = share;
  }, [moveTo, share, size]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - shown.get()),
    strokeOpacity: shown.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      {...STROKE}
      d={arcFrom(0)}
      stroke={isOver ? palette.danger : palette.accent}
      strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

export function DialFace({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  const maximum = useShownSpeed('maxMps');
  const limit = useSettingsStore((state) => shownLimit(state.value));
  const top = dialTop(maximum, useSetting('unit'), useSetting('travelMode'));
  const [inner, outer] = [spot(maximum / top, RADIUS - 3.6), spot(maximum / top, RADIUS + 3.6)];

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path {...STROKE} d={arcFrom(0)} stroke={palette.raised} />
      {limit !== null && limit < top && (
        <Path
          {...STROKE}
          d={arcFrom(limit / top)}
          stroke={palette.danger}
          strokeOpacity={0.3}
          strokeLinecap="butt"
        />
      )}
      <SpeedArc top={top} size={size} />
      {Array.from({ length: DIAL_STEPS + 1 }, (_, step) => {
        const { x, y } = spot(step / DIAL_STEPS, RADIUS - 8.6);
        return (
          <Text
            key={step}
            x={x}
            y={y + 1.5}
            fontSize={4.2}
            fontFamily={SVG_FONT}
            textAnchor="middle"
            fill={palette.second}
          >
            {(step * top) / DIAL_STEPS}
          </Text>
        );
      })}
      {maximum > 0 && (
        <Line
          testID="max-mark"
          x1={inner.x}
          y1={inner.y}
          x2={outer.x}
          y2={outer.y}
          stroke={palette.ink}
          strokeWidth={0.9}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
