/** The platform's map where it can be shown, and the plain pin plot where it cannot. */
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useColorMode } from '@/hooks/usePreferences';
import { canShowMapTiles } from '@/services/appInfo';
import { useAppStore } from '@/stores/app';
import { usePositionStore } from '@/stores/position';
import { PALETTES } from '@/theme/palette';
import { isAllowed } from '@/utils/access';
import { frameAround } from '@/utils/geo/frame';

import { MapHint } from './MapHint';
import { PinPlot } from './PinPlot';
import type { MapProps } from './types';
import { useFramedPoints } from './useFramedPoints';

function TileMap({ places, actions }: MapProps): ReactElement {
  const colorMode = useColorMode();
  const points = useFramedPoints(places);
  const region = useMemo(() => {
    const { lat, lon, latSpan, lonSpan } = frameAround(points);
    return { latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan };
  }, [points]);
  // Before permission, iOS would prompt for it here.
  const hasAccess = usePositionStore(({ access }) => isAllowed(access));
  const isInFront = useAppStore((state) => state.isInFront);
  const isStill = !actions;

  // The region is read only at creation. A still map is made anew, and any other follows until it is touched.
  const map = useRef<MapView>(null);
  const isTouched = useRef(false);
  const follow = useCallback(() => {
    if (!isStill && !isTouched.current) map.current?.animateToRegion(region);
  }, [isStill, region]);
  useEffect(follow, [follow]);

  const markers = useMemo(
    () =>
      places.map((place) => (
        <Marker
          key={`${place.id}-${place.isCar}`}
          coordinate={{ latitude: place.lat, longitude: place.lon }}
          title={place.name}
          pinColor={place.isCar ? PALETTES.dark.caution : PALETTES.light.accent}
          zIndex={Number(place.isCar)}
          tracksViewChanges={false}
          onCalloutPress={() => actions?.onOpen(place)}
        />
      )),
    [places, actions],
  );

  return (
    <>
      <MapView
        key={isStill ? `${region.latitude},${region.longitude},${colorMode}` : colorMode}
        ref={map}
        testID="tile-map"
        style={styles.map}
        initialRegion={region}
        userInterfaceStyle={colorMode}
        showsUserLocation={hasAccess && isInFront}
        toolbarEnabled={false}
        // Android ignores the dark style whenever this prop is present, even as false.
        {...(isStill && { liteMode: true })}
        pointerEvents={isStill ? 'none' : 'auto'}
        onMapReady={follow}
        onTouchStart={() => (isTouched.current = true)}
        onPanDrag={() => (isTouched.current = true)}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          actions?.onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        {markers}
      </MapView>
      {actions && <MapHint />}
    </>
  );
}

export function PlacesMap(props: MapProps): ReactElement {
  return canShowMapTiles() ? <TileMap {...props} /> : <PinPlot {...props} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
