/** The places under a tapped pin. */
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme/metrics';
import type { Place } from '@/types/place';

import { CATEGORY_ICONS } from '../places/icons';
import { ActionButton } from '../ui/ActionButton';
import { LinkRow } from '../ui/LinkRow';
import { Panel } from '../ui/Panel';

interface PinCalloutProps {
  places: Place[];
  /** Whichever end of the plot leaves the pin in view. */
  isAtTop: boolean;
  onOpen: (place: Place) => void;
  onZoom: () => void;
}

const ROW_HEIGHT = 56;

export function PinCallout({ places, isAtTop, onOpen, onZoom }: PinCalloutProps): ReactElement {
  const { map } = useStrings();
  const { textScale } = useLayout();
  return (
    <Panel testID="map-callout" style={[styles.callout, isAtTop ? styles.top : styles.bottom]}>
      {/* Unlike FlashList, it takes the height of its rows, however their names wrap. */}
      <FlatList
        data={places}
        windowSize={5}
        style={[styles.list, places.length > 2 && { maxHeight: 2.5 * ROW_HEIGHT * textScale }]}
        renderItem={({ item }) => (
          <LinkRow label={item.name} icon={CATEGORY_ICONS[item.category]} onPress={() => onOpen(item)} />
        )}
      />
      {places.length > 1 && <ActionButton label={map.zoomIn} icon="search-outline" onPress={onZoom} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    alignSelf: 'center',
    width: '96%',
    maxWidth: 400,
    maxHeight: '90%',
    gap: space.sm,
    padding: space.sm,
  },
  list: { flexGrow: 0 },
  top: { top: space.sm },
  bottom: { bottom: space.sm },
});
