/** The session's four statistics, and the time in the background that makes the distance a lower bound. */
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useSpeedText } from '@/hooks/useSpeedText';
import { usePositionStore } from '@/stores/position';
import { distanceParts } from '@/utils/format/distance';
import { SPEED_LABEL } from '@/utils/format/speed';
import { formatElapsed } from '@/utils/format/time';

import { Label } from '../ui/Label';
import { WrapRow } from '../ui/Panel';
import { StatTile } from '../ui/StatTile';

export function TripStatTiles({ digits }: { digits?: 'big' | 'huge' }): ReactElement {
  const { speed, time } = useStrings();
  const unit = useSetting('unit');
  const { amount, label } = usePositionStore(
    useShallow(({ reading }) => distanceParts(reading.distanceM, unit)),
  );
  const moving = usePositionStore(({ reading }) => formatElapsed(reading.movingS * 1000, time));
  const away = usePositionStore(
    ({ reading }) => reading.awayS > 0 && formatElapsed(reading.awayS * 1000, time),
  );
  const speedTile = { unit: SPEED_LABEL[unit], digits };
  return (
    <>
      <WrapRow>
        <StatTile testID="speed-max" title={speed.max} value={useSpeedText('maxMps')} {...speedTile} />
        <StatTile
          testID="speed-average"
          title={speed.average}
          value={useSpeedText('averageMps')}
          {...speedTile}
        />
        <StatTile
          testID="speed-distance"
          title={speed.distance}
          value={away ? `≥ ${amount}` : amount}
          unit={label}
          digits={digits}
        />
        <StatTile testID="speed-moving" title={speed.moving} value={moving} digits={digits} />
      </WrapRow>
      {away && (
        <Label testID="speed-away" size="sm" tone="second">
          {speed.away(away)}
        </Label>
      )}
    </>
  );
}
