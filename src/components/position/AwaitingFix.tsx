/** Stands in for a button while a fresh fix is awaited. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { space } from '@/theme/metrics';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';

export function AwaitingFix({ onCancel }: { onCancel: () => void }): ReactElement {
  const { fix, common } = useStrings();
  return (
    <View style={styles.line}>
      <ActivityIndicator color={usePalette().accent} aria-hidden />
      <Label role="alert" style={styles.text}>
        {fix.waiting}
      </Label>
      <ActionButton label={common.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.inset, minHeight: 56 },
  text: { flex: 1 },
});
