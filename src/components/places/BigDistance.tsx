/** The distance in large figures, with the exact one when the place is near. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting } from '@/hooks/usePreferences';
import { useSighting } from '@/hooks/useSighting';
import type { Place } from '@/types/place';
import { formatExact } from '@/utils/format/distance';

import { Label } from '../ui/Label';

export function BigDistance({ place, isCentred }: { place: Place; isCentred?: boolean }): ReactElement {
  const unit = useSetting('unit');
  const { distance, exact, isOld } = useSighting(place, ({ distance, metres }, { signal }) => ({
    distance,
    exact: metres === null ? null : formatExact(metres, unit),
    isOld: signal === 'old',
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
      {exact && (
        <Label testID="exact-distance" size="lg" weight="600" tone="second" isCentred={isCentred}>
          {exact}
        </Label>
      )}
    </View>
  );
}
