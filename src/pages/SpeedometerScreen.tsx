/** The speedometer. */
import type { ReactElement } from 'react';

import { DestinationCard } from '@/components/destination/DestinationCard';
import { NoDestination } from '@/components/destination/NoDestination';
import { useDestinationDialogs } from '@/components/destination/useDestinationDialogs';
import { GaugeLayout } from '@/components/frame/GaugeLayout';
import { Dial, DIAL_ASPECT } from '@/components/speedometer/Dial';
import { SpeedControls } from '@/components/speedometer/SpeedControls';
import { TripStatTiles } from '@/components/speedometer/TripStatTiles';
import { useDestination } from '@/hooks/useDestination';
import { useLayout } from '@/hooks/useLayout';
import { useStrings } from '@/hooks/usePreferences';

/** The room that each size of the statistics needs, beside a dial of a fair size. */
const DIGIT_SIZES = [
  { digits: 'huge', width: 380, height: 760, heightWithCard: 900 },
  { digits: 'big', width: 350, height: 640, heightWithCard: 760 },
] as const;

export function SpeedometerScreen(): ReactElement {
  const place = useDestination();
  const [dialog, openDialog] = useDestinationDialogs(place);
  const { height, column } = useLayout();
  const size = DIGIT_SIZES.find(
    (each) => column >= each.width && height >= (place ? each.heightWithCard : each.height),
  );

  return (
    <GaugeLayout
      title={useStrings().speed.title}
      face={(width) => <Dial size={width} />}
      aspect={DIAL_ASPECT}
      hasArrow={place !== undefined}
      footer={
        <>
          {place ? (
            <DestinationCard place={place} onOpen={openDialog} />
          ) : (
            <NoDestination onOpen={openDialog} />
          )}
          <SpeedControls />
        </>
      }
    >
      <TripStatTiles digits={size?.digits} />
      {dialog}
    </GaugeLayout>
  );
}
