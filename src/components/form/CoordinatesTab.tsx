/** Takes a position as typed or pasted coordinates. */
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import type { Axis } from '@/types/coordinates';
import { AXIS_LIMIT } from '@/utils/geo/parseAngle';

import { Field } from '../ui/Field';
import { Label } from '../ui/Label';
import type { FormPartProps } from './types';

/** iOS's number pads have no minus sign, and Android's have no N, S, E or W. */
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** A keystroke adds or removes one character; anything more is a paste. */
function isKeystroke(before: string, after: string): boolean {
  const [shorter, longer] = before.length < after.length ? [before, after] : [after, before];
  let same = 0;
  while (same < shorter.length && shorter[same] === longer[same]) same += 1;
  return shorter.slice(same) === longer.slice(same + 1);
}

export function CoordinatesTab({ form: state, hasTried }: FormPartProps): ReactElement {
  const { texts, issues, setText, fillBothFields } = state;
  const { form } = useStrings();
  const [typingIn, setTypingIn] = useState<Axis | null>(null);

  /** What is being typed is not whole until the field is left. A paste is judged at once. */
  function changeText(axis: Axis, text: string): void {
    const isTyped = isKeystroke(texts[axis], text);
    setTypingIn(isTyped ? axis : null);
    if (isTyped || !fillBothFields(text)) setText(axis, text);
  }

  function errorAt(field: Axis): string | null {
    const issue = issues[field];
    const isEarly = typingIn === field || issue?.problem === 'missing';
    if (!issue || (isEarly && !hasTried)) return null;
    const axis = issue.axis ?? field;
    return form.problems[issue.problem](form.axes[axis], AXIS_LIMIT[axis]);
  }

  return (
    <>
      {(['lat', 'lon'] as const).map((axis) => (
        <Field
          key={axis}
          label={form.axes[axis]}
          testID={`input-${axis}`}
          value={texts[axis]}
          error={errorAt(axis)}
          onChangeText={(text) => changeText(axis, text)}
          onBlur={() => {
            setTypingIn(null);
            if (state.position) fillBothFields(texts[axis]);
          }}
          keyboardType={KEYBOARD}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      ))}
      <Label size="xs" tone="second">
        {form.coordinatesHint}
      </Label>
    </>
  );
}
