/** A whole-row checkbox, or one radio button of a list. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Touch, type TouchProps } from './Touch';

interface TickRowProps extends TouchProps {
  label: string;
  isTicked: boolean;
  kind?: 'checkbox' | 'radio';
}

const MARKS: Record<'checkbox' | 'radio', [GlyphName, GlyphName]> = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

export function TickRow({ label, isTicked, kind = 'checkbox', style, ...rest }: TickRowProps): ReactElement {
  return (
    <Touch role={kind} aria-checked={isTicked} aria-label={label} style={[styles.row, style]} {...rest}>
      <Glyph name={MARKS[kind][Number(isTicked)]} size={24} tone={isTicked ? 'accent' : 'second'} />
      <Label style={styles.label}>{label}</Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
