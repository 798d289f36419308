/** One travel mode's speed. It is stored when the field is left, so half a number is never stored. */
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { changeSettings } from '@/stores/settings';
import { MODE_SPEED_KMH, type TravelMode, type Unit } from '@/types/settings';
import { SPEED_LABEL } from '@/utils/format/speed';
import { formatModeSpeed, parseModeSpeed } from '@/utils/settings/modeSpeed';

import { Field } from '../ui/Field';

function store(mode: TravelMode, kmh: number | null): void {
  if (kmh !== null) changeSettings({ modeSpeedsKmh: { [mode]: kmh } });
}

/** Give it a new key when the unit changes. */
export function ModeSpeedField({ mode, unit }: { mode: TravelMode; unit: Unit }): ReactElement {
  const { modes, settings } = useStrings();
  const kmh = useSetting('modeSpeedsKmh')[mode];
  const [typed, setTyped] = useState<string | null>(null);
  const unstored = useRef<number | null>(null);
  // Going back with the keyboard open leaves the field without a blur.
  useEffect(() => () => store(mode, unstored.current), [mode]);

  const isWrong = typed !== null && parseModeSpeed(typed, unit) === null;
  const [min, max] = [MODE_SPEED_KMH.min, MODE_SPEED_KMH.max].map((limit) => formatModeSpeed(limit, unit));
  return (
    <Field
      label={`${modes[mode]} (${SPEED_LABEL[unit]})`}
      value={typed ?? formatModeSpeed(kmh, unit)}
      error={isWrong ? settings.speedRange(min, max, SPEED_LABEL[unit]) : null}
      onChangeText={(text) => {
        setTyped(text);
        unstored.current = parseModeSpeed(text, unit);
      }}
      onBlur={() => {
        store(mode, unstored.current);
        unstored.current = null;
        if (!isWrong) setTyped(null);
      }}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
