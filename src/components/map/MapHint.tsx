/** The line under a map that can be pressed. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { BAR_TEXT_GROWTH, space } from '@/theme/metrics';

import { Label } from '../ui/Label';

export function MapHint(): ReactElement {
  return (
    <Label size="sm" tone="second" isCentred maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.hint}>
      {useStrings().map.hint}
    </Label>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.sm },
});
