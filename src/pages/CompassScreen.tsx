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

export function CompassScreen(): ReactElement {
  const { compass } = useStrings();
  const place = usePlace(useSetting('destinationId'));
  return (
    <GaugeLayout
      title={compass.title}
      face={(size) => <CompassFace place={place} size={size} />}
      aspect={1}
      hasArrow
    >
      {place ? (
        <BigDistance place={place} isCentred />
      ) : (
        <Label size="big" weight="700" isCentred>
          {compass.north}
        </Label>
      )}
      <Destination />
      <CompassHint />
    </GaugeLayout>
  );
}
