/** A button with words, and one with an icon alone. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePreferences';
import { BAR_TEXT_GROWTH, corner, space } from '@/theme/metrics';
import type { Palette, Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

type Emphasis = 'filled' | 'plain' | 'tinted' | 'destructive';

const COLOURS: Record<Emphasis, [keyof Palette, Tone]> = {
  filled: ['accent', 'page'],
  plain: ['raised', 'ink'],
  tinted: ['tint', 'accent'],
  destructive: ['danger', 'page'],
};

interface ActionButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  emphasis?: Emphasis;
  /** The form for the list's bar. */
  isLarge?: boolean;
}

export function ActionButton({
  label,
  icon,
  emphasis = 'plain',
  isLarge,
  style,
  ...rest
}: ActionButtonProps): ReactElement {
  const [surface, tone] = COLOURS[emphasis];
  const backgroundColor = usePalette()[surface];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isLarge && styles.large, { backgroundColor }, style]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} size={isLarge ? 22 : 18} />}
      <Label
        size={isLarge && emphasis === 'filled' ? 'lg' : 'sm'}
        tone={tone}
        weight="600"
        isCentred
        maxFontSizeMultiplier={isLarge ? BAR_TEXT_GROWTH : undefined}
        style={styles.label}
      >
        {label}
      </Label>
    </Touchable>
  );
}

interface IconOnlyButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  /** The round, tinted form. */
  isRound?: boolean;
}

export function IconOnlyButton({ label, icon, isRound, style, ...rest }: IconOnlyButtonProps): ReactElement {
  const backgroundColor = usePalette().tint;
  return (
    <Touchable
      aria-label={label}
      style={[styles.icon, isRound && [styles.round, { backgroundColor }], style]}
      {...rest}
    >
      <Icon name={icon} size={isRound ? 28 : 24} tone={isRound ? 'accent' : 'second'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.inset,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  large: { minHeight: 56 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  round: { width: 56, height: 56, borderRadius: corner.pill },
});
