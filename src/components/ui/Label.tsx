/** All of the app's text. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePreferences';
import { typeScale, type TypeSize } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { BROWSER_TEXT_SCALE } from '@/theme/font';

interface LabelProps extends TextProps {
  size?: TypeSize;
  tone?: Tone;
  weight?: '400' | '500' | '600' | '700';
  isCentred?: boolean;
}

/** Text that starts large needs less enlarging, as in the platforms' own type scales. */
const MAX_GROWTH: Partial<Record<TypeSize, number>> = { xl: 1.7, xxl: 1.5, big: 1.3, huge: 1.2 };

export function Label({
  size = 'md',
  tone = 'ink',
  weight = '400',
  isCentred,
  maxFontSizeMultiplier = MAX_GROWTH[size],
  style,
  ...rest
}: LabelProps): ReactElement {
  const color = usePalette()[tone];
  const fontSize = typeScale[size] * Math.min(BROWSER_TEXT_SCALE, maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, { color, fontSize, fontWeight: weight }, isCentred && styles.centred, style]}
      {...rest}
    />
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Label size="xs" tone="second" weight="600" style={styles.section}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  // Without a minimum width of 0, a browser lets one long word widen its row.
  text: { fontVariant: ['tabular-nums'], minWidth: 0 },
  centred: { textAlign: 'center' },
  section: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
