/** The session's four figures. */
import type { ReactElement } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useSpeedText } from '@/hooks/useSpeedText';
import { usePositionStore } from '@/stores/position';
import { formatDistance } from '@/utils/format/distance';
import { SPEED_LABEL } from '@/utils/format/speed';
import { formatDuration } from '@/utils/format/time';

import { StatTile } from '../ui/StatTile';
import { WrapRow } from '../ui/Panel';

export function TripStatTiles(): ReactElement {
  const { speed, time } = useStrings();
  const unit = useSetting('unit');
  const [distance, distanceUnit] = usePositionStore(({ reading }) =>
    formatDistance(reading.distanceM, unit),
  ).split(' ');
  const moving = usePositionStore(({ reading: { movingS } }) =>
    movingS < 60 ? time.seconds(Math.floor(movingS)) : formatDuration(movingS, time),
  );
  return (
    <WrapRow>
      <StatTile
        testID="speed-max"
        title={speed.max}
        value={useSpeedText('maxMps')}
        unit={SPEED_LABEL[unit]}
      />
      <StatTile
        testID="speed-average"
        title={speed.average}
        value={useSpeedText('averageMps')}
        unit={SPEED_LABEL[unit]}
      />
      <StatTile testID="speed-distance" title={speed.distance} value={distance} unit={distanceUnit} />
      <StatTile testID="speed-moving" title={speed.moving} value={moving} />
    </WrapRow>
  );
}
