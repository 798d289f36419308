/** Every place on a map. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { PlacesMap } from '@/components/map/PlacesMap';
import type { MapProps } from '@/components/map/types';
import { openPlace } from '@/components/places/openPlace';
import { AccessNotice } from '@/components/position/AccessNotice';
import { Spinner } from '@/components/ui/EmptyState';
import { useIsReadingPlaces } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
import { usePositionStore } from '@/stores/position';
import { formatDegreesBriefly } from '@/utils/format/coordinates';
import { space } from '@/theme/metrics';

const ACTIONS: MapProps['actions'] = {
  onOpen: ({ id }) => openPlace(id),
  onLongPress: ({ lat, lon }) =>
    router.navigate({
      pathname: '/place/new',
      params: { lat: formatDegreesBriefly(lat), lon: formatDegreesBriefly(lon) },
    }),
};

export function MapScreen(): ReactElement {
  const { map } = useStrings();
  const places = usePlacesStore((state) => state.value);
  const isReading = useIsReadingPlaces();
  const hasNotice = usePositionStore(({ access }) => access !== null && access !== 'granted');
  return (
    <Screen title={map.title}>
      {hasNotice && (
        <ScrollView style={styles.notice} contentContainerStyle={styles.inset}>
          <AccessNotice />
        </ScrollView>
      )}
      {isReading ? <Spinner /> : <PlacesMap places={places} actions={ACTIONS} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, maxHeight: '45%' },
  inset: { padding: space.sm },
});
