/** The speedometer. */
import type { ReactElement } from 'react';

import { Instrument } from '@/components/frame/Instrument';
import { Destination } from '@/components/places/Destination';
import { Dial, DIAL_ASPECT } from '@/components/speedometer/Dial';
import { SpeedControls } from '@/components/speedometer/SpeedControls';
import { TripFigures } from '@/components/speedometer/TripFigures';
import { usePlace } from '@/hooks/usePlace';
import { useSetting, useStrings } from '@/hooks/usePreferences';

export function SpeedometerScreen(): ReactElement {
  return (
    <Instrument
      title={useStrings().speed.title}
      face={(size) => <Dial size={size} />}
      aspect={DIAL_ASPECT}
      hasArrow={usePlace(useSetting('destinationId')) !== undefined}
      controls={<SpeedControls />}
    >
      <TripFigures />
      <Destination />
    </Instrument>
  );
}
