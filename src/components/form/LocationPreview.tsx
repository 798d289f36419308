/** The position as it was understood, with how far off it lies: a swapped pair shows before it is saved. */
import type { ReactElement } from 'react';

import type { FormPosition } from '@/hooks/useFormPosition';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { formatPoint } from '@/utils/format/coordinates';
import { distanceAndBearing } from '@/utils/places/metrics';

import { Label } from '../ui/Label';
import { Panel } from '../ui/Panel';

export function LocationPreview({ position }: { position: FormPosition }): ReactElement {
  const { location, remark, accuracy, warning } = position;
  const strings = useStrings();
  const unit = useSetting('unit');
  const isOld = usePositionStore((state) => state.signal === 'old');
  const away = usePositionStore(({ origin }) => {
    const { distance, direction } = distanceAndBearing(location, origin, unit, strings);
    return origin && `${distance} · ${direction}`;
  });
  const caution = remark ? strings.form.remarks[remark] : warning;
  return (
    <Panel accessible testID="spot-preview">
      {location.address && <Label weight="600">{location.address}</Label>}
      <Label weight={location.address ? '400' : '600'}>{formatPoint(location)}</Label>
      {away && (
        <Label weight="600" tone={isOld ? 'faint' : 'accent'}>
          {away}
        </Label>
      )}
      {accuracy && (
        <Label size="sm" weight="600" tone={warning ? 'second' : 'good'}>
          {accuracy}
        </Label>
      )}
      {caution && (
        <Label size="sm" weight="600" tone="caution" role="alert">
          {caution}
        </Label>
      )}
    </Panel>
  );
}
