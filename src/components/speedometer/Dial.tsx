/** The dial with the live speed in its middle. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { usePalette, useSetting, useStrings } from '@/hooks/usePreferences';
import { useIsOverLimit, useSpeedText } from '@/hooks/useSpeedText';
import { SPEED_LABEL } from '@/utils/format/speed';

import { Icon } from '../ui/Icon';
import { DialFace } from './DialFace';
import { Digits } from './Digits';
import { speedSentence } from './speedSentence';

/** The arc is open at the bottom, so the dial is less tall than wide. */
export const DIAL_ASPECT = 0.88;

function Readout({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  const strings = useStrings();
  const unit = useSetting('unit');
  const speed = useSpeedText('speedMps');
  const isOver = useIsOverLimit();
  return (
    <View
      accessible
      role="img"
      aria-label={speedSentence(speed, unit, isOver, strings)}
      style={[StyleSheet.absoluteFill, styles.readout, { paddingTop: size * 0.29 }]}
    >
      <Digits
        testID="speed-value"
        text={speed}
        width={size * 0.6}
        maxFontSize={size * 0.38}
        color={isOver ? palette.danger : palette.ink}
      />
      <Text
        testID="speed-unit"
        allowFontScaling={false}
        style={{ color: palette.second, fontSize: size * 0.07, marginTop: size * -0.03 }}
      >
        {SPEED_LABEL[unit]}
      </Text>
      {isOver && (
        <View testID="speed-over" style={[styles.warning, { top: size * 0.2 }]}>
          <Icon name="warning" tone="danger" size={size * 0.11} />
        </View>
      )}
    </View>
  );
}

export function Dial({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.dial, { width: size, height: size * DIAL_ASPECT }]}>
      <View aria-hidden style={{ height: size }}>
        <DialFace size={size} />
      </View>
      <Readout size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', overflow: 'hidden' },
  readout: { alignItems: 'center' },
  warning: { position: 'absolute' },
});
