/** Says so when arrows are relative to north, because the way the user faces is unknown. */
import type { ReactElement } from 'react';

import { useHasPosition } from '@/hooks/useHasPosition';
import { useStrings } from '@/hooks/usePreferences';
import { useFacingStore } from '@/stores/facing';

import { Label } from '../ui/Label';

export function NorthUpNote(): ReactElement {
  const { list } = useStrings();
  const isNorthUp = useFacingStore((state) => state.source === 'north');
  const hasArrows = useHasPosition();
  // It keeps its line when empty, so that nothing jumps at each red light.
  return (
    <Label size="xs" tone="second">
      {isNorthUp && hasArrows ? list.northUp : '\u00a0'}
    </Label>
  );
}
