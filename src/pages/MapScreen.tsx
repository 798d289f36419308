/** Every place on a map. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { PlacesMap } from '@/components/map/PlacesMap';
import type { MapProps } from '@/components/map/types';
import { openPlace } from '@/components/places/openPlace';
import { Spinner } from '@/components/ui/EmptyState';
import { Label } from '@/components/ui/Label';
import { useIsReadingPlaces } from '@/hooks/usePlace';
import { useStrings } from '@/hooks/usePreferences';
import { usePlacesStore } from '@/stores/places';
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
  return (
    <Screen title={map.title}>
      {isReading ? <Spinner /> : <PlacesMap places={places} actions={ACTIONS} />}
      <Label size="sm" tone="second" isCentred style={styles.hint}>
        {map.hint}
      </Label>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.inset },
});
