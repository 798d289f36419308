/** One match of an address search. */
import type { ReactElement } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import type { AddressMatch } from '@/types/place';
import { formatPoint } from '@/utils/format/coordinates';
import { distanceAndBearing } from '@/utils/places/metrics';

import { CheckRow } from '../ui/CheckRow';

interface AddressMatchRowProps {
  match: AddressMatch;
  /** Another match has the same label, so this one also says where it lies. */
  hasTwin: boolean;
  isChecked: boolean;
  onPress: () => void;
}

export function AddressMatchRow({ match, hasTwin, ...rest }: AddressMatchRowProps): ReactElement {
  const strings = useStrings();
  const unit = useSetting('unit');
  const label = usePositionStore(({ origin }) => {
    if (!hasTwin) return match.label;
    const { distance, direction } = distanceAndBearing(match, origin, unit, strings);
    return `${match.label}\n${origin ? `${distance} · ${direction}` : formatPoint(match)}`;
  });
  return <CheckRow kind="radio" label={label} {...rest} />;
}
