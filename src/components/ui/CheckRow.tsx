/** A whole-row checkbox, or one radio button of a list. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';
import { space } from '@/theme/metrics';

export interface CheckRowProps extends TouchableProps {
  label: string;
  isChecked: boolean;
  kind?: 'checkbox' | 'radio';
  /** Stands after the label, or under it when both do not fit. */
  children?: ReactNode;
}

const MARKS: Record<'checkbox' | 'radio', [IconName, IconName]> = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

export function CheckRow({
  label,
  isChecked,
  kind = 'checkbox',
  style,
  children,
  ...rest
}: CheckRowProps): ReactElement {
  return (
    <Touchable role={kind} aria-checked={isChecked} aria-label={label} style={[styles.row, style]} {...rest}>
      <Icon name={MARKS[kind][Number(isChecked)]} size={24} tone={isChecked ? 'accent' : 'second'} />
      <View style={styles.body}>
        <Label style={styles.label}>{label}</Label>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.inset },
  label: { flexGrow: 1, flexShrink: 1 },
});
