/** The destination: how far, which way, when, and whether that is in time and in range. */
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useForecastText, useRangeText } from '@/hooks/useDestination';
import { useLayout } from '@/hooks/useLayout';
import { usePlaceMetrics, useRangeVerdict } from '@/hooks/usePlaceMetrics';
import { usePalette, useStrings } from '@/hooks/usePreferences';
import { corner, space, TOUCH } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { UNKNOWN } from '@/utils/format/speed';

import { Direction } from '../places/Direction';
import { placeSentence } from '../places/placeSentence';
import { IconOnlyButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Panel } from '../ui/Panel';
import { Quantity } from '../ui/Quantity';
import { Touchable } from '../ui/Touchable';
import { ConfirmRangeButton } from './ConfirmRangeButton';
import type { OpenDialog } from './useDestinationDialogs';
import { Verdict } from './Verdict';

/** The column widths from which the two large values have room for a larger size. */
const BIG_FROM = 350;
const HUGE_FROM = 410;

interface DestinationCardProps {
  place: Place;
  /** It takes the height that its column has to spare. */
  isFilling?: boolean;
  onOpen: OpenDialog;
}

function CardFace({ place, isFilling, onOpen }: DestinationCardProps): ReactElement {
  const strings = useStrings();
  const { destination, range: rangeWords } = strings;
  const { column } = useLayout();
  const size = isFilling && column >= HUGE_FROM ? 'huge' : column >= BIG_FROM ? 'big' : 'xxl';
  const metrics = usePlaceMetrics(
    place,
    ({ metres, bearing, travel, eta, arrival, way, parked, ...text }) => text,
  );
  const { arrival, left, verdict, deadline, leave } = useForecastText(place);
  const rangeLeft = useRangeText();
  const rangeVerdict = useRangeVerdict(place) ?? 'unconfirmed';

  const rangeTexts = {
    ...rangeWords.verdicts,
    tight: rangeWords.tight,
    unconfirmed: rangeLeft && rangeWords.left(rangeLeft.text),
  };
  const rangeText = rangeLeft && !place.isCar ? rangeTexts[rangeVerdict] : null;
  const tone = metrics.isOld ? 'faint' : 'ink';
  const sentence = placeSentence(
    place,
    { ...metrics, eta: left, arrival },
    [deadline, leave, rangeText],
    strings,
  );

  return (
    <Touchable
      // Voice control in a browser needs the name to be the visible text.
      aria-label={Platform.OS === 'web' ? undefined : sentence}
      accessibilityHint={destination.change}
      onPress={() => onOpen('picker')}
      style={styles.face}
    >
      <View style={styles.title}>
        <Icon name="flag-outline" tone="accent" size={18} />
        <Label
          testID="destination-name"
          size="lg"
          weight="600"
          tone={tone}
          numberOfLines={2}
          style={styles.name}
        >
          {place.name}
        </Label>
      </View>
      <View style={styles.spread}>
        <View>
          <Quantity
            testID="destination-distance"
            text={`${metrics.isApproximate ? '≈ ' : ''}${metrics.golfDistance ?? metrics.distance}`}
            size={size}
            tone={tone}
          />
          {metrics.golfDistance && metrics.golfDistance !== metrics.distance && (
            <Label size="sm" tone="second">
              {metrics.distance}
            </Label>
          )}
        </View>
        <Direction
          place={place}
          direction={metrics.direction}
          hasArrow={metrics.hasArrow}
          isOld={metrics.isOld}
          arrowSize={40}
          idPrefix="destination"
        />
        <View style={styles.times}>
          <Quantity testID="destination-arrival" text={arrival ?? UNKNOWN} size={size} tone={tone} />
          <Label
            testID="destination-eta"
            size="sm"
            tone={metrics.isOld ? 'faint' : 'second'}
            style={styles.left}
          >
            {left}
          </Label>
        </View>
      </View>
      {(deadline || rangeText) && (
        <View style={styles.spread}>
          {verdict && (
            <Verdict
              testID="destination-verdict"
              kind={verdict}
              text={[deadline, leave].filter(Boolean).join('\n')}
            />
          )}
          {rangeText && <Verdict testID="destination-range" kind={rangeVerdict} text={rangeText} />}
        </View>
      )}
    </Touchable>
  );
}

export function DestinationCard({ place, isFilling, onOpen }: DestinationCardProps): ReactElement {
  const { destination } = useStrings();
  const borderColor = usePalette().accent;
  return (
    <Panel testID="destination-card" style={[styles.card, isFilling && styles.filling, { borderColor }]}>
      <CardFace place={place} isFilling={isFilling} onOpen={onOpen} />
      <IconOnlyButton
        label={destination.plan}
        icon="options-outline"
        testID="destination-plan"
        onPress={() => onOpen('plan')}
        style={styles.corner}
      />
      {!place.isCar && <ConfirmRangeButton style={styles.confirm} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: corner.lg },
  filling: { flexGrow: 1 },
  face: { flexGrow: 1, justifyContent: 'space-between', gap: space.xs, padding: space.inset },
  confirm: { margin: space.sm, marginTop: 0 },
  corner: { position: 'absolute', top: 0, right: 0 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: TOUCH - space.inset },
  name: { flex: 1 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // Its caption wraps rather than push the arrival time on to another line.
  times: { flexGrow: 1, flexBasis: '38%', alignItems: 'flex-end' },
  left: { textAlign: 'right' },
});
