/** The pin plot's scale bar and buttons. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPosition } from '@/hooks/useHasPosition';
import { usePalette, useSetting, useStrings } from '@/hooks/usePreferences';
import { BAR_TEXT_GROWTH, corner, space } from '@/theme/metrics';
import { scaleBar } from '@/utils/format/scaleBar';
import { type Camera, metresPerPixel, type Pixel } from '@/utils/geo/plotView';

import { IconOnlyButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import type { PlotCamera } from './usePlotCamera';

const MAX_BAR_PX = 88;
const ZOOM_STEP = 2;

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const { map } = useStrings();
  const borderColor = usePalette().second;
  const { label, widthPx } = scaleBar(metresPerPixel(camera), MAX_BAR_PX, useSetting('unit'));
  return (
    <View accessible role="img" aria-label={map.scale(label)} style={styles.scale}>
      <Label testID="map-scale" size="xs" tone="second" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {label}
      </Label>
      <View testID="map-scale-bar" style={[styles.bar, { width: widthPx, borderColor }]} />
    </View>
  );
}

export function PlotButtons({ camera, pins }: { camera: PlotCamera; pins: readonly Pixel[] }): ReactElement {
  const { map } = useStrings();
  const { card, outline } = usePalette();
  const hasPosition = useHasPosition();
  return (
    <View style={[styles.buttons, { backgroundColor: card, borderColor: outline }]}>
      <IconOnlyButton label={map.showAll} icon="scan-outline" onPress={camera.showAll} />
      {hasPosition && <IconOnlyButton label={map.showMe} icon="locate-outline" onPress={camera.showUser} />}
      <IconOnlyButton
        label={map.zoomOut}
        icon="remove"
        isRepeatable
        onPress={() => camera.zoom(1 / ZOOM_STEP)}
      />
      <IconOnlyButton
        label={map.zoomIn}
        icon="add"
        isRepeatable
        onPress={() => camera.zoomIn(ZOOM_STEP, pins)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.inset, bottom: space.inset, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: corner.md,
  },
});
