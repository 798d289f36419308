/** The distance in large figures, with the exact one when the place is near. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlaceMetrics } from '@/hooks/usePlaceMetrics';
import type { Place } from '@/types/place';
import { formatExact } from '@/utils/format/distance';

import { Label } from '../ui/Label';

export function BigDistance({ place, isCentred }: { place: Place; isCentred?: boolean }): ReactElement {
  const unit = useSetting('unit');
  const { list } = useStrings();
  const { large, small, isDimmed } = usePlaceMetrics(
    place,
    ({ distance, golfDistance, metres, isOld, isApproximate }) => {
      const exact = isApproximate ? list.approximate : metres === null ? null : formatExact(metres, unit);
      return {
        large: golfDistance ?? distance,
        small: golfDistance && golfDistance !== distance ? distance : exact,
        isDimmed: isOld || isApproximate,
      };
    },
  );
  return (
    <View accessible>
      <Label
        testID="big-distance"
        size="huge"
        weight="700"
        tone={isDimmed ? 'faint' : 'ink'}
        isCentred={isCentred}
      >
        {large}
      </Label>
      {/* It keeps its line when empty, so that nothing jumps on the way in. */}
      <Label
        testID="exact-distance"
        size="lg"
        weight="600"
        tone={isDimmed ? 'faint' : 'second'}
        isCentred={isCentred}
      >
        {small ?? '\u00a0'}
      </Label>
    </View>
  );
}
