/** One place with its distance, direction and travel time, in the list and under the compass. */
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePlaceMetrics, useRangeVerdict } from '@/hooks/usePlaceMetrics';
import { usePalette, useStrings } from '@/hooks/usePreferences';
import { useSettingsStore } from '@/stores/settings';
import { corner, space } from '@/theme/metrics';
import type { Place } from '@/types/place';

import { Verdict } from '../destination/Verdict';
import { Icon, type IconName } from '../ui/Icon';
import { Label } from '../ui/Label';
import { usePanelStyle } from '../ui/Panel';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { Direction } from './Direction';
import { CATEGORY_ICONS } from './icons';
import { placeSentence } from './placeSentence';
import { RowDistance, RowTimes } from './RowParts';

interface PlaceRowProps extends TouchableProps {
  place: Place;
}

/** Column widths under which the icon tile goes, and under which the metrics move below the name. */
const TILE_FROM = 350;
const ONE_LINE_FROM = 270;

const Tile = memo(function Tile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().tint }]}>
      <Icon name={icon} tone="accent" />
    </View>
  );
});

export function PlaceRow({ place, style, ...touch }: PlaceRowProps): ReactElement {
  const strings = useStrings();
  const { accent } = usePalette();
  const panel = usePanelStyle();
  const { column } = useLayout();
  // Text alone: the raw values change on every fix.
  const metrics = usePlaceMetrics(place, ({ metres, bearing, travel, ...text }) => text);
  const { distance, golfDistance, isApproximate, direction, hasArrow, eta, arrival, way, parked, isOld } =
    metrics;
  const isDestination = useSettingsStore((state) => state.value.destinationId === place.id);
  const range = useRangeVerdict(place);
  const rangeMark = range === 'tight' || range === 'out' ? range : null;
  const rangeText = rangeMark && strings.range.verdicts[rangeMark];

  const note = place.isCar ? place.note : null;
  const extras = [way, note, parked, rangeText, isDestination && strings.destination.marked];
  const isStacked = column < ONE_LINE_FROM;
  return (
    <Touchable
      testID="place-row"
      // Voice control in a browser needs the name to be the visible text.
      aria-label={Platform.OS === 'web' ? undefined : placeSentence(place, metrics, extras, strings)}
      style={[
        panel,
        styles.row,
        isStacked && styles.stacked,
        isDestination && { borderColor: accent },
        style,
      ]}
      {...touch}
    >
      {column >= TILE_FROM && <Tile icon={CATEGORY_ICONS[place.category]} />}
      <View style={!isStacked && styles.words}>
        <View style={styles.title}>
          {/* Never cut short, since two long names may differ only at the end. */}
          <Label testID="place-name" weight="600" tone={isOld ? 'faint' : 'ink'} style={styles.name}>
            {place.name}
          </Label>
          {isDestination && <Icon name="flag" tone="accent" size={14} />}
        </View>
        <RowTimes {...{ note, eta, arrival, way, parked, isOld }} />
        {rangeMark && <Verdict testID="place-range" kind={rangeMark} text={rangeText!} isSmall />}
      </View>
      <View style={styles.metrics}>
        <RowDistance {...{ distance, golfDistance, isApproximate, isOld }} />
        <Direction {...{ place, direction, hasArrow, isOld }} arrowSize={26} idPrefix="place" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: corner.md },
  words: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  metrics: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
});
