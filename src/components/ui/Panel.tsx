/** The bordered box of rows and figures, and the ways to group things. */
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePreferences';
import { corner, space } from '@/theme/metrics';

import { SectionLabel } from './Label';

export function usePanelStyle(): StyleProp<ViewStyle> {
  const { card, rule } = usePalette();
  return [styles.panel, { backgroundColor: card, borderColor: rule }];
}

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[usePanelStyle(), style]} {...rest} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

/** Side by side while they fit, then on further lines. */
export function WrapRow({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.cluster, style]} {...rest} />;
}

/** For a child of `WrapRow` that shares the spare width. */
export const GROW: ViewStyle = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: corner.md, padding: space.inset },
  section: { gap: space.sm },
  cluster: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
