/** After a long stretch unseen, lets the driver say that the gauge agrees with the range. */
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useRangeText } from '@/hooks/useDestination';
import { useStrings } from '@/hooks/usePreferences';
import { setRange, useRangeStore } from '@/stores/range';

import { ActionButton } from '../ui/ActionButton';

const confirm = (): void => setRange(useRangeStore.getState().range?.leftM ?? null);

export function ConfirmRangeButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { range } = useStrings();
  const left = useRangeText();
  if (!left?.isUnconfirmed) return null;
  return (
    <ActionButton
      testID="range-confirm"
      label={range.confirm(left.amount)}
      emphasis="tinted"
      onPress={confirm}
      style={style}
    />
  );
}
