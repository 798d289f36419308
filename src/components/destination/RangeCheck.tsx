/** After a long stretch unseen, asks the driver whether the range still holds. */
import type { ReactElement } from 'react';

import { useRangeText } from '@/hooks/useDestination';
import { useStrings } from '@/hooks/usePreferences';
import { setRange, useRangeStore } from '@/stores/range';

import { Notice } from '../ui/Notice';

const confirm = (): void => setRange(useRangeStore.getState().range?.leftM ?? null);

export function RangeCheck(): ReactElement | null {
  const { range } = useStrings();
  const left = useRangeText();
  if (!left?.isUnconfirmed) return null;
  return (
    <Notice
      testID="range-check"
      text={range.check(left.text)}
      action={{ label: range.confirm, onPress: confirm }}
    />
  );
}
