/** One travel mode's speed. Each usable figure is stored as it is typed, so leaving by any way loses nothing. */
import { type ReactElement, useState } from 'react';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { changeSettings } from '@/stores/settings';
import { MODE_SPEED_KMH, type TravelMode, type Unit } from '@/types/settings';
import { SPEED_LABEL } from '@/utils/format/speed';
import { formatModeSpeed, parseModeSpeed } from '@/utils/settings/modeSpeed';

import { Field } from '../ui/Field';

/** Give it a new key when the unit changes. */
export function ModeSpeedField({ mode, unit }: { mode: TravelMode; unit: Unit }): ReactElement {
  const { modes, settings } = useStrings();
  const kmh = useSetting('modeSpeedsKmh')[mode];
  const [draft, setDraft] = useState<{ text: string; kmhBefore: number } | null>(null);

  function type(text: string): void {
    const kmhBefore = draft?.kmhBefore ?? kmh;
    setDraft({ text, kmhBefore });
    // A refused 250 must not leave the 25 that was typed on the way to it.
    changeSettings({ modeSpeedsKmh: { [mode]: parseModeSpeed(text, unit) ?? kmhBefore } });
  }

  const isWrong = draft !== null && parseModeSpeed(draft.text, unit) === null;
  const [min, max] = [MODE_SPEED_KMH.min, MODE_SPEED_KMH.max].map((limit) => formatModeSpeed(limit, unit));
  return (
    <Field
      label={`${modes[mode]} (${SPEED_LABEL[unit]})`}
      value={draft?.text ?? formatModeSpeed(kmh, unit)}
      error={isWrong ? settings.speedRange(min, max, SPEED_LABEL[unit]) : null}
      onChangeText={type}
      onBlur={() => !isWrong && setDraft(null)}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
