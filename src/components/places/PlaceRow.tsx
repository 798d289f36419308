/** One place with its distance, direction and travel time, in the list and under the speedometer. */
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { usePlaceMetrics } from '@/hooks/usePlaceMetrics';
import { corner, space } from '@/theme/metrics';
import type { Place } from '@/types/place';

import { Arrow } from '../position/RotatingView';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { usePanelStyle } from '../ui/Panel';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { CATEGORY_ICONS } from './icons';

interface PlaceRowProps extends TouchableProps {
  place: Place;
}

/** Column widths under which the icon tile goes, and under which the figures move below the name. */
const TILE_FROM = 350;
const ONE_LINE_FROM = 270;

export function PlaceRow({ place, style, ...touch }: PlaceRowProps): ReactElement {
  const strings = useStrings();
  const { list } = strings;
  const { tint } = usePalette();
  const panel = usePanelStyle();
  const { column, textScale } = useLayout();
  const { distance, direction, eta, arrival, hasArrow, isOld, way, parked } = usePlaceMetrics(
    place,
    // Text alone: the raw figures change on every fix.
    ({ metres, bearing, journey, ...text }) => text,
  );

  const tone = isOld ? 'faint' : 'ink';
  const spoken = arrival
    ? [
        distance,
        strings.spokenDirection(direction),
        eta,
        way,
        list.arriving(arrival),
        isOld && list.oldPosition,
      ]
    : [list.noDistance];
  const sentence = [place.name, ...spoken, parked].filter(Boolean).join(', ');
  const isStacked = column < ONE_LINE_FROM;

  return (
    <Touchable
      testID="place-row"
      // Voice control in a browser needs the name to be the visible text.
      aria-label={Platform.OS === 'web' ? undefined : sentence}
      style={[panel, styles.row, isStacked && styles.stacked, style]}
      {...touch}
    >
      {column >= TILE_FROM && (
        <View style={[styles.tile, { backgroundColor: tint }]}>
          <Icon name={CATEGORY_ICONS[place.category]} tone="accent" />
        </View>
      )}
      <View style={!isStacked && styles.words}>
        <Label testID="place-name" weight="600" tone={tone} numberOfLines={isStacked ? 2 : 1}>
          {place.name}
        </Label>
        <View style={styles.times}>
          <Label testID="place-eta" size="sm" tone="second">
            {eta}
          </Label>
          {way && (
            <Label size="sm" tone={place.isCar ? 'second' : 'accent'}>
              {way}
            </Label>
          )}
          {arrival && !parked && (
            <Label testID="place-arrival" size="sm" tone="second">
              {`· ${arrival}`}
            </Label>
          )}
        </View>
        {parked && (
          <Label size="sm" tone="second">
            {parked}
          </Label>
        )}
      </View>
      <View style={styles.figures}>
        <Label testID="place-distance" size="xl" weight="700" tone={tone}>
          {distance}
        </Label>
        <View style={[styles.direction, { minWidth: 38 * textScale }]}>
          {hasArrow && <Arrow target={place} size={26} isDimmed={isOld} testID="place-arrow" />}
          <Label
            testID="place-direction"
            size="xs"
            weight="600"
            tone={arrival && !hasArrow && !isOld ? 'good' : 'second'}
          >
            {direction}
          </Label>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 70, paddingRight: space.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: corner.md },
  words: { flex: 1, gap: 2 },
  times: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', columnGap: space.xs },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  direction: { alignItems: 'center' },
});
