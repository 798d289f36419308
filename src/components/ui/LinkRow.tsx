/** A row that leads somewhere else. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { usePanelStyle } from './Panel';
import { Touchable } from './Touchable';
import { space } from '@/theme/metrics';

interface LinkRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  testID?: string;
}

export function LinkRow({ label, icon, ...touch }: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touch} style={[usePanelStyle(), styles.row]}>
      <Icon name={icon} tone="accent" />
      <Label weight="500" style={styles.label}>
        {label}
      </Label>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inset, minHeight: 56 },
  label: { flex: 1 },
});
