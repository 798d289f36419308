/** The position as it was understood, with how far off it lies: a swapped pair shows before it is saved. */
import type { ReactElement } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import type { PlaceLocation } from '@/types/place';
import { formatPoint } from '@/utils/format/coordinates';
import { distanceAndBearing } from '@/utils/places/metrics';

import { Label } from '../ui/Label';
import { Panel } from '../ui/Panel';

export function LocationPreview({ spot }: { spot: PlaceLocation }): ReactElement {
  const strings = useStrings();
  const unit = useSetting('unit');
  const isOld = usePositionStore((state) => state.signal === 'old');
  const away = usePositionStore(({ origin }) => {
    const { distance, direction } = distanceAndBearing(spot, origin, unit, strings);
    return origin && `${distance} · ${direction}`;
  });
  return (
    <Panel accessible testID="spot-preview">
      {spot.address && <Label weight="600">{spot.address}</Label>}
      <Label weight={spot.address ? '400' : '600'}>{formatPoint(spot)}</Label>
      {away && (
        <Label weight="600" tone={isOld ? 'faint' : 'accent'}>
          {away}
        </Label>
      )}
    </Panel>
  );
}
