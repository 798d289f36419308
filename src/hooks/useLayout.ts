/** How much room there is, counted in text rather than pixels, so that large text gets the narrow layouts. */
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN } from '@/theme/metrics';
import { BROWSER_TEXT_SCALE } from '@/theme/font';

export interface Layout {
  textScale: number;
  /** Landscape, with room for two columns. */
  isWide: boolean;
  /** The width of one column, divided by the text scale. */
  column: number;
  /** The window's height, less the notch and the home bar. */
  height: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  const isWide = width > height && width >= 560;
  const { top, bottom } = useSafeAreaInsets();
  return {
    textScale,
    isWide,
    height: height - top - bottom,
    column: Math.min(COLUMN, isWide ? width / 2 : width) / textScale,
  };
}
