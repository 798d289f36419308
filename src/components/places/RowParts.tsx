/** The parts of a row. Each is memoised, so that a fix redraws only the text that has changed. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { space } from '@/theme/metrics';

import { Label } from '../ui/Label';

interface RowTimesProps {
  note: string | null;
  eta: string;
  arrival: string | null;
  way: string | null;
  parked: string | null;
  isOld: boolean;
}

export const RowTimes = memo(function RowTimes({
  note,
  eta,
  arrival,
  way,
  parked,
  isOld,
}: RowTimesProps): ReactElement {
  const tone = isOld ? 'faint' : 'second';
  return (
    <>
      <View style={styles.times}>
        <Label testID="place-eta" size="sm" tone={tone}>
          {eta}
        </Label>
        {way && (
          <Label size="sm" tone={parked || isOld ? tone : 'accent'}>
            {way}
          </Label>
        )}
        {arrival && !parked && (
          <Label testID="place-arrival" size="sm" tone={tone}>
            {`· ${arrival}`}
          </Label>
        )}
      </View>
      {note && (
        <Label testID="place-note" size="sm" numberOfLines={2}>
          {note}
        </Label>
      )}
      {parked && (
        <Label size="sm" tone="second">
          {parked}
        </Label>
      )}
    </>
  );
});

interface RowDistanceProps {
  distance: string;
  golfDistance: string | null;
  isApproximate: boolean;
  isOld: boolean;
}

export const RowDistance = memo(function RowDistance(props: RowDistanceProps): ReactElement {
  const { distance, golfDistance, isApproximate, isOld } = props;
  const { list } = useStrings();
  const large = { size: 'xl', weight: '700', tone: isOld || isApproximate ? 'faint' : 'ink' } as const;
  const isSecond = golfDistance !== null && golfDistance !== distance;
  const usual = (
    <Label testID="place-distance" {...(isSecond ? { size: 'sm', tone: 'second' } : large)}>
      {distance}
    </Label>
  );
  return (
    <View style={styles.distance}>
      {golfDistance && (
        <Label testID="place-exact" {...large}>
          {isSecond ? golfDistance : usual}
        </Label>
      )}
      {(isSecond || !golfDistance) && usual}
      {isApproximate && (
        <Label size="xs" tone="caution">
          {list.approximate}
        </Label>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', columnGap: space.xs },
  distance: { alignItems: 'flex-end' },
});
