/** The travel mode switch. */
import type { ReactElement } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { changeSettings } from '@/stores/settings';
import { TRAVEL_MODES } from '@/types/settings';

import { Options } from '../ui/Options';
import { MODE_ICONS } from './icons';

export function ModeOptions({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { list, modes } = useStrings();
  return (
    <Options
      label={list.mode}
      values={TRAVEL_MODES}
      names={modes}
      icons={MODE_ICONS}
      isCompact={isCompact}
      chosen={useSetting('travelMode')}
      onChoose={(travelMode) => changeSettings({ travelMode })}
    />
  );
}
