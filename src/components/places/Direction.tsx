/** The arrow towards a place, above its compass point. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import type { Place } from '@/types/place';
import { UNKNOWN } from '@/utils/format/speed';

import { Arrow } from '../position/RotatingView';
import { Label } from '../ui/Label';

interface DirectionProps {
  place: Place;
  direction: string;
  hasArrow: boolean;
  isOld: boolean;
  arrowSize: number;
  idPrefix: 'place' | 'destination';
}

/** Room for three letters, so that the distance beside it stays put as they change. */
const LABEL_WIDTH = 38;

// Memoised, since the distance beside it changes far more often.
export const Direction = memo(function Direction(props: DirectionProps): ReactElement {
  const { place, direction, hasArrow, isOld, arrowSize, idPrefix } = props;
  const isHere = !hasArrow && direction !== UNKNOWN;
  return (
    <View style={[styles.direction, { minWidth: LABEL_WIDTH * useLayout().textScale }]}>
      {hasArrow && <Arrow target={place} size={arrowSize} isDimmed={isOld} testID={`${idPrefix}-arrow`} />}
      <Label
        testID={`${idPrefix}-direction`}
        size="xs"
        weight="600"
        tone={isOld ? 'faint' : isHere ? 'good' : 'second'}
      >
        {direction}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  direction: { alignItems: 'center' },
});
