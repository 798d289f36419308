/** The travel mode switch: full width in Settings, and as four small tiles beside the speed. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useSetting, useStrings } from '@/hooks/usePreferences';
import { changeSettings } from '@/stores/settings';
import { corner, space } from '@/theme/metrics';
import { TRAVEL_MODES, type TravelMode } from '@/types/settings';

import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Options } from '../ui/Options';
import { Touchable } from '../ui/Touchable';
import { MODE_ICONS } from './icons';

const choose = (travelMode: TravelMode): void => changeSettings({ travelMode });

export function ModeOptions({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { list, modes } = useStrings();
  const palette = usePalette();
  const chosen = useSetting('travelMode');
  if (!isCompact)
    return (
      <Options
        label={list.mode}
        values={TRAVEL_MODES}
        names={modes}
        icons={MODE_ICONS}
        chosen={chosen}
        onChoose={choose}
      />
    );
  return (
    <View role="radiogroup" aria-label={list.mode} style={styles.group}>
      {TRAVEL_MODES.map((mode) => {
        const isChosen = mode === chosen;
        const tone = isChosen ? 'accent' : 'second';
        const colours = {
          backgroundColor: isChosen ? palette.tint : palette.raised,
          borderColor: isChosen ? palette.accent : palette.raised,
        };
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isChosen}
            aria-label={modes[mode]}
            onPress={() => choose(mode)}
            style={[styles.tile, colours]}
          >
            <Icon name={MODE_ICONS[mode]} size={18} tone={tone} />
            <Label size="xs" tone={tone}>
              {modes[mode]}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.xs },
  tile: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corner.md,
  },
});
