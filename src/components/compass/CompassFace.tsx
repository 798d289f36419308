/** The compass face: a card that turns to north, and a needle towards the target. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { usePlaceMetrics } from '@/hooks/usePlaceMetrics';
import { useFacingStore } from '@/stores/facing';
import { SVG_FONT } from '@/theme/font';
import type { Place } from '@/types/place';

import { Arrow, RotatingView } from '../position/RotatingView';
import { Label } from '../ui/Label';

function Needle({ place, size }: { place: Place; size: number }): ReactElement {
  const { direction, hasArrow, isOld } = usePlaceMetrics(place, (metrics) => ({
    direction: metrics.direction,
    hasArrow: metrics.hasArrow,
    isOld: metrics.isOld,
  }));
  return hasArrow ? (
    <Arrow target={place} size={size} isDimmed={isOld} testID="compass-needle" />
  ) : (
    <Label size="huge" weight="700" tone={isOld ? 'faint' : 'ink'}>
      {direction}
    </Label>
  );
}

interface CompassFaceProps {
  place?: Place;
  size: number;
  /** Location is denied or off, and the sensor needs it. */
  isBlocked: boolean;
}

export function CompassFace({ place, size, isBlocked }: CompassFaceProps): ReactElement {
  const palette = usePalette();
  const { points } = useStrings();
  const isFacingKnown = useFacingStore((state) => state.source !== 'north');
  return (
    <View style={[styles.face, { width: size, height: size }]}>
      <RotatingView size={size} style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={48} fill={palette.card} stroke={palette.raised} strokeWidth={2} />
          {points.map((name, index) => {
            const transform = `rotate(${index * 22.5})`;
            return index % 4 === 0 ? (
              <Text
                key={name}
                y={-37}
                transform={transform}
                fontSize={8}
                fontWeight="600"
                fontFamily={SVG_FONT}
                textAnchor="middle"
                fill={index === 0 && isFacingKnown ? palette.danger : palette.second}
              >
                {name}
              </Text>
            ) : (
              <Line
                key={name}
                y1={-44}
                y2={index % 2 ? -41.5 : -39}
                transform={transform}
                stroke={palette.outline}
                strokeWidth={0.7}
              />
            );
          })}
        </Svg>
      </RotatingView>
      <View>
        {isBlocked ? (
          <Label size="huge" weight="700" tone="faint">
            --
          </Label>
        ) : place ? (
          <Needle place={place} size={size * 0.62} />
        ) : (
          <Arrow size={size * 0.62} isDimmed={!isFacingKnown} testID="compass-needle" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipped, since the turning card's corners would otherwise widen the page.
  face: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
