/** A row that leads somewhere else. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { usePanelStyle } from './Panel';
import { Touch } from './Touch';

interface LinkRowProps {
  label: string;
  icon: GlyphName;
  onPress: () => void;
}

export function LinkRow({ label, icon, onPress }: LinkRowProps): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} style={[usePanelStyle(), styles.row]}>
      <Glyph name={icon} tone="accent" />
      <Label weight="500" style={styles.label}>
        {label}
      </Label>
      <Glyph name="chevron-forward" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56 },
  label: { flex: 1 },
});
