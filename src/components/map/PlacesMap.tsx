/** The platform's map where it can be shown, and the plain pin plot where it cannot. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useColorMode } from '@/hooks/usePreferences';
import { canShowMapTiles } from '@/services/appInfo';
import { useAppStore } from '@/stores/app';
import { usePositionStore } from '@/stores/position';
import { PALETTES } from '@/theme/palette';
import { isAllowed } from '@/utils/access';

import { PinPlot } from './PinPlot';
import type { MapProps } from './types';
import { useStartingFrame } from './useStartingFrame';

function TileMap({ places, actions }: MapProps): ReactElement {
  const colorMode = useColorMode();
  const { lat, lon, latSpan, lonSpan } = useStartingFrame(places);
  // A region must stop at the poles, and on Android one of a full turn has no width.
  const latitudeDelta = Math.min(latSpan, 2 * (90 - Math.abs(lat)));
  const longitudeDelta = Math.min(lonSpan, 359);
  // Before permission, iOS would prompt for it here.
  const hasAccess = usePositionStore(({ access }) => isAllowed(access));
  const isInFront = useAppStore((state) => state.isInFront);
  const isStill = !actions;

  return (
    <MapView
      // The region is read only at creation. A map that the user can move keeps its own.
      key={isStill || places.length === 0 ? `${lat},${lon},${colorMode}` : colorMode}
      testID="tile-map"
      style={styles.map}
      initialRegion={{ latitude: lat, longitude: lon, latitudeDelta, longitudeDelta }}
      userInterfaceStyle={colorMode}
      showsUserLocation={hasAccess && isInFront && !isStill}
      toolbarEnabled={false}
      liteMode={isStill}
      pointerEvents={isStill ? 'none' : 'auto'}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        actions?.onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {places.map((place) => (
        <Marker
          key={`${place.id}-${place.isCar}`}
          coordinate={{ latitude: place.lat, longitude: place.lon }}
          title={place.name}
          pinColor={place.isCar ? PALETTES.dark.caution : PALETTES.light.accent}
          zIndex={Number(place.isCar)}
          tracksViewChanges={false}
          onCalloutPress={() => actions?.onOpen(place)}
        />
      ))}
    </MapView>
  );
}

export function PlacesMap(props: MapProps): ReactElement {
  return canShowMapTiles() ? <TileMap {...props} /> : <PinPlot {...props} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
