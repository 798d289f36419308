/** What is saved about a place: its map, address, coordinates, note and visits. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { useLocaleStore } from '@/stores/locale';
import { usePositionStore } from '@/stores/position';
import { corner, space } from '@/theme/metrics';
import type { Place } from '@/types/place';
import { formatPoint } from '@/utils/format/coordinates';
import { formatDateTime } from '@/utils/format/time';

import { PlacesMap } from '../map/PlacesMap';
import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { GROW, Section, WrapRow } from '../ui/Panel';

interface DetailFactsProps {
  place: Place;
  isCopied: boolean;
  onCopy: () => void;
  onShare: () => void;
}

export function DetailFacts({ place, isCopied, onCopy, onShare }: DetailFactsProps): ReactElement {
  const { detail, form, time } = useStrings();
  const is24Hour = useLocaleStore((locale) => locale.is24Hour);
  const visits = usePositionStore(({ now }) =>
    place.lastVisitedAt
      ? detail.visited(place.visitCount, formatDateTime(Date.parse(place.lastVisitedAt), now, is24Hour, time))
      : detail.neverVisited,
  );
  const places = useMemo(() => [place], [place]);

  return (
    <>
      {place.note && (
        <Section title={detail.note}>
          <Label selectable>{place.note}</Label>
        </Section>
      )}
      <View style={styles.map}>
        <PlacesMap places={places} />
      </View>
      {place.address && (
        <Section title={form.address}>
          <Label selectable>{place.address}</Label>
        </Section>
      )}
      <Section title={detail.coordinates}>
        <View style={styles.line}>
          <Label selectable style={styles.coordinates}>
            {formatPoint(place)}
          </Label>
          <WrapRow style={GROW}>
            <ActionButton
              label={isCopied ? detail.copied : detail.copy}
              icon={isCopied ? 'checkmark' : 'copy-outline'}
              onPress={onCopy}
              style={GROW}
            />
            <ActionButton label={detail.share} icon="share-outline" onPress={onShare} style={GROW} />
          </WrapRow>
        </View>
      </Section>
      {(!place.isCar || place.lastVisitedAt) && (
        <Section title={detail.visits}>
          <Label testID="detail-visits">{visits}</Label>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: corner.md, overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  coordinates: { flexGrow: 1, flexShrink: 1 },
});
