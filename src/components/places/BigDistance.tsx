/** The distance in large figures, with the exact one when the place is near. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting } from '@/hooks/usePreferences';
import { usePlaceMetrics } from '@/hooks/usePlaceMetrics';
import type { Place } from '@/types/place';
import { formatExact } from '@/utils/format/distance';

import { Label } from '../ui/Label';

export function BigDistance({ place, isCentred }: { place: Place; isCentred?: boolean }): ReactElement {
  const unit = useSetting('unit');
  const { distance, exact, isOld } = usePlaceMetrics(place, ({ distance, metres, isOld }) => ({
    distance,
    exact: metres === null ? null : formatExact(metres, unit),
    isOld,
  }));
  return (
    <View accessible>
      <Label
        testID="big-distance"
        size="huge"
        weight="700"
        tone={isOld ? 'faint' : 'ink'}
        isCentred={isCentred}
      >
        {distance}
      </Label>
      {/* It keeps its line when empty, so that nothing jumps on the way in. */}
      <Label testID="exact-distance" size="lg" weight="600" tone="second" isCentred={isCentred}>
        {exact ?? '\u00a0'}
      </Label>
    </View>
  );
}
