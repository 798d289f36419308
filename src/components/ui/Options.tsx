/** One choice among a few, in equal widths. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { corner, space } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface OptionsProps<Value extends string> {
  label: string;
  values: readonly Value[];
  names: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
  icons?: Record<Value, IconName>;
  testIDs?: Record<Value, string>;
  /** The width that the longest name needs at the normal text size. */
  minWidth?: number;
  isTabs?: boolean;
  /** Small tiles in one line, each as wide as a thumb. */
  isCompact?: boolean;
}

/** What an icon beside the name adds to an option's width. */
const ICON_ROOM = 28;

export function Options<Value extends string>(props: OptionsProps<Value>): ReactElement {
  const { label, values, names, chosen, onChoose, icons, testIDs, minWidth = 60, isTabs, isCompact } = props;
  const palette = usePalette();
  const { column, textScale } = useLayout();
  // Small text gains no room, since icons and padding do not shrink with it.
  const width = column * Math.min(1, textScale) - 2 * space.md;
  // Only counts that fill each line, so that the widths stay equal.
  const columns = [4, 3, 2].find((count) => values.length % count === 0 && count * minWidth <= width) ?? 1;
  const isStacked = isCompact || width / columns < minWidth + ICON_ROOM;

  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {values.map((value) => {
        const isChosen = value === chosen;
        const tone = isChosen ? 'accent' : 'second';
        return (
          <Touchable
            key={value}
            {...(isTabs
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            aria-label={names[value]}
            testID={testIDs?.[value]}
            onPress={() => onChoose(value)}
            style={[
              styles.option,
              isStacked && styles.stacked,
              isCompact ? styles.compact : { flexBasis: `${100 / columns - 4}%` },
              {
                backgroundColor: isChosen ? palette.tint : palette.raised,
                borderColor: isChosen ? palette.accent : palette.raised,
              },
            ]}
          >
            {icons && <Icon name={icons[value]} size={18} tone={tone} />}
            <Label
              size={isCompact ? 'xs' : 'sm'}
              weight={isCompact ? '400' : '600'}
              tone={tone}
              isCentred
              style={styles.name}
            >
              {names[value]}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: corner.md,
  },
  stacked: { flexDirection: 'column' },
  compact: { minHeight: 56 },
  name: { flexShrink: 1 },
});
