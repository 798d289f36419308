/** A place's live figures, large. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePlaceMetrics } from '@/hooks/usePlaceMetrics';
import { space } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { formatDistance } from '@/utils/format/distance';
import { UNKNOWN } from '@/utils/format/speed';
import { wholeDegrees } from '@/utils/geo/angles';
import { useLocaleStore } from '@/stores/locale';
import { usePositionStore } from '@/stores/position';
import { formatClock } from '@/utils/format/time';

import { BigDistance } from '../places/BigDistance';
import { GpsBadge } from '../position/GpsBadge';
import { NorthUpNote } from '../position/NorthUpNote';
import { Arrow } from '../position/RotatingView';
import { StatTile } from '../ui/StatTile';
import { Label } from '../ui/Label';
import { WrapRow } from '../ui/Panel';

export function DetailMetrics({ place }: { place: Place }): ReactElement {
  const { detail, list, modes, time } = useStrings();
  const unit = useSetting('unit');
  const metrics = usePlaceMetrics(place, ({ metres, bearing, travel, ...text }) => ({
    ...text,
    bearing: bearing === null ? text.direction : `${wholeDegrees(bearing)}° ${text.direction}`,
    way: travel ? (text.way ?? modes[travel.mode]) : undefined,
    arrival: text.arrival ?? UNKNOWN,
    travelDistance: travel ? formatDistance(travel.metres, unit) : UNKNOWN,
    basis: travel ? (travel.isRoad ? list.road : detail.estimated) : undefined,
  }));
  const is24Hour = useLocaleStore((locale) => locale.is24Hour);
  const parkedAt = usePositionStore(
    ({ now }) => place.isCar && formatClock(Date.parse(place.createdAt), now, is24Hour, time),
  );
  const isDimmed = metrics.isOld;

  return (
    <>
      <View style={styles.spread}>
        <GpsBadge />
        <NorthUpNote />
      </View>
      <View style={styles.spread}>
        <BigDistance place={place} />
        {metrics.hasArrow && <Arrow target={place} size={64} isDimmed={isDimmed} />}
      </View>
      {metrics.parked && <Label tone="second">{`${metrics.parked} · ${parkedAt}`}</Label>}
      <WrapRow>
        <StatTile
          testID="detail-eta"
          title={detail.eta}
          value={metrics.eta}
          unit={metrics.way}
          isDimmed={isDimmed}
        />
        <StatTile title={detail.arrival} value={metrics.arrival} isDimmed={isDimmed} />
        <StatTile
          testID="detail-bearing"
          title={detail.bearing}
          value={metrics.bearing}
          isDimmed={isDimmed}
        />
        <StatTile
          testID="detail-travel"
          title={detail.travel}
          unit={metrics.basis}
          value={metrics.travelDistance}
          isDimmed={isDimmed}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
