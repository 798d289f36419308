/** The speedometer. */
import type { ReactElement } from 'react';

import { GaugeLayout } from '@/components/frame/GaugeLayout';
import { Destination } from '@/components/places/Destination';
import { Dial, DIAL_ASPECT } from '@/components/speedometer/Dial';
import { SpeedControls } from '@/components/speedometer/SpeedControls';
import { TripStatTiles } from '@/components/speedometer/TripStatTiles';
import { usePlace } from '@/hooks/usePlace';
import { useSetting, useStrings } from '@/hooks/usePreferences';

export function SpeedometerScreen(): ReactElement {
  return (
    <GaugeLayout
      title={useStrings().speed.title}
      face={(size) => <Dial size={size} />}
      aspect={DIAL_ASPECT}
      hasArrow={usePlace(useSetting('destinationId')) !== undefined}
      controls={<SpeedControls />}
    >
      <TripStatTiles />
      <Destination />
    </GaugeLayout>
  );
}
