/** A place's live figures, large. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { useSighting } from '@/hooks/useSighting';
import { space } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { formatDistance } from '@/utils/format/distance';
import { UNKNOWN } from '@/utils/format/speed';
import { wholeDegrees } from '@/utils/geo/angles';

import { BigDistance } from '../places/BigDistance';
import { GpsBadge } from '../position/GpsBadge';
import { NorthUpNote } from '../position/NorthUpNote';
import { Arrow } from '../position/Pointer';
import { Figure } from '../ui/Figure';
import { Label } from '../ui/Label';
import { Cluster } from '../ui/Panel';

export function DetailFigures({ place }: { place: Place }): ReactElement {
  const { detail, list, modes } = useStrings();
  const unit = useSetting('unit');
  const seen = useSighting(place, ({ metres, bearing, journey, ...text }) => ({
    ...text,
    bearing: bearing === null ? text.direction : `${wholeDegrees(bearing)}° ${text.direction}`,
    way: journey ? (text.way ?? modes[journey.mode]) : undefined,
    arrival: text.arrival ?? UNKNOWN,
    travel: journey ? formatDistance(journey.metres, unit) : UNKNOWN,
    basis: journey ? (journey.isRoad ? list.road : detail.estimated) : undefined,
  }));
  const isDimmed = seen.isOld;

  return (
    <>
      <View style={styles.spread}>
        <GpsBadge />
        <NorthUpNote />
      </View>
      <View style={styles.spread}>
        <BigDistance place={place} />
        {seen.hasArrow && <Arrow target={place} size={64} isDimmed={isDimmed} />}
      </View>
      {seen.parked && <Label tone="second">{seen.parked}</Label>}
      <Cluster>
        <Figure testID="detail-eta" title={detail.eta} value={seen.eta} unit={seen.way} isDimmed={isDimmed} />
        <Figure title={detail.arrival} value={seen.arrival} isDimmed={isDimmed} />
        <Figure testID="detail-bearing" title={detail.bearing} value={seen.bearing} isDimmed={isDimmed} />
        <Figure
          testID="detail-travel"
          title={detail.travel}
          unit={seen.basis}
          value={seen.travel}
          isDimmed={isDimmed}
        />
      </Cluster>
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
