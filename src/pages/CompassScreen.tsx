/** The compass. It points to the chosen destination, or north when there is none. */
import type { ReactElement } from 'react';

import { CompassHint } from '@/components/compass/CompassHint';
import { Rose } from '@/components/compass/Rose';
import { Instrument } from '@/components/frame/Instrument';
import { BigDistance } from '@/components/places/BigDistance';
import { Destination } from '@/components/places/Destination';
import { Label } from '@/components/ui/Label';
import { usePlace } from '@/hooks/usePlace';
import { useSetting, useStrings } from '@/hooks/usePreferences';

export function CompassScreen(): ReactElement {
  const { compass } = useStrings();
  const place = usePlace(useSetting('destinationId'));
  return (
    <Instrument title={compass.title} face={(size) => <Rose place={place} size={size} />} aspect={1} hasArrow>
      {place ? (
        <BigDistance place={place} isCentred />
      ) : (
        <Label size="big" weight="700" isCentred>
          {compass.north}
        </Label>
      )}
      <Destination />
      <CompassHint />
    </Instrument>
  );
}
