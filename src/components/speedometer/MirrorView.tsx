/** Digits alone on black, flipped top to bottom, for a phone that lies under the windscreen at night. */
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { useIsOverLimit, useSpeedText } from '@/hooks/useSpeedText';
import { MIRROR } from '@/theme/palette';

import { Overlay } from '../ui/Overlay';
import { Touchable } from '../ui/Touchable';
import { Digits } from './Digits';

export function MirrorView({ onClose }: { onClose: () => void }): ReactElement {
  const { speed } = useStrings();
  const { width, height } = useWindowDimensions();
  const text = useSpeedText('speedMps');
  const isOver = useIsOverLimit();
  return (
    <Overlay title={speed.mirror} onClose={onClose}>
      <StatusBar hidden />
      <Touchable aria-label={`${text}, ${speed.leaveMirror}`} onPress={onClose} style={styles.page}>
        <View testID="mirror" style={[styles.flipped, isOver && styles.over]}>
          <Digits
            testID="mirror-value"
            text={text}
            width={width * 0.85}
            maxFontSize={Math.min(width, height) * 0.75}
            color={isOver ? MIRROR.danger : MIRROR.ink}
          />
        </View>
      </Touchable>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: MIRROR.page },
  flipped: { transform: [{ scaleY: -1 }], borderWidth: 8, borderRadius: 32, borderColor: MIRROR.page },
  // A frame as well as the colour, like a speed limit sign.
  over: { borderColor: MIRROR.danger },
});
