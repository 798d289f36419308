/** The huge digits. They are sized by their box rather than the text size, and never wider than it. */
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

interface DigitsProps {
  text: string;
  width: number;
  maxFontSize: number;
  color: string;
  testID: string;
}

/** The widest bold tabular digit and point among the system fonts, in ems. */
const DIGIT_EM = 0.68;
const POINT_EM = 0.34;

export function Digits({ text, width, maxFontSize, color, testID }: DigitsProps): ReactElement {
  // One digit takes the size of two, so that the size changes at 100 and not at every junction.
  const ems = Math.max(2, text.replace('.', '').length) * DIGIT_EM + (text.includes('.') ? POINT_EM : 0);
  const fontSize = Math.min(maxFontSize, width / ems);
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[styles.digits, { color, fontSize, lineHeight: maxFontSize * 1.1 }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    includeFontPadding: false,
  },
});
