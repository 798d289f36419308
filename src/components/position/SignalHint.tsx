/** Says what to do when there has been no live position for a while, or only an approximate one. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { BAR_TEXT_GROWTH, space } from '@/theme/metrics';

import { Label } from '../ui/Label';

/** A receiver is given this long to start, or to come out from under a bridge. */
const LASTING_MS = 8000;

export function SignalHint(): ReactElement | null {
  const { hints } = useStrings().gps;
  const hint = usePositionStore(({ access, signal, silentSinceMs, now }) => {
    // Any other access has a banner of its own.
    if (access !== 'granted' || signal === 'good' || signal === 'weak') return null;
    return signal === 'approximate' || now - (silentSinceMs ?? now) >= LASTING_MS ? hints[signal] : null;
  });
  if (!hint) return null;
  return (
    <Label
      testID="signal-hint"
      role="status"
      size="sm"
      tone="caution"
      isCentred
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      style={styles.hint}
    >
      {hint}
    </Label>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.md, paddingTop: space.xs },
});
