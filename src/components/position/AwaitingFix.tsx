/** Stands in for a button while a fresh fix is awaited, and offers the last position meanwhile. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { space } from '@/theme/metrics';
import { formatAge } from '@/utils/format/time';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';

interface AwaitingFixProps {
  onCancel: () => void;
  onUseLast: () => void;
}

export function AwaitingFix({ onCancel, onUseLast }: AwaitingFixProps): ReactElement {
  const { fix, common, time } = useStrings();
  const age = usePositionStore(({ origin, now }) => origin && formatAge(now - origin.timeMs, time));
  return (
    <View style={styles.block}>
      {age && <ActionButton label={fix.useLast(age)} emphasis="tinted" onPress={onUseLast} />}
      <View style={styles.line}>
        <ActivityIndicator color={usePalette().accent} aria-hidden />
        <Label role="alert" style={styles.text}>
          {fix.waiting}
        </Label>
        <ActionButton label={common.cancel} onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.inset, minHeight: 56 },
  text: { flex: 1 },
});
