/** The session's four figures. */
import type { ReactElement } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useSpeedText } from '@/hooks/useSpeedText';
import { usePositionStore } from '@/stores/position';
import { formatDistance } from '@/utils/format/distance';
import { SPEED_LABEL } from '@/utils/format/speed';
import { formatDuration } from '@/utils/format/time';

import { Figure } from '../ui/Figure';
import { Cluster } from '../ui/Panel';

export function TripFigures(): ReactElement {
  const { speed, time } = useStrings();
  const unit = useSetting('unit');
  const [distance, distanceUnit] = usePositionStore(({ reading }) =>
    formatDistance(reading.distanceM, unit),
  ).split(' ');
  const moving = usePositionStore(({ reading: { movingS } }) =>
    movingS < 60 ? time.seconds(Math.floor(movingS)) : formatDuration(movingS, time),
  );
  return (
    <Cluster>
      <Figure testID="speed-max" title={speed.max} value={useSpeedText('maxMs')} unit={SPEED_LABEL[unit]} />
      <Figure
        testID="speed-average"
        title={speed.average}
        value={useSpeedText('averageMs')}
        unit={SPEED_LABEL[unit]}
      />
      <Figure testID="speed-distance" title={speed.distance} value={distance} unit={distanceUnit} />
      <Figure testID="speed-moving" title={speed.moving} value={moving} />
    </Cluster>
  );
}
