/** The compass. It points to the chosen destination, or north when there is none. */
import type { ReactElement } from 'react';

import { CompassHint } from '@/components/compass/CompassHint';
import { CompassFace } from '@/components/compass/CompassFace';
import { GaugeLayout } from '@/components/frame/GaugeLayout';
import { BigDistance } from '@/components/places/BigDistance';
import { Destination } from '@/components/places/Destination';
import { Label } from '@/components/ui/Label';
import { usePlace } from '@/hooks/usePlace';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { isBlocked } from '@/utils/access';

export function CompassScreen(): ReactElement {
  const { compass } = useStrings();
  const place = usePlace(useSetting('destinationId'));
  const hasNoAccess = usePositionStore((state) => isBlocked(state.access));
  return (
    <GaugeLayout
      title={compass.title}
      face={(size) => <CompassFace place={place} size={size} isBlocked={hasNoAccess} />}
      aspect={1}
      hasArrow
    >
      {hasNoAccess && (
        <Label weight="600" isCentred>
          {compass.needsLocation}
        </Label>
      )}
      {place && <BigDistance place={place} isCentred />}
      {!place && !hasNoAccess && (
        <Label size="big" weight="700" isCentred>
          {compass.north}
        </Label>
      )}
      <Destination />
      <CompassHint />
    </GaugeLayout>
  );
}
