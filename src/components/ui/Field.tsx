/** A text field with its label above and its error below. */
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColorMode, usePalette } from '@/hooks/usePreferences';
import { corner, space, TOUCH, typeScale } from '@/theme/metrics';
import { BROWSER_TEXT_SCALE } from '@/theme/font';

import { Label } from './Label';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, ...rest }: FieldProps): ReactElement {
  const palette = usePalette();
  const keyboardAppearance = useColorMode();
  const colours = {
    color: palette.ink,
    backgroundColor: palette.card,
    borderColor: error ? palette.danger : palette.outline,
  };
  return (
    <View style={styles.field}>
      <Label size="sm" weight="600" tone="second" aria-hidden>
        {label}
      </Label>
      <TextInput
        aria-label={label}
        keyboardAppearance={keyboardAppearance}
        placeholderTextColor={palette.faint}
        style={[styles.input, colours, rest.multiline && styles.multiline]}
        {...rest}
      />
      {error && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

export function ErrorText({ children }: { children: string }): ReactElement {
  return (
    <Label size="sm" tone="danger" role="alert">
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH,
    padding: space.inset,
    borderWidth: 1,
    borderRadius: corner.md,
    fontSize: typeScale.md * BROWSER_TEXT_SCALE,
  },
  multiline: { minHeight: 2 * TOUCH, textAlignVertical: 'top' },
});
